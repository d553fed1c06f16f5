import { act, fireEvent, screen } from '@testing-library/react-native';
import sample from '../storage/formats/format-1.json';
import { reopen } from '../storage/reopen';
import {
  choose,
  launch,
  leave,
  play,
  reply,
  setAppState,
  start,
  tap,
  wait,
} from './phone';

test('storage that fills in mid-quiz gets one message, and the next write saves what was missed', async () => {
  const { store, repository } = reopen();
  await launch({ repository });
  await start('ME-FEW');
  store.isFull = true;
  await play('+');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  await wait(3000);
  await play('-+');
  expect(screen.queryByText(/Could not save/)).toBeNull();

  store.isFull = false;
  await choose('+');
  expect(store.quizzes()[0].answers).toHaveLength(4);
});

test('a failed read at launch is said, tried again and erases nothing', async () => {
  const { store, repository } = reopen(sample.rows);
  store.isUnreadable = () => true;
  await launch({ repository });
  expect(screen.getByText(/Could not read/)).toBeOnTheScreen();
  expect(screen.getByTestId('exam-ME')).toHaveTextContent(/0 attempted/);
  await start('EE-BIG');
  await reply('Discard and start');
  await play('+');
  await leave('Save as paused');
  expect(store.rows).toEqual(sample.rows);

  store.isUnreadable = () => false;
  await wait(2000);
  expect(screen.getByTestId('exam-ME')).toHaveTextContent(/6 attempted/);
  expect(store.quizzes().at(-1)).toMatchObject({
    session: { topicId: 'EE-BIG', score: 1 },
  });
});

test('data from a newer version gets a message that stays', async () => {
  const services = await launch({
    repository: reopen({ format: '2' }).repository,
  });
  screen.unmount();
  await launch(services);
  await wait(10_000);
  expect(screen.getByText(/newer version/)).toBeOnTheScreen();
});

test('a crash shows the recovery screen, and the quiz can be resumed', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const { device } = await launch();
  await start('ME-FEW');
  await play('+');
  device.playSound.mockImplementationOnce(() => {
    throw new Error('no audio');
  });
  await choose('-');
  await tap('Go to Home');
  await tap('Continue quiz');
  expect(screen.getByText('Question 2 of 6')).toBeOnTheScreen();
  expect(screen.getByTestId('feedback')).toHaveTextContent(/^Incorrect/);
  logged.mockRestore();
});

test('feedback is drawn before the answer is written, and leaving the app writes it with timers stopped', async () => {
  const { store, repository } = reopen();
  await launch({ repository });
  await start('ME-FEW');
  await act(async () => fireEvent.press(screen.getByTestId('choice-0')));
  expect(screen.getByTestId('feedback')).toBeOnTheScreen();
  expect(store.quizzes()[0].answers).toHaveLength(0);

  await setAppState('background');
  expect(store.quizzes()[0].answers).toHaveLength(1);
});
