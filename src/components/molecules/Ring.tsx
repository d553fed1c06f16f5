import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { formatPercent } from '../../domain/wording';
import { fonts } from '../../theme';
import { bandColor } from '../bandColor';

const SIZE = 96;
const STROKE = 10;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE,
  fill: 'none',
};

interface RingProps {
  percent: number | null;
  /** What the percent is of, for screen readers. */
  label: string;
  /** Percents to notch on the ring. */
  marks?: number[];
}

export function Ring({ percent, label, marks = [] }: RingProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${percent === null ? 'too few answers yet' : formatPercent(percent)}`}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={palette.border} />
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          <Circle
            {...CIRCLE}
            stroke={palette[bandColor(percent)]}
            strokeDasharray={[(LENGTH * (percent ?? 0)) / 100, LENGTH]}
          />
        </G>
        {marks.map(mark => (
          <Line
            key={mark}
            x1={CENTER}
            x2={CENTER}
            y1={0}
            y2={percent === null ? STROKE : STROKE + 4}
            stroke={percent === null ? palette.outline : palette.text}
            strokeWidth={2}
            transform={`rotate(${3.6 * mark} ${CENTER} ${CENTER})`}
          />
        ))}
        <SvgText
          x={CENTER}
          y={CENTER + 8}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={23}
          fill={palette.text}
        >
          {formatPercent(percent)}
        </SvgText>
      </Svg>
    </View>
  );
}
