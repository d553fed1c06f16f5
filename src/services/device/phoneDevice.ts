import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Alert } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { loadAnswerSounds } from './answerSounds';
import type { Device } from './types';

export const createPhoneDevice = (): Device => ({
  appVersion: getVersion,
  vibrate: isCorrect =>
    trigger(isCorrect ? 'notificationSuccess' : 'notificationError'),
  playSound: loadAnswerSounds(),
  ask: ({ title, message, buttons }) =>
    new Promise(resolve =>
      Alert.alert(
        title,
        message,
        buttons.map(({ label, style }) => ({
          text: label,
          style,
          onPress: () => resolve(label),
        })),
        { cancelable: true, onDismiss: () => resolve(null) },
      ),
    ),
  keepAwake: isOn => (isOn ? activateKeepAwake() : deactivateKeepAwake()),
  hideSplash: () => BootSplash.hide({ fade: true }),
});
