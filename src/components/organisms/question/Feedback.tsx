import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { Question } from '../../../domain/bank';
import { verdictOf } from '../../../domain/wording';
import { BankText } from '../../atoms/BankText';
import { Card } from '../../atoms/Card';
import { Icon } from '../../atoms/Icon';
import { Row, Stack } from '../../atoms/Stack';
import { Text } from '../../atoms/Text';
import { ChoiceNote } from './ChoiceNote';

interface FeedbackProps extends Pick<ViewProps, 'onLayout'> {
  question: Question;
  /** Null when time ran out; undefined when the question was never answered. */
  chosenIndex: number | null | undefined;
}

/** The verdict, why the chosen answer is wrong, the worked solution and its source. */
export function Feedback({
  question,
  chosenIndex,
  onLayout,
}: FeedbackProps): ReactElement {
  const { correctIndex, explanation, source } = question;
  const isCorrect = chosenIndex === correctIndex;
  const color = isCorrect ? 'correct' : 'wrong';
  return (
    <Card testID="feedback" onLayout={onLayout}>
      {chosenIndex !== undefined && (
        <Row role="alert">
          <Icon
            name={isCorrect ? 'tick' : chosenIndex === null ? 'timer' : 'cross'}
            color={color}
          />
          <Text variant="title" color={color}>
            {verdictOf({ isCorrect, chosenIndex })}
          </Text>
        </Row>
      )}
      {typeof chosenIndex === 'number' && (
        <ChoiceNote
          question={question}
          index={chosenIndex}
          color={color}
          label="You chose"
        />
      )}
      {!isCorrect && (
        <ChoiceNote
          question={question}
          index={correctIndex}
          color="correct"
          label="The answer is"
        />
      )}
      {explanation !== null && (
        <Stack gap="sm">
          <Text variant="label" color="muted">
            Explanation
          </Text>
          {explanation.split('\n').map((step, index) => (
            <BankText key={index} text={step} />
          ))}
        </Stack>
      )}
      {source !== null && (
        <Text variant="caption" color="muted">
          Source: {source}
        </Text>
      )}
    </Card>
  );
}
