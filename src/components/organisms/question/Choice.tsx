import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spokenText } from '../../../domain/markup';
import { makeStyles } from '../../../hooks/makeStyles';
import { radius, space } from '../../../theme';
import { BankText } from '../../atoms/BankText';
import { Icon } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';

/** A tick or cross and a word carry each result, never colour alone. */
const MARKS = {
  right: { icon: 'tick', word: 'Correct', color: 'correct' },
  wrong: { icon: 'cross', word: 'Incorrect', color: 'wrong' },
  revealed: { icon: 'tick', word: 'Correct answer', color: 'correct' },
} as const;

export type ChoiceMark = keyof typeof MARKS;

interface ChoiceProps {
  /** Its place on screen, from 0. */
  place: number;
  text: string;
  mark: ChoiceMark | undefined;
  /** Absent once the answer is locked. */
  onPress?(): void;
}

const useStyles = makeStyles(palette => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    minHeight: 52,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  right: { borderColor: palette.correct, backgroundColor: palette.correctSoft },
  wrong: { borderColor: palette.wrong, backgroundColor: palette.wrongSoft },
  revealed: {
    borderColor: palette.correct,
    backgroundColor: palette.correctSoft,
    borderStyle: 'dashed',
  },
  letter: { minWidth: space.lg, alignItems: 'center' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));

export function Choice({
  place,
  text,
  mark,
  onPress,
}: ChoiceProps): ReactElement {
  const styles = useStyles();
  const letter = 'ABCD'[place];
  const result = mark && MARKS[mark];
  return (
    <Touchable
      testID={`choice-${place}`}
      aria-label={`${letter}. ${spokenText(text)}${result ? `. ${result.word}` : ''}`}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.choice, mark && styles[mark]]}
    >
      <View style={styles.letter}>
        {result ? (
          <Icon name={result.icon} color={result.color} />
        ) : (
          <Text variant="strong" color="muted">
            {letter}
          </Text>
        )}
      </View>
      <View style={styles.words}>
        <BankText text={text} />
        {result && (
          <Text variant="tag" color={result.color}>
            {result.word}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
