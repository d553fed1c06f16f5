import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Heading } from '../../../components/atoms/Heading';
import { Stack } from '../../../components/atoms/Stack';
import { Chips } from '../../../components/molecules/Chips';
import { ListScreen } from '../../../components/templates/ListScreen';
import { useApp } from '../../../context/AppContext';
import type { Answer, Quiz } from '../../../domain/records';
import { attemptOf, missesOf } from '../../../domain/results';
import { subjectOf } from '../../../domain/wording';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import type { ScreenProps } from '../../routes';
import { AnswerRow } from './AnswerRow';
import { CostlySkills } from './CostlySkills';
import { RetryButtons } from './RetryButtons';
import { ScoreCard } from './ScoreCard';

export function AttemptResults({
  quiz,
  navigation,
}: {
  quiz: Quiz;
  navigation: ScreenProps<'Results'>['navigation'];
}): ReactElement {
  const { session, answers } = quiz;
  const { catalog } = useApp().bank;
  const startQuiz = useStartQuiz('replace');
  const [missedOnly, setMissedOnly] = useState(false);
  const misses = missesOf(answers);
  const shown = missedOnly ? misses : answers;

  const review = (list: Answer[], startAt: number) =>
    navigation.navigate('QuestionReview', {
      startAt,
      items: list.map(({ questionId, chosenIndex, position }) => ({
        questionId,
        asked: { chosenIndex, choiceOrder: session.choiceOrders[position] },
      })),
    });

  return (
    <ListScreen
      title="Results"
      subtitle={subjectOf(attemptOf(session), catalog)}
      onBack={navigation.goBack}
      items={shown}
      keyOf={answer => String(answer.position)}
      firstCards={2}
      firstRows={5}
      renderItem={(answer, index) => (
        <AnswerRow answer={answer} onPress={() => review(shown, index)} />
      )}
      footer={
        <>
          <Button
            label="Home"
            kind="outlined"
            wide={misses.length === 0}
            onPress={() => navigation.popToTop()}
          />
          {misses.length > 0 && (
            <Button
              wide
              label={`Review ${misses.length} missed`}
              onPress={() => review(misses, 0)}
            />
          )}
        </>
      }
    >
      <ScoreCard quiz={quiz} />
      <RetryButtons quiz={quiz} onStart={startQuiz} />
      <CostlySkills answers={answers} onStart={startQuiz} />
      <Stack gap="sm">
        <Heading title="Your answers" />
        {misses.length > 0 && (
          <Chips
            label="Answers to show"
            options={[
              { value: false, label: `All (${answers.length})` },
              { value: true, label: `Missed (${misses.length})` },
            ]}
            value={missedOnly}
            onChange={setMissedOnly}
          />
        )}
      </Stack>
    </ListScreen>
  );
}
