import { type ReactElement, useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { TimerChips } from '../../components/molecules/TimerChips';
import { ScrollScreen } from '../../components/templates/ScrollScreen';
import { useApp } from '../../context/AppContext';
import type { Topic } from '../../domain/bank';
import { MIN_COUNT } from '../../domain/count';
import { tallyOf } from '../../domain/progress';
import type { Mode } from '../../domain/records';
import { questionCount } from '../../domain/wording';
import { useLoadAhead } from '../../hooks/useLoadAhead';
import { useProgress } from '../../hooks/useScreenStore';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import type { ScreenProps } from '../routes';
import { CountPicker } from './components/CountPicker';
import { ModePicker } from './components/ModePicker';
import { TopicCounts } from './components/TopicCounts';

export function QuizSetupScreen({
  navigation,
  route,
}: ScreenProps<'QuizSetup'>): ReactElement {
  const { topicId } = route.params;
  const { bank, settings } = useApp();
  const startQuiz = useStartQuiz();
  const topic = bank.catalog.topic(topicId) as Topic;
  const stats = useProgress(progress => progress.stats);
  const best = useProgress(progress => progress.bests[topicId]);
  const tally = tallyOf([topic], stats);
  useLoadAhead(bank.catalog.idsOf(topicId)[0]);

  const [mode, setMode] = useState<Mode>('normal');
  const [count, setCount] = useState(MIN_COUNT);
  const [seconds, setSeconds] = useState(
    settings.getState().defaultSecondsPerQuestion,
  );
  const [wantsMissed, setWantsMissed] = useState(false);
  const missedOnly = wantsMissed && tally.missed > 0;

  const start = () =>
    startQuiz({
      source: { kind: 'topic', topicId, missedOnly },
      mode,
      requestedCount: count,
      secondsPerQuestion: seconds,
    });

  return (
    <ScrollScreen
      title={topic.name}
      subtitle={questionCount(topic.questionCount)}
      onBack={navigation.goBack}
      footer={<Button wide label="Start" onPress={start} />}
    >
      <TopicCounts
        tally={tally}
        onShowMissed={() =>
          navigation.navigate('Progress', { examId: topic.examId, topicId })
        }
      />
      <Card>
        <ModePicker mode={mode} best={best} onChange={setMode} />
        {mode !== 'vitali3' && (
          <CountPicker
            topicSize={tally.total}
            poolSize={missedOnly ? tally.missed : tally.total}
            count={count}
            onChange={setCount}
          />
        )}
        {mode === 'timed' && (
          <TimerChips
            label="Seconds per question"
            value={seconds}
            onChange={setSeconds}
          />
        )}
        {tally.missed > 0 && (
          <SwitchRow
            title="Missed questions only"
            caption={
              mode === 'vitali3'
                ? 'Missed questions come first, then the run goes on through the topic.'
                : 'Wrong on your last try.'
            }
            isOn={missedOnly}
            onChange={setWantsMissed}
          />
        )}
      </Card>
    </ScrollScreen>
  );
}
