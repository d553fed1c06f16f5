import { type ReactElement, useMemo } from 'react';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Heading } from '../../components/atoms/Heading';
import { Stack } from '../../components/atoms/Stack';
import { Tag } from '../../components/atoms/Tag';
import { Text } from '../../components/atoms/Text';
import { GroupHeading } from '../../components/molecules/GroupHeading';
import { QuestionRow } from '../../components/organisms/QuestionRow';
import { BelowTheFold } from '../../components/templates/BelowTheFold';
import { ListScreen } from '../../components/templates/ListScreen';
import { useApp } from '../../context/AppContext';
import { quickQuiz } from '../../domain/draw';
import { missedByTopic, type MissedGroup } from '../../domain/progress';
import type { QuestionStat, Source } from '../../domain/records';
import { formatCount, missRecord } from '../../domain/wording';
import { useProgress } from '../../hooks/useScreenStore';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import type { ScreenProps } from '../routes';
import { PaperStandings } from './components/PaperStandings';
import { RecentScores } from './components/RecentScores';
import { SkillsToWorkOn } from './components/SkillsToWorkOn';

export function ProgressScreen({
  navigation,
  route,
}: ScreenProps<'Progress'>): ReactElement {
  const { examId, topicId } = route.params;
  const { catalog } = useApp().bank;
  const stats = useProgress(progress => progress.stats);
  const startQuiz = useStartQuiz();

  const groups = useMemo(
    () =>
      missedByTopic(
        catalog.topicsOf(examId).filter(({ id }) => !topicId || id === topicId),
        stats,
      ),
    [catalog, examId, topicId, stats],
  );
  const missed = groups.flatMap(group => group.missed);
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
      items={groups.flatMap<MissedGroup | QuestionStat>(group => [
        group,
        ...group.missed,
      ])}
      keyOf={item => ('topic' in item ? item.topic.id : item.questionId)}
      firstRows={topicId ? 5 : 1}
      renderItem={(item, index) =>
        'topic' in item ? (
          <GroupHeading
            title={item.topic.name}
            remark={`${item.missed.length} missed`}
            isFirst={index === 0}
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
      {!topicId && (
        <>
          <PaperStandings examId={examId} stats={stats} />
          <BelowTheFold>
            <SkillsToWorkOn examId={examId} stats={stats} onStart={startQuiz} />
            <RecentScores examId={examId} />
          </BelowTheFold>
        </>
      )}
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
              ? 'Most missed first. Answer one right in a quiz to clear it.'
              : 'Nothing to review. A question you get wrong waits here until you get it right.'}
          </Text>
        </Stack>
        {topicId !== undefined && (
          <Button
            kind="outlined"
            label="Show the whole exam"
            onPress={() => navigation.setParams({ topicId: undefined })}
          />
        )}
      </Card>
    </ListScreen>
  );
}
