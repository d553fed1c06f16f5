import { screen } from '@testing-library/react-native';
import { Choice } from '../../src/components/organisms/question/Choice';
import {
  choose,
  kill,
  launch,
  play,
  reply,
  setAppState,
  start,
  tap,
  wait,
} from './phone';

const timer = () => screen.getByRole('timer');

async function startTimed() {
  const services = await launch();
  await start('ME-FEW', 'Timed', '30 s');
  await wait(10_000);
  return services;
}

test.each(['inactive', 'background'])(
  'the clock stops and the question is covered while the app is %s',
  async state => {
    await startTimed();
    await setAppState(state);
    await wait(120_000);
    expect(screen.queryByTestId('question-id')).toBeNull();
    await setAppState('active');
    expect(timer()).toHaveTextContent('20 s');
    await wait(20_000);
    expect(screen.getByText("Time's up")).toBeOnTheScreen();
  },
);

test('coming back from a call does not start the clock behind the pause dialog', async () => {
  await startTimed();
  await tap('Pause / Quit');
  await setAppState('background');
  await setAppState('active');
  await wait(60_000);
  expect(screen.queryByTestId('question-id')).toBeNull();
  await reply('Keep going');
  expect(timer()).toHaveTextContent('20 s');
});

test('a kill without warning keeps the time that was left', async () => {
  const services = await startTimed();
  await kill(services);
  await launch(services);
  await wait(60_000);
  await tap(/Continue quiz/);
  expect(timer()).toHaveTextContent('20 s');
});

test.each([-1, 1])(
  'moving the phone’s clock by %i hour changes nothing',
  async hours => {
    await startTimed();
    jest.setSystemTime(Date.now() + hours * 3_600_000);
    await wait(5000);
    expect(timer()).toHaveTextContent('15 s');
  },
);

test('time used leaves out feedback, and each question has its own countdown', async () => {
  await startTimed();
  await choose('+');
  await wait(300_000);
  expect(timer()).toHaveTextContent('20 s');
  await tap('Next');
  expect(timer()).toHaveTextContent('30 s');
  await wait(90_000);
  await tap('Next');
  await wait(25_000);
  await play('++++');
  expect(screen.getByText('1 min 5 s')).toBeOnTheScreen();
  expect(screen.getByTestId('score')).toHaveTextContent('5 / 6');
});

test('the countdown redraws only itself', async () => {
  await startTimed();
  const drawn = () => screen.UNSAFE_getAllByType(Choice)[0].props;
  const before = drawn();
  await wait(5000);
  expect(timer()).toHaveTextContent('15 s');
  expect(drawn()).toBe(before);
});
