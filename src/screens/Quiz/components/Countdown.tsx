import { type ReactElement, useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { useApp } from '../../../context/AppContext';
import { usePalette } from '../../../context/PaletteContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { space } from '../../../theme';

const REDRAW_MS = 200;
const WARNING_SECONDS = 10;
const BAR = { height: space.sm, rx: space.xs };

const styles = StyleSheet.create({
  seconds: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

/** Reads the quiz's clock and redraws itself alone. It keeps no time of its own. */
export function Countdown({
  limitMs,
  isRunning,
}: {
  limitMs: number;
  isRunning: boolean;
}): ReactElement {
  const palette = usePalette();
  const remainingMs = useApp().quiz.remainingMs();
  const seconds = Math.ceil(remainingMs / 1000);
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  useAnnouncement(
    isRunning && seconds === WARNING_SECONDS
      ? `${WARNING_SECONDS} seconds left`
      : null,
  );

  return (
    <Row accessible role="timer" aria-label={`${seconds} seconds left`}>
      <Stack fill>
        <Svg width="100%" height={BAR.height}>
          <Rect {...BAR} width="100%" fill={palette.headerControl} />
          <Rect
            {...BAR}
            width={`${(100 * remainingMs) / limitMs}%`}
            fill={palette.headerAccent}
          />
        </Svg>
      </Stack>
      <Text variant="heading" color="onHeader" style={styles.seconds}>
        {seconds} s
      </Text>
    </Row>
  );
}
