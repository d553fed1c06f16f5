import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../../context/PaletteContext';
import type { Question } from '../../../domain/bank';
import { type ColorRole, space } from '../../../theme';
import { BankText } from '../../atoms/BankText';
import { Stack } from '../../atoms/Stack';
import { Text } from '../../atoms/Text';

interface ChoiceNoteProps {
  question: Question;
  index: number;
  color: ColorRole;
  label?: string;
}

const styles = StyleSheet.create({
  note: { borderLeftWidth: 3, paddingLeft: space.sm },
});

/** Quotes a choice and, for a wrong one, the mistake that leads to it. */
export function ChoiceNote({
  question,
  index,
  color,
  label,
}: ChoiceNoteProps): ReactElement {
  const palette = usePalette();
  const note = question.choiceNotes[index];
  return (
    <Stack style={[styles.note, { borderLeftColor: palette[color] }]}>
      {label !== undefined && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      <BankText text={question.choices[index]} color={color} />
      {note !== null && <BankText text={note} />}
    </Stack>
  );
}
