export interface DialogButton<Label extends string = string> {
  label: Label;
  style?: 'cancel' | 'destructive';
}

export interface Dialog<Label extends string = string> {
  title: string;
  message: string;
  /** Three at most, which is all that Android shows. */
  buttons: DialogButton<Label>[];
}

/** What the app asks of the phone. */
export interface Device {
  appVersion(): string;
  vibrate(isCorrect: boolean): void;
  playSound(isCorrect: boolean): void;
  /** Resolves to the label pressed, or null when the dialog is dismissed. */
  ask<Label extends string>(dialog: Dialog<Label>): Promise<Label | null>;
  keepAwake(isOn: boolean): void;
  hideSplash(): void;
}
