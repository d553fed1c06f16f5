import { fireEvent, screen } from '@testing-library/react-native';
import { fixtureBank } from '../fixtures/fixtureBank';
import {
  button,
  kill,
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
} from './phone';

async function bookmarkOneIn(topicId, how = 'Discard') {
  await start(topicId);
  const id = questionId();
  await tap('Bookmark');
  await leave(how);
  return id;
}

test('a bookmark quiz can span both exams, and follows the filter', async () => {
  await launch();
  await bookmarkOneIn('EE-MID');
  const electricians = await bookmarkOneIn('ME-FEW');
  await tap('Bookmarks');
  await tap('Quiz these');
  await play('--');
  await tap('Back');
  await pick('Electrician');
  await tap('Quiz these');
  expect(await play('+')).toEqual([electricians]);

  await tap('Home');
  expect(screen.getByTestId('exam-EE')).toHaveTextContent(
    /1 attempted1 missed$/,
  );
  expect(screen.getByTestId('exam-ME')).toHaveTextContent(/1 attempted$/);
  await tap('History');
  expect(button(/Both exams/)).toHaveTextContent(/^Bookmarks/);
});

test('Question Review shows every note, and removing its bookmark shows in the list', async () => {
  await launch();
  await bookmarkOneIn('ME-FEW');
  await tap('Bookmarks');
  await tap(/What is asked/);
  expect(screen.getAllByText(/^Note on slip/)).toHaveLength(3);
  await tap('Remove bookmark');
  await tap('Back');
  expect(button('Quiz these')).toBeDisabled();
});

test('a screen reader can delete an attempt, and its best score stays', async () => {
  await launch();
  await start('ME-FEW', 'Vitali-3');
  await play('++---');
  await tap('Home');
  await tap('History');
  await tap(/Small topic/);
  expect(screen.getByText('New best!')).toBeOnTheScreen();
  await tap('Back');

  for (const answer of ['Cancel', 'Delete']) {
    fireEvent(button(/Small topic/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await reply(answer);
  }
  await tap('Back');
  await press(screen.getByTestId('exam-ME'));
  expect(screen.getByTestId('topic-ME-FEW')).toHaveTextContent(
    /—.*Vitali-3 best: 2$/,
  );
});

test('clearing history takes the paused quiz, and leaves bookmarks and settings', async () => {
  await launch();
  await start('ME-FEW', 'Vitali-3');
  await play('+---');
  await tap('Home');
  await bookmarkOneIn('EE-MID', 'Save as paused');
  await tap('Settings');
  expect(
    screen.getByText(/9\.8\.7.*Question bank version 1/),
  ).toBeOnTheScreen();
  await pick('90 s');
  await tap('Clear history and statistics');
  await reply('Clear');
  await tap('Back');

  expect(screen.queryByText('Continue quiz')).toBeNull();
  expect(screen.getByTestId('exam-ME')).toHaveTextContent(/0 attempted$/);
  await tap('Bookmarks');
  expect(button('Quiz these')).toBeEnabled();
  await tap('Back');
  await setUp('ME-FEW');
  await pick('Timed');
  expect(screen.getByRole('radio', { name: '90 s' })).toBeChecked();
});

test('clearing bookmarks empties the list', async () => {
  await launch();
  await bookmarkOneIn('EE-MID');
  await tap('Settings');
  await tap('Clear bookmarks');
  await reply('Clear');
  await tap('Back');
  await tap('Bookmarks');
  expect(screen.getByText(/Tap the bookmark icon/)).toBeOnTheScreen();
});

test('a removed question is hidden at once, and its attempt keeps its score', async () => {
  const services = await launch();
  await start('ME-FEW');
  await tap('Bookmark');
  const [removed] = await play('-+++++');
  await kill(services);

  await launch({
    ...services,
    bankSource: fixtureBank({ without: [removed] }),
  });
  expect(screen.getByTestId('exam-ME')).toHaveTextContent(/5 attempted$/);
  await tap('Bookmarks');
  expect(button('Quiz these')).toBeDisabled();
  await tap('Back');
  await tap('History');
  await tap(/5 \/ 6/);
  expect(screen.getByTestId('score')).toHaveTextContent('5 / 6');
  expect(button('Retry missed only')).toBeDisabled();
});

test('a passing downgrade leaves the paused quiz whole', async () => {
  const services = await launch({ bankSource: fixtureBank({ version: 2 }) });
  await start('ME-FEW');
  await kill(services);
  await launch({
    ...services,
    bankSource: fixtureBank({ without: ['ME-FEW-0006'] }),
  });
  expect(button('Continue quiz')).toHaveTextContent(/1 of 5/);
  screen.unmount();
  await launch(services);
  expect(button('Continue quiz')).toHaveTextContent(/1 of 6/);
});
