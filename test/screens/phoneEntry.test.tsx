import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { render, screen } from '@testing-library/react-native';
import { Alert, AppRegistry, AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import { press, start, tap, wait } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getVersion: () => '4.5.6' }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-sound', () => {
  const log = [];
  const Clip = jest.fn(name => {
    log.push(`load ${name}`);
    return { stop: then => then(), play: () => log.push(`play ${name}`) };
  });
  return Object.assign(Clip, {
    log,
    setCategory: category => log.push(category),
  });
});

test('the phone entry runs a quiz on the real bank, storage and device services', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const alert = jest.spyOn(Alert, 'alert');
  AppState.currentState = 'active';
  require('../../index');
  const [name, provide] = register.mock.lastCall;
  const Root = provide();
  render(<Root />);
  await wait();
  expect(name).toBe('Ohmstretch');
  expect(BootSplash.hide).toHaveBeenCalled();

  await start('ME-BAS');
  await press(screen.getByTestId('choice-0'));
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(trigger).toHaveBeenCalledTimes(1);
  expect(Sound.log).toEqual([
    'Ambient',
    'load answer_right.wav',
    'load answer_wrong.wav',
    expect.stringMatching(/^play answer_/),
  ]);

  await tap('Pause / Quit');
  alert.mock.lastCall[3].onDismiss();
  await wait();
  await tap('Pause / Quit');
  alert.mock.calls[1][2]
    .find(({ text }) => text === 'Save as paused')
    .onPress();
  await wait();
  expect(await createAsyncStorage('ohmstretch').getAllKeys()).toContain(
    'history/0/stats/ME-BAS',
  );
  await tap('Settings');
  expect(screen.getByText(/Ohmstretch 4\.5\.6/)).toBeOnTheScreen();
});
