import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { usePalette } from '../../../context/PaletteContext';
import { PAPER_FLOOR, PASS_MARK } from '../../../domain/progress';
import { fonts } from '../../../theme';

const WIDTH = 296;
const HEIGHT = 170;
const PLOT = { left: 44, right: WIDTH - 8, top: 12, bottom: HEIGHT - 26 };

const styles = StyleSheet.create({
  chart: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
  },
  plot: { aspectRatio: WIDTH / HEIGHT },
});

const yOf = (percent: number): number =>
  PLOT.bottom - ((PLOT.bottom - PLOT.top) * percent) / 100;

/** Scores, oldest first, against the pass mark. */
export function ScoreChart({ percents }: { percents: number[] }): ReactElement {
  const palette = usePalette();
  const lettering = {
    fontFamily: fonts.regular,
    fontSize: 12,
    fill: palette.muted,
  };
  const step = (PLOT.right - PLOT.left) / Math.max(1, percents.length - 1);
  const points = percents.map((percent, index) => [
    PLOT.right - step * (percents.length - 1 - index),
    yOf(percent),
  ]);

  return (
    <View
      accessible
      role="img"
      aria-label={`Scores in percent, oldest first: ${percents.join(', ')}`}
      style={styles.chart}
    >
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {[0, PAPER_FLOOR, PASS_MARK, 100].map(level => (
            <G key={level}>
              <Line
                x1={PLOT.left - 4}
                x2={WIDTH}
                y1={yOf(level)}
                y2={yOf(level)}
                {...(level === PASS_MARK
                  ? { stroke: palette.correct, strokeDasharray: '4 4' }
                  : { stroke: palette.border })}
              />
              <Text
                {...lettering}
                x={PLOT.left - 10}
                y={yOf(level) + 4}
                textAnchor="end"
              >{`${level}%`}</Text>
            </G>
          ))}
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={palette.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {points.map(([x, y]) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={3.5}
              fill={palette.accent}
              stroke={palette.primary}
              strokeWidth={1.5}
            />
          ))}
          {percents.length > 1 && (
            <Text {...lettering} x={PLOT.left} y={HEIGHT - 4}>
              Older
            </Text>
          )}
          <Text {...lettering} x={WIDTH} y={HEIGHT - 4} textAnchor="end">
            Latest
          </Text>
        </Svg>
      </View>
    </View>
  );
}
