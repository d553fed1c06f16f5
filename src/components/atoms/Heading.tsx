import type { ReactElement } from 'react';
import { Row } from './Stack';
import { Text } from './Text';

/** The title of a card or a section, with an optional remark at its right. */
export function Heading({
  title,
  remark,
}: {
  title: string;
  remark?: string;
}): ReactElement {
  return (
    <Row spread gap="xs">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {remark !== undefined && (
        <Text variant="caption" color="muted">
          {remark}
        </Text>
      )}
    </Row>
  );
}
