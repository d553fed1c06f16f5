import { Platform } from 'react-native';
import Sound from 'react-native-sound';

/** Loads the two clips, and returns the function that plays one. */
export function loadAnswerSounds(): (isCorrect: boolean) => void {
  // This must come before any clip is made, or playing one stops the student's music.
  // iOS mixes Ambient by itself, and rejects the option.
  Sound.setCategory('Ambient', Platform.OS === 'android');
  const right = new Sound('answer_right.wav', Sound.MAIN_BUNDLE);
  const wrong = new Sound('answer_wrong.wav', Sound.MAIN_BUNDLE);

  return isCorrect => {
    const clip = isCorrect ? right : wrong;
    clip.stop(() => clip.play());
  };
}
