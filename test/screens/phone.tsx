import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { App } from '../../App';
import { testServices } from '../fixtures/testServices';

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

function listenersOf(api) {
  const listeners = new Set();
  jest.spyOn(api, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return event =>
    act(async () => listeners.forEach(listener => listener(event)));
}

export const setAppState = listenersOf(AppState);
export const pressSystemBack = listenersOf(BackHandler);

let dialog;

/** Starts the app. Passing the services that it returned starts it again, as after a kill. */
export async function launch(overrides) {
  const services = testServices(overrides);
  services.device.ask.mockImplementation(
    shown => new Promise(close => (dialog = { ...shown, close })),
  );
  AppState.currentState = 'active';
  render(<App services={services} />);
  await wait();
  return services;
}

/** Ends the app with no chance to save anything more. */
export async function kill({ repository }) {
  await wait();
  const saveSession = jest.spyOn(repository, 'saveSession').mockResolvedValue();
  screen.unmount();
  saveSession.mockRestore();
}

export async function press(element) {
  fireEvent.press(element);
  await wait();
}

export const button = name => screen.getByRole('button', { name });
export const tap = name => press(button(name));
export const pick = name => press(screen.getByRole('radio', { name }));
export const questionId = () =>
  screen.getByTestId('question-id').props.children;

/** Presses a button of the open dialog; null dismisses it. */
export async function reply(label) {
  expect([...dialog.buttons.map(each => each.label), null]).toContain(label);
  dialog.close(label);
  dialog = undefined;
  await wait();
}

export async function setUp(topicId) {
  await press(screen.getByTestId(`exam-${topicId.slice(0, 2)}`));
  await press(screen.getByTestId(`topic-${topicId}`));
}

export async function start(topicId, ...options) {
  await setUp(topicId);
  for (const option of options) await pick(option);
  await tap('Start');
}

export const choose = mark =>
  press(screen.getAllByLabelText(mark === '+' ? /The key/ : /Slip/)[0]);

/** Answers and moves on, right for each + and wrong for each -. Returns the ids asked. */
export async function play(marks) {
  const ids = [];
  for (const mark of marks) {
    ids.push(questionId());
    await choose(mark);
    await press(screen.getByText('Next'));
  }
  return ids;
}

export async function leave(how) {
  await tap('Pause / Quit');
  await reply(how);
}
