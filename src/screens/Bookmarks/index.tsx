import { type ReactElement, useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import { Text } from '../../components/atoms/Text';
import { Chips } from '../../components/molecules/Chips';
import { Notice } from '../../components/molecules/Notice';
import { QuestionRow } from '../../components/organisms/QuestionRow';
import { ListScreen } from '../../components/templates/ListScreen';
import { useApp } from '../../context/AppContext';
import { type ExamId, topicIdOf } from '../../domain/bank';
import { bookmarkedIds } from '../../domain/bookmarks';
import { quickQuiz } from '../../domain/draw';
import { questionCount } from '../../domain/wording';
import { useProgress } from '../../hooks/useScreenStore';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import type { ScreenProps } from '../routes';

const FILTERS: { value: ExamId | null; label: string }[] = [
  { value: null, label: 'All' },
  { value: 'EE', label: 'Engineering' },
  { value: 'ME', label: 'Electrician' },
];

export function BookmarksScreen({
  navigation,
}: ScreenProps<'Bookmarks'>): ReactElement {
  const {
    bank: { catalog },
    progress,
    shell,
  } = useApp();
  const startQuiz = useStartQuiz();
  const bookmarks = useProgress(state => state.bookmarks);
  const [examId, setExamId] = useState<ExamId | null>(null);
  const ids = bookmarkedIds(bookmarks, examId, catalog);

  function remove(id: string): void {
    shell.shieldTaps();
    progress.setBookmark(id, false);
    shell.showToast('Bookmark removed.');
  }

  return (
    <ListScreen
      title="Bookmarks"
      subtitle={ids.length > 0 ? questionCount(ids.length) : undefined}
      onBack={navigation.goBack}
      items={ids}
      keyOf={id => id}
      firstRows={5}
      renderItem={(id, startAt) => (
        <QuestionRow
          questionId={id}
          stripe="accent"
          onPress={() =>
            navigation.navigate('QuestionReview', {
              items: ids.map(questionId => ({ questionId })),
              startAt,
            })
          }
          action={
            <IconButton
              kind="bare"
              icon="bookmark"
              filled
              label="Remove bookmark"
              onPress={() => remove(id)}
            />
          }
        >
          <Text variant="tag" color="muted">
            {catalog.topic(topicIdOf(id))?.name}
          </Text>
        </QuestionRow>
      )}
      footer={
        <Button
          wide
          label="Quiz these"
          disabled={ids.length === 0}
          onPress={() => startQuiz(quickQuiz({ kind: 'bookmarks', examId }))}
        />
      }
    >
      {bookmarks.length > 0 && (
        <Card>
          <Chips
            label="Exam"
            options={FILTERS}
            value={examId}
            onChange={setExamId}
          />
        </Card>
      )}
      {ids.length === 0 && (
        <Notice
          icon="bookmark"
          message={
            bookmarks.length > 0
              ? 'No bookmarks for this exam yet.'
              : 'Tap the bookmark icon during a quiz to save questions.'
          }
        />
      )}
    </ListScreen>
  );
}
