import type { ReactElement } from 'react';
import { ListColumn, type ListColumnProps } from './ListColumn';
import { type FrameProps, ScreenFrame } from './ScreenFrame';

type ListScreenProps<Item> = ListColumnProps<Item> &
  Omit<FrameProps, 'badge' | 'meter'>;

/** A screen of cards followed by rows. */
export function ListScreen<Item>({
  title,
  subtitle,
  onBack,
  footer,
  ...list
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame
      title={title}
      subtitle={subtitle}
      onBack={onBack}
      footer={footer}
    >
      <ListColumn {...list} />
    </ScreenFrame>
  );
}
