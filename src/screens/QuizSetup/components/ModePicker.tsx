import type { ReactElement } from 'react';
import { Heading } from '../../../components/atoms/Heading';
import { Stack } from '../../../components/atoms/Stack';
import { Tag } from '../../../components/atoms/Tag';
import { Text } from '../../../components/atoms/Text';
import { Chips } from '../../../components/molecules/Chips';
import { type BestScore, type Mode, MODES } from '../../../domain/records';
import { MODE_NAMES } from '../../../domain/wording';

const OPTIONS = MODES.map(value => ({ value, label: MODE_NAMES[value] }));

const EXPLANATIONS: Record<Mode, string> = {
  normal: 'Answer at your own pace, with no clock.',
  timed: 'Answer each question before its clock runs out.',
  vitali3: 'Keep scoring until your third mistake.',
};

interface ModePickerProps {
  mode: Mode;
  best: BestScore | undefined;
  onChange(mode: Mode): void;
}

export function ModePicker({
  mode,
  best,
  onChange,
}: ModePickerProps): ReactElement {
  return (
    <Stack gap="sm">
      <Heading title="Mode" />
      <Chips label="Mode" options={OPTIONS} value={mode} onChange={onChange} />
      <Text variant="caption" color="muted">
        {EXPLANATIONS[mode]}
      </Text>
      {mode === 'vitali3' && best && (
        <Tag
          icon="trophy"
          label={`Your best is ${best.vitali3Best}`}
          color="text"
          ground="accentSoft"
        />
      )}
    </Stack>
  );
}
