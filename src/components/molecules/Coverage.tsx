import type { ReactElement } from 'react';
import type { Tally } from '../../domain/progress';
import { formatCount } from '../../domain/wording';
import { Bar } from '../atoms/Bar';
import { Row, Stack } from '../atoms/Stack';
import { Tag } from '../atoms/Tag';
import { Text } from '../atoms/Text';

/** How much has been attempted, and how much of that stands missed. */
export function Coverage({
  tally,
  caption,
}: {
  tally: Tally;
  caption: string;
}): ReactElement {
  return (
    <Stack gap="sm">
      <Bar share={tally.total && tally.attempted / tally.total} />
      <Row spread gap="xs">
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        {tally.missed > 0 && (
          <Tag label={`${formatCount(tally.missed)} missed`} color="wrong" />
        )}
      </Row>
    </Stack>
  );
}
