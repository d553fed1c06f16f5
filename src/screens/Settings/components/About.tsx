import type { ReactElement } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { useApp } from '../../../context/AppContext';

const NOTES = [
  'The questions are model-written and model-checked: an AI model wrote each one, and a separate run solved it without seeing the answer. No licensed engineer has reviewed them. If one looks wrong, trust your textbook, and quote the id shown above it in a store review so that it can be mended.',
  'Code questions follow the Philippine Electrical Code 2017. Their figures come from secondary sources, and many rules from the US code that it is adapted from, so check the Code itself before using one on a job.',
  'Ohmstretch works offline and sends nothing anywhere. It is not affiliated with the Professional Regulation Commission.',
];

export function About(): ReactElement {
  const { bank, device } = useApp();
  return (
    <Card>
      <Stack gap="sm">
        <Heading title="About" />
        <Text>
          Ohmstretch {device.appVersion()} · Question bank version{' '}
          {bank.catalog.version}
        </Text>
        {NOTES.map(note => (
          <Text key={note} variant="caption" color="muted">
            {note}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
