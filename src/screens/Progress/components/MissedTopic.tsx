import type { ReactElement } from 'react';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { Captioned } from '../../../components/molecules/Captioned';
import type { MissedGroup } from '../../../domain/progress';

interface MissedTopicProps {
  group: MissedGroup;
  isOpen: boolean;
  onToggle(): void;
}

/** The heading that shows or hides a topic's missed questions. */
export function MissedTopic({
  group,
  isOpen,
  onToggle,
}: MissedTopicProps): ReactElement {
  return (
    <Touchable aria-expanded={isOpen} onPress={onToggle}>
      <Row>
        <Icon name={isOpen ? 'down' : 'forward'} />
        <Captioned
          title={group.topic.name}
          caption={`${group.missed.length} missed`}
        />
      </Row>
    </Touchable>
  );
}
