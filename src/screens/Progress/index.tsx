import type { ReactElement } from 'react';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Heading } from '../../components/atoms/Heading';
import { Stack } from '../../components/atoms/Stack';
import { Tag } from '../../components/atoms/Tag';
import { Text } from '../../components/atoms/Text';
import { QuestionRow } from '../../components/organisms/QuestionRow';
import { ListScreen } from '../../components/templates/ListScreen';
import { useApp } from '../../context/AppContext';
import { MAX_COUNT } from '../../domain/count';
import { quickQuiz } from '../../domain/draw';
import type { QuestionStat, Source } from '../../domain/records';
import { formatCount, missRecord } from '../../domain/wording';
import { useProgress } from '../../hooks/useScreenStore';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import type { ScreenProps } from '../routes';
import { MissedTopic } from './components/MissedTopic';
import { PaperStandings } from './components/PaperStandings';
import { RecentScores } from './components/RecentScores';
import { SkillsToWorkOn } from './components/SkillsToWorkOn';
import { useMissedList } from './hooks/useMissedList';

export function ProgressScreen({
  navigation,
  route,
}: ScreenProps<'Progress'>): ReactElement {
  const { examId, topicId } = route.params;
  const { catalog } = useApp().bank;
  const stats = useProgress(progress => progress.stats);
  const startQuiz = useStartQuiz();

  const { missed, items, isOpen, toggle } = useMissedList(
    stats,
    examId,
    topicId,
  );
  const source: Source = topicId
    ? { kind: 'topic', topicId, missedOnly: true }
    : { kind: 'examMissed', examId };
  const review = (stat: QuestionStat) =>
    navigation.navigate('QuestionReview', {
      items: missed.map(({ questionId }) => ({ questionId })),
      startAt: missed.indexOf(stat),
    });

  return (
    <ListScreen
      title="Progress"
      subtitle={catalog.exam(examId).name}
      onBack={navigation.goBack}
      items={items}
      keyOf={item => ('topic' in item ? item.topic.id : item.questionId)}
      firstCards={topicId ? undefined : 1}
      firstRows={topicId ? 5 : catalog.topicsOf(examId).length}
      renderItem={item =>
        'topic' in item ? (
          <MissedTopic
            group={item}
            isOpen={isOpen(item)}
            onToggle={() => toggle(item)}
          />
        ) : (
          <QuestionRow
            questionId={item.questionId}
            stripe="wrong"
            onPress={() => review(item)}
          >
            <Tag label={missRecord(item)} color="wrong" />
          </QuestionRow>
        )
      }
      footer={
        missed.length > 0 && (
          <Button
            wide
            label="Quiz missed questions"
            onPress={() => startQuiz(quickQuiz(source))}
          />
        )
      }
    >
      {!topicId && <PaperStandings examId={examId} stats={stats} />}
      {!topicId && (
        <SkillsToWorkOn examId={examId} stats={stats} onStart={startQuiz} />
      )}
      {!topicId && <RecentScores examId={examId} stats={stats} />}
      <Card>
        <Stack gap="xs">
          <Heading
            title="Missed questions"
            remark={
              missed.length > 0
                ? `${formatCount(missed.length)} in all`
                : undefined
            }
          />
          <Text variant="caption" color="muted">
            {missed.length > 0
              ? `Most missed first. A quiz takes up to ${MAX_COUNT} of them, and each right answer clears one.`
              : 'Nothing to review. A question you get wrong waits here until you get it right.'}
          </Text>
        </Stack>
        {topicId !== undefined && (
          <Button
            kind="outlined"
            label="Progress for the whole exam"
            onPress={() => navigation.setParams({ topicId: undefined })}
          />
        )}
      </Card>
    </ListScreen>
  );
}
