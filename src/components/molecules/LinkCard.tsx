import type { ReactElement, ReactNode } from 'react';
import { Card } from '../atoms/Card';
import { Icon, type IconName } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Row } from '../atoms/Stack';
import { Captioned } from './Captioned';

interface LinkCardProps {
  icon: IconName;
  title: string;
  caption: string;
  onPress(): void;
  highlighted?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** A card that opens another screen. */
export function LinkCard({
  icon,
  title,
  caption,
  children,
  ...card
}: LinkCardProps): ReactElement {
  return (
    <Card {...card}>
      <Row>
        {card.highlighted ? (
          <IconTile name={icon} color="onPrimary" ground="primary" />
        ) : (
          <IconTile name={icon} />
        )}
        <Captioned title={title} caption={caption} />
        <Icon name="forward" color="muted" small />
      </Row>
      {children}
    </Card>
  );
}
