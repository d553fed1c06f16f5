import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Bar } from '../../components/atoms/Bar';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { BookmarkButton } from '../../components/organisms/BookmarkButton';
import { Choices } from '../../components/organisms/question/Choices';
import { Feedback } from '../../components/organisms/question/Feedback';
import { QuestionUnavailable } from '../../components/organisms/question/QuestionUnavailable';
import { StemCard } from '../../components/organisms/question/StemCard';
import { ScrollScreen } from '../../components/templates/ScrollScreen';
import { useApp } from '../../context/AppContext';
import { limitMs } from '../../domain/clock';
import { answeredCount, currentAnswer } from '../../domain/quiz';
import type { Quiz } from '../../domain/records';
import { attemptOf } from '../../domain/results';
import { positionOf, subjectOf } from '../../domain/wording';
import { useQuestion } from '../../hooks/useQuestion';
import { Countdown } from './components/Countdown';
import { Hearts } from './components/Hearts';
import { useAnswerSignals } from './hooks/useAnswerSignals';
import { useFeedbackScroll } from './hooks/useFeedbackScroll';
import { useKeepAwake } from './hooks/useKeepAwake';
import { useLeaving } from './hooks/useLeaving';
import { useQuestionClock } from './hooks/useQuestionClock';

export function QuizScreen(): ReactElement {
  const { bank, quiz } = useApp();
  const live = useStore(quiz, state => state.quiz as Quiz);
  const { session } = live;
  const { mode, status, questionIds, currentIndex: position } = session;
  const questionId = questionIds[position];
  const answer = currentAnswer(live);

  const { question, hasFailed, retry } = useQuestion(questionId);
  useQuestion(questionIds[position + 1] ?? questionId); // Loads its topic ahead of Next.
  const isRunning =
    status === 'in_progress' && question !== undefined && !answer;
  const isCovered = mode === 'timed' && status !== 'in_progress' && !answer;

  const leave = useLeaving();
  const { scrollRef, onFeedbackLayout } = useFeedbackScroll();
  useQuestionClock(session, isRunning);
  useAnswerSignals(session, question, answer);
  useKeepAwake(live);

  return (
    <ScrollScreen
      title={positionOf(session)}
      subtitle={
        status === 'finished'
          ? 'Finished. Tap Next for your results.'
          : subjectOf(attemptOf(session), bank.catalog)
      }
      badge={mode === 'vitali3' && <Hearts mistakes={session.mistakes} />}
      meter={
        <>
          {mode === 'normal' && (
            <Bar
              share={answeredCount(session) / questionIds.length}
              color="headerAccent"
              track="headerControl"
            />
          )}
          {mode === 'timed' && (
            <Countdown limitMs={limitMs(session)} isRunning={isRunning} />
          )}
        </>
      }
      page={position}
      scrollRef={scrollRef}
      moreHint={isRunning ? 'More choices' : undefined}
      footer={
        <>
          <Button
            kind="outlined"
            label="Pause"
            aria-label="Pause / Quit"
            disabled={status === 'finished'}
            onPress={leave}
          />
          <BookmarkButton questionId={questionId} />
          <Button
            wide
            label="Next"
            disabled={!answer}
            onPress={status === 'finished' ? leave : quiz.next}
          />
        </>
      }
    >
      {hasFailed && <QuestionUnavailable onRetry={retry} />}
      {isCovered && (
        <Notice
          icon="pause"
          message="The question is hidden while the clock is stopped."
        />
      )}
      {question && !isCovered && (
        <>
          <StemCard question={question} />
          <Choices
            question={question}
            order={session.choiceOrders[position]}
            chosenIndex={answer?.chosenIndex}
            onChoose={
              answer ? undefined : index => quiz.answer(position, index)
            }
          />
          {answer && (
            <Feedback
              question={question}
              chosenIndex={answer.chosenIndex}
              onLayout={onFeedbackLayout}
            />
          )}
        </>
      )}
    </ScrollScreen>
  );
}
