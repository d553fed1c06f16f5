import { fireEvent, screen } from '@testing-library/react-native';
import { fixtureBank } from '../fixtures/fixtureBank';
import {
  button,
  choose,
  kill,
  launch,
  leave,
  play,
  press,
  pressSystemBack,
  questionId,
  reply,
  start,
  tap,
  wait,
} from './phone';

const choices = () =>
  screen
    .getAllByTestId(/^choice-/)
    .map(choice => choice.props.accessibilityLabel);

test('feedback gives the verdict, the reason, the working and the source, in that order', async () => {
  await launch({
    bankSource: fixtureBank({ question: { source: 'RA 7920, Section 31' } }),
  });
  await start('ME-FEW');
  expect(button('Next')).toBeDisabled();
  await choose('-');
  expect(screen.getByTestId('feedback')).toHaveTextContent(
    /^Incorrect.*Slip (\d)Note on slip \1.*The key.*First step.Second step.Source: RA 7920, Section 31$/,
  );
});

test('an answer sounds and vibrates, unless that is switched off', async () => {
  const { device } = await launch();
  await start('ME-FEW');
  await play('+-');
  await leave('Save as paused');
  await tap('Settings');
  await press(screen.getByRole('switch'));
  await tap('Back');
  await tap(/Continue quiz/);
  await play('+');
  expect(device.playSound.mock.calls).toEqual([[true], [false]]);
  expect(device.vibrate.mock.calls).toEqual([[true], [false]]);
});

test('a quiz killed during feedback resumes at that feedback, silently', async () => {
  const services = await launch();
  await start('EE-MID');
  await play('+');
  await choose('-');
  const before = [questionId(), choices()];
  await kill(services);

  await launch(services);
  await tap('Middle topic Normal · Question 2 of 20');
  expect([questionId(), choices()]).toEqual(before);
  expect(screen.getByTestId('feedback')).toBeOnTheScreen();
  expect(services.device.playSound).toHaveBeenCalledTimes(2);
});

test.each(['Keep going', null])(
  'the system Back asks first, and %s stays in the quiz',
  async answer => {
    await launch();
    await start('EE-MID');
    await pressSystemBack();
    await pressSystemBack();
    await reply(answer);
    await play('+');
    expect(screen.getByText('Question 2 of 20')).toBeOnTheScreen();
  },
);

test('a discarded quiz counts in the stats and stays out of History', async () => {
  await launch();
  await start('EE-MID');
  await play('+-');
  await leave('Discard');
  expect(screen.queryByText('Continue quiz')).toBeNull();
  expect(screen.getByTestId('exam-EE')).toHaveTextContent(
    /2 attempted1 missed/,
  );
  await tap('History');
  expect(screen.getByText(/No quizzes yet/)).toBeOnTheScreen();
});

test('the third mistake saves the best at once, and Back then opens Results', async () => {
  const { repository, device } = await launch();
  await start('EE-MID', 'Vitali-3');
  await play('+--');
  expect(screen.getByLabelText('1 of 3 hearts left')).toBeOnTheScreen();
  await choose('-');
  expect(
    (await repository.loadProgress(['EE-MID'])).bests['EE-MID'].vitali3Best,
  ).toBe(1);
  expect(button('Pause / Quit')).toBeDisabled();

  await pressSystemBack();
  expect(screen.getByText('New best!')).toBeOnTheScreen();
  expect(screen.getByLabelText('Correct: 25%')).toBeOnTheScreen();
  expect(device.ask).not.toHaveBeenCalled();
});

test('the screen stays awake for ten idle minutes, and only in a quiz', async () => {
  const { device } = await launch();
  await start('EE-MID');
  await wait(9 * 60_000);
  expect(device.keepAwake).toHaveBeenLastCalledWith(true);
  await wait(60_000);
  expect(device.keepAwake).toHaveBeenLastCalledWith(false);
  await choose('+');
  expect(device.keepAwake).toHaveBeenLastCalledWith(true);
  await leave('Discard');
  expect(device.keepAwake).toHaveBeenLastCalledWith(false);
});

describe('a figure', () => {
  const bank = fixtureBank({
    question: { imageAsset: 'loop.png', imageAlt: 'One loop.' },
  });

  test('that is missing shows the placeholder', async () => {
    await launch({ bankSource: bank });
    await start('ME-FEW');
    expect(screen.getByText('Figure unavailable')).toBeOnTheScreen();
  });

  test('enlarges on a tap, and shows the placeholder if it cannot be drawn', async () => {
    await launch({
      bankSource: {
        ...bank,
        figures: { 'loop.png': { source: 1, aspectRatio: 2 } },
      },
    });
    await start('ME-FEW');
    await tap('Figure: One loop.');
    expect(button('Figure: One loop.')).toBeExpanded();
    fireEvent(screen.getByTestId('figure'), 'error');
    expect(screen.getByText('Figure unavailable')).toBeOnTheScreen();
  });
});

test('bank text shows its scripts, and markup of other kinds stays text', async () => {
  await launch({
    bankSource: fixtureBank({
      question: { stem: 'Is <b>R~1~</b> & 10^−3^ *or* X~L~?' },
    }),
  });
  await start('ME-FEW');
  expect(
    screen.getByText('Is <b>R₁</b> & 10⁻³ *or* X\u2060L?'),
  ).toBeOnTheScreen();
});
