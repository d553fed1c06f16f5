import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launch, play, start, tap, wait } from './phone';

test('a screen reader hears each question and each verdict of a whole quiz', async () => {
  await launch();
  await start('ME-FEW', 'Timed', '30 s');
  await play('+-');
  await wait(20_000);
  await wait(10_000);
  await tap('Next');
  await play('+++');

  const asked = number =>
    expect.stringMatching(`^Question ${number} of 6. What is asked`);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    ...[asked(1), 'Correct'],
    ...[asked(2), 'Incorrect. The answer is The key'],
    ...[asked(3), '10 seconds left', "Time's up. The answer is The key"],
    ...[4, 5, 6].flatMap(number => [asked(number), 'Correct']),
  ]);
  expect(screen.getByLabelText('Correct: 67%')).toBeOnTheScreen();
});
