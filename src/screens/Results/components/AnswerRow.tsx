import type { ReactElement } from 'react';
import { Row } from '../../../components/atoms/Stack';
import { Tag } from '../../../components/atoms/Tag';
import { Text } from '../../../components/atoms/Text';
import { QuestionRow } from '../../../components/organisms/QuestionRow';
import type { Answer } from '../../../domain/records';
import { verdictOf } from '../../../domain/wording';

export function AnswerRow({
  answer,
  onPress,
}: {
  answer: Answer;
  onPress(): void;
}): ReactElement {
  const { questionId, position, isCorrect, wasMissed } = answer;
  const color = isCorrect ? 'correct' : 'wrong';
  const history = wasMissed ? ` · ${isCorrect ? 'fixed' : 'missed again'}` : '';
  return (
    <QuestionRow questionId={questionId} stripe={color} onPress={onPress}>
      <Row spread>
        <Text variant="label" color="muted">
          Question {position + 1}
        </Text>
        <Tag
          icon={isCorrect ? 'tick' : 'cross'}
          label={verdictOf(answer) + history}
          color={color}
        />
      </Row>
    </QuestionRow>
  );
}
