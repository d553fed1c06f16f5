import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePalette } from '../../../context/PaletteContext';
import type { FigureAsset } from '../../../services/bank/types';

interface FigureImageProps {
  asset: FigureAsset;
  alt: string;
  onError?(): void;
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });

/** A line drawing as wide as its parent, in the theme's text colour. */
export function FigureImage({
  asset,
  alt,
  onError,
}: FigureImageProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={{ aspectRatio: asset.aspectRatio }}>
      <Image
        accessible
        aria-label={alt}
        source={asset.source}
        tintColor={palette.text}
        resizeMode="contain"
        fadeDuration={0}
        onError={onError}
        style={styles.image}
      />
    </View>
  );
}
