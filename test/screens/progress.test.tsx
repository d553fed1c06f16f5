import { screen } from '@testing-library/react-native';
import { memoryRepository } from '../fixtures/memoryRepository';
import { saveQuiz } from '../storage/saveQuiz';
import { launch, press, setUp, tap, wait } from './phone';

async function launchWithMisses() {
  const repository = memoryRepository();
  await saveQuiz(repository, '+---'.repeat(10), { topicId: 'EE-BIG' });
  await saveQuiz(repository, '+--', { topicId: 'EE-MID' });
  await launch({ repository });
}

test('Progress gives each paper’s standing, and a long list of misses opens by topic', async () => {
  await launchWithMisses();
  await press(screen.getByTestId('exam-EE'));
  await tap('Your progress');
  expect(screen.getByLabelText('Mathematics: 25%')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Professional Subjects: too few answers yet'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/oldest first: 25, 33$/)).toBeOnTheScreen();
  expect(screen.getByText('32 in all')).toBeOnTheScreen();

  await press(
    screen.getByRole('button', { name: '30 missed', expanded: false }),
  );
  expect(screen.getByRole('button', { name: '30 missed' })).toBeExpanded();
});

test('a topic’s missed count opens its own list, and quizzes only that', async () => {
  await launchWithMisses();
  await setUp('EE-MID');
  await tap('2 missed. Show the list');
  await wait();
  expect(screen.getAllByText('Missed once')).toHaveLength(2);
  await tap('Quiz missed questions');
  expect(screen.getByText('Question 1 of 2')).toBeOnTheScreen();
});
