import { screen } from '@testing-library/react-native';
import { memoryRepository } from '../fixtures/memoryRepository';
import { saveQuiz } from '../storage/saveQuiz';
import { launch, play, press, reply, start, tap } from './phone';

const rowsOf = name => screen.queryAllByRole('button', { name });

async function launchAfter(quizzes) {
  const repository = memoryRepository();
  for (let count = 0; count < quizzes; count++)
    await saveQuiz(repository, '+-');
  await launch({ repository });
  return jest.spyOn(repository, 'listAttempts');
}

async function openHistoryWhileBusy(listAttempts) {
  listAttempts.mockReturnValueOnce(new Promise(() => {}));
  await tap('History');
}

test('History opens with a screenful of rows, even while storage is busy', async () => {
  await openHistoryWhileBusy(await launchAfter(200));
  expect(rowsOf(/Small topic/)).toHaveLength(6);
});

test('the rows that History opens with are never out of date', async () => {
  const listAttempts = await launchAfter(1);
  await start('ME-FEW');
  await play('++++++');
  await tap('Home');
  await openHistoryWhileBusy(listAttempts);
  expect(rowsOf(/6 \/ 6/)).toHaveLength(1);

  await tap('Back');
  await tap('Settings');
  await tap('Clear history and statistics');
  await reply('Clear');
  await tap('Back');
  await openHistoryWhileBusy(listAttempts);
  expect(screen.getByText(/No quizzes yet/)).toBeOnTheScreen();
});

test('Progress for an exam never tried does not search the other’s history', async () => {
  const listAttempts = await launchAfter(3);
  await press(screen.getByTestId('exam-EE'));
  await tap('Your progress');
  expect(
    screen.getByText(/Finish a quiz to start the chart/),
  ).toBeOnTheScreen();
  expect(listAttempts).not.toHaveBeenCalled();
});
