import { type ReactElement, useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { BookmarkButton } from '../../components/organisms/BookmarkButton';
import { Choices } from '../../components/organisms/question/Choices';
import { Feedback } from '../../components/organisms/question/Feedback';
import { QuestionUnavailable } from '../../components/organisms/question/QuestionUnavailable';
import { StemCard } from '../../components/organisms/question/StemCard';
import { ScrollScreen } from '../../components/templates/ScrollScreen';
import { useApp } from '../../context/AppContext';
import { spokenText } from '../../domain/markup';
import { BANK_ORDER } from '../../domain/quiz';
import { statOf } from '../../domain/stats';
import { missRecord } from '../../domain/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQuestion } from '../../hooks/useQuestion';
import { useProgress } from '../../hooks/useScreenStore';
import type { ScreenProps } from '../routes';
import { OtherChoices } from './components/OtherChoices';

export function QuestionReviewScreen({
  navigation,
  route,
}: ScreenProps<'QuestionReview'>): ReactElement {
  const { items, startAt } = route.params;
  const { shell } = useApp();
  const [index, setIndex] = useState(startAt);
  const { questionId, asked } = items[index];
  const { question, hasFailed, retry } = useQuestion(questionId);
  const stat = useProgress(({ stats }) => statOf(stats, questionId));
  const chosenIndex = asked ? asked.chosenIndex : stat?.lastChosenIndex;
  useAnnouncement(question ? spokenText(question.stem) : null);

  function turnTo(page: number): void {
    shell.shieldTaps();
    setIndex(page);
  }

  return (
    <ScrollScreen
      title={`Review ${index + 1} of ${items.length}`}
      subtitle={stat ? missRecord(stat) : 'Not answered yet'}
      onBack={navigation.goBack}
      page={index}
      footer={
        <>
          <Button
            kind="outlined"
            label="Previous"
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <BookmarkButton questionId={questionId} />
          {index < items.length - 1 ? (
            <Button wide label="Next" onPress={() => turnTo(index + 1)} />
          ) : (
            <Button wide label="Done" onPress={() => navigation.goBack()} />
          )}
        </>
      }
    >
      {hasFailed && <QuestionUnavailable onRetry={retry} />}
      {question && (
        <>
          <StemCard question={question} />
          <Choices
            question={question}
            order={asked?.choiceOrder ?? BANK_ORDER}
            chosenIndex={chosenIndex}
          />
          <Feedback question={question} chosenIndex={chosenIndex} />
          <OtherChoices
            question={question}
            order={asked?.choiceOrder ?? BANK_ORDER}
            chosenIndex={chosenIndex}
          />
        </>
      )}
    </ScrollScreen>
  );
}
