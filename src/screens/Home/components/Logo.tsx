import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../../context/PaletteContext';

/** An omega whose foot runs on into an arrow. The same drawing as assets/logo.svg. */
export function Logo(): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={48} height={48} viewBox="0 0 96 96" aria-hidden>
      <Path
        d="M10 72H30V63A25 25 0 1 1 54 63V72H86M76 62L86 72L76 82"
        fill="none"
        stroke={palette.headerAccent}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
