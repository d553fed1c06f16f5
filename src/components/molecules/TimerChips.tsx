import type { ReactElement } from 'react';
import { TIMER_SECONDS, type TimerSeconds } from '../../domain/records';
import { Heading } from '../atoms/Heading';
import { Stack } from '../atoms/Stack';
import { Chips } from './Chips';

const OPTIONS = TIMER_SECONDS.map(value => ({ value, label: `${value} s` }));

interface TimerChipsProps {
  label: string;
  value: TimerSeconds;
  onChange(seconds: TimerSeconds): void;
}

export function TimerChips(props: TimerChipsProps): ReactElement {
  return (
    <Stack gap="sm">
      <Heading title={props.label} />
      <Chips {...props} options={OPTIONS} />
    </Stack>
  );
}
