import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Question } from '../../../domain/bank';
import { space } from '../../../theme';
import { BankText } from '../../atoms/BankText';
import { Card } from '../../atoms/Card';
import { Text } from '../../atoms/Text';
import { Figure } from './Figure';

const styles = StyleSheet.create({ card: { gap: space.sm } });

export const StemCard = memo(function Stem({
  question,
}: {
  question: Question;
}): ReactElement {
  const { id, stem, imageAsset, imageAlt } = question;
  return (
    <Card style={styles.card}>
      <Text variant="label" color="muted" testID="question-id" selectable>
        {id}
      </Text>
      <BankText text={stem} />
      {imageAsset !== null && (
        <Figure key={imageAsset} imageAsset={imageAsset} alt={imageAlt ?? ''} />
      )}
    </Card>
  );
});
