import { type ReactElement, useCallback, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useApp } from '../../../context/AppContext';
import { usePalette } from '../../../context/PaletteContext';
import { space } from '../../../theme';
import { Icon } from '../../atoms/Icon';
import { Tag } from '../../atoms/Tag';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';

const styles = StyleSheet.create({
  fitted: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  enlarged: { width: 560 },
  image: { width: '100%', height: '100%' },
  hint: { position: 'absolute', right: -space.sm, bottom: -space.sm },
});

/** A line drawing in the theme's text colour. It enlarges in place, so the givens and the clock stay in view. */
export function Figure({
  imageAsset,
  alt,
}: {
  imageAsset: string;
  alt: string;
}): ReactElement {
  const palette = usePalette();
  const { bank, shell } = useApp();
  const asset = bank.figure(imageAsset);
  const [isEnlarged, setEnlarged] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  if (!asset || hasFailed)
    return <Tag icon="noImage" label="Figure unavailable" color="muted" />;

  const drawing = (
    <Touchable
      aria-label={`Figure: ${alt}`}
      aria-expanded={isEnlarged}
      onPress={() => {
        shell.shieldTaps();
        setEnlarged(!isEnlarged);
      }}
      style={isEnlarged ? styles.enlarged : styles.fitted}
    >
      <View style={{ aspectRatio: asset.aspectRatio }}>
        <Image
          testID="figure"
          source={asset.source}
          tintColor={palette.text}
          resizeMode="contain"
          fadeDuration={0}
          onError={fail}
          style={styles.image}
        />
      </View>
      {!isEnlarged && (
        <View style={styles.hint}>
          <Icon name="enlarge" color="muted" small />
        </View>
      )}
    </Touchable>
  );
  if (!isEnlarged) return drawing;
  return (
    <>
      <Text variant="caption" color="muted" centered>
        Scroll sideways for more. Tap to shrink.
      </Text>
      <ScrollView horizontal persistentScrollbar>
        {drawing}
      </ScrollView>
    </>
  );
}
