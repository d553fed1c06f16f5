import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Bar } from '../../components/atoms/Bar';
import { Notice } from '../../components/molecules/Notice';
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
import { useLoadAhead } from '../../hooks/useLoadAhead';
import { useQuestion } from '../../hooks/useQuestion';
import { Controls } from './components/Controls';
import { Countdown } from './components/Countdown';
import { Hearts } from './components/Hearts';
import { useAnswerSignals } from './hooks/useAnswerSignals';
import { useFeedbackScroll } from './hooks/useFeedbackScroll';
import { useKeepAwake } from './hooks/useKeepAwake';
import { useQuestionClock } from './hooks/useQuestionClock';

export function QuizScreen(): ReactElement {
  const { bank, quiz } = useApp();
  const live = useStore(quiz, state => state.quiz as Quiz);
  const { session } = live;
  const { mode, status, questionIds, currentIndex: position } = session;
  const questionId = questionIds[position];
  const answer = currentAnswer(live);

  const { question, hasFailed, retry } = useQuestion(questionId);
  useLoadAhead(questionIds[position + 1]);
  const isRunning =
    status === 'in_progress' && question !== undefined && !answer;
  const isCovered = mode === 'timed' && status !== 'in_progress' && !answer;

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
        <Controls
          questionId={questionId}
          isAnswered={answer !== undefined}
          isFinished={status === 'finished'}
        />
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
