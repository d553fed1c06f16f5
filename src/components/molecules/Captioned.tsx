import type { ReactElement } from 'react';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

/** A title over a quieter line, filling the middle of a row. */
export function Captioned({
  title,
  caption,
}: {
  title: string;
  caption: string;
}): ReactElement {
  return (
    <Stack fill>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Stack>
  );
}
