import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../../context/AppContext';
import { Icon } from '../../atoms/Icon';
import { Tag } from '../../atoms/Tag';
import { Touchable } from '../../atoms/Touchable';
import { FigureImage } from './FigureImage';

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  hint: { position: 'absolute', right: -8, bottom: -8 },
});

export function Figure({
  imageAsset,
  alt,
}: {
  imageAsset: string;
  alt: string;
}): ReactElement {
  const navigation = useNavigation();
  const asset = useApp().bank.figure(imageAsset);
  const [hasFailed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);

  if (!asset || hasFailed)
    return <Tag icon="noImage" label="Figure unavailable" color="muted" />;
  return (
    <Touchable
      aria-label={`Figure: ${alt} Enlarge`}
      onPress={() => navigation.navigate('Figure', { imageAsset, alt })}
      style={styles.frame}
    >
      <FigureImage asset={asset} alt={alt} onError={fail} />
      <View style={styles.hint}>
        <Icon name="enlarge" color="muted" small />
      </View>
    </Touchable>
  );
}
