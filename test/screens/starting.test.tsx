import { fireEvent, screen } from '@testing-library/react-native';
import { fixtureBank } from '../fixtures/fixtureBank';
import {
  button,
  launch,
  leave,
  pick,
  play,
  press,
  questionId,
  reply,
  setUp,
  start,
  tap,
  wait,
} from './phone';

test('a topic with no questions is not listed, and a small one has only the note', async () => {
  await launch();
  await press(screen.getByTestId('exam-ME'));
  expect(screen.queryByTestId('topic-ME-NIL')).toBeNull();
  await press(screen.getByTestId('topic-ME-FEW'));
  expect(screen.getByText('Only 6 available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Number of questions')).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('Missed only asks the misses, and retrying an emptied pool gets a message', async () => {
  await launch();
  await start('EE-BIG');
  const [first, , third] = await play('-+-');
  await leave('Discard');
  await setUp('EE-BIG');
  await press(screen.getByRole('switch'));
  expect(screen.getByText('Only 2 available')).toBeOnTheScreen();
  await tap('Start');
  expect((await play('++')).sort()).toEqual([first, third].sort());

  expect(button('Retry missed only')).toBeDisabled();
  await tap('Retry same settings');
  expect(
    screen.getByText('No questions are left for this quiz.'),
  ).toBeOnTheScreen();
});

test('Vitali-3 hides the slider', async () => {
  await launch();
  await setUp('EE-BIG');
  expect(screen.getByLabelText('Number of questions')).toBeOnTheScreen();
  await pick('Vitali-3');
  expect(screen.queryByLabelText('Number of questions')).toBeNull();
});

test('new numbers asks another case, and the original stays missed', async () => {
  await launch();
  await start('ME-FEW');
  for (let count = 0; count < 6; count++)
    await play(questionId() === 'ME-FEW-0001' ? '-' : '+');
  await tap('Same problems, new numbers');
  expect((await play('+'))[0]).toMatch(/000[23]$/);
  await tap('Home');
  expect(screen.getByTestId('exam-ME')).toHaveTextContent(/1 missed/);
  await tap('History');
  expect(button(/^New numbers/)).toBeOnTheScreen();

  await tap(/^Small topic/);
  await tap('Retry missed only');
  expect(await play('+')).toEqual(['ME-FEW-0001']);
  expect(screen.getByText('1 fixed, 0 newly missed')).toBeOnTheScreen();
  await tap('Back');
  expect(
    screen.getAllByRole('button', { name: /Master Electrician/ }),
  ).toHaveLength(3);
});

test('starting over a paused quiz asks once, and Cancel keeps it', async () => {
  const { device } = await launch();
  await start('EE-MID');
  await leave('Save as paused');
  await setUp('ME-FEW');
  fireEvent.press(button('Start'));
  await tap('Start');
  expect(device.ask).toHaveBeenCalledTimes(2);
  await reply('Cancel');
  await tap('Back');
  await tap('Back');
  expect(button('Continue quiz')).toHaveTextContent(/Middle topic/);
});

test('a topic that will not load leaves the paused quiz alone', async () => {
  const bankSource = fixtureBank();
  bankSource.topics['ME-FEW'] = () => Promise.reject(new Error('unreadable'));
  const { repository } = await launch({ bankSource });
  await start('EE-MID');
  await leave('Save as paused');
  await start('ME-FEW');
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  expect((await repository.getPausedSession()).session.topicId).toBe('EE-MID');
  await wait(3000);
  expect(screen.queryByText(/could not be opened/)).toBeNull();
});

test('a bank that fails to open offers Retry, and Home loads no topic', async () => {
  const bank = fixtureBank();
  const loadTopic = jest.fn();
  const index = jest
    .fn(bank.index)
    .mockRejectedValueOnce(new Error('unreadable'));
  const { device } = await launch({
    bankSource: {
      ...bank,
      index,
      topics: new Proxy({}, { get: () => loadTopic }),
    },
  });
  expect(device.hideSplash).toHaveBeenCalled();
  await tap('Retry');
  expect(screen.getByTestId('exam-EE')).toHaveTextContent(/237 questions/);
  expect(loadTopic).not.toHaveBeenCalled();
});
