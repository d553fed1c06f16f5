import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Heading } from '../../../components/atoms/Heading';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { usePalette } from '../../../context/PaletteContext';
import { countStops, isLimitedByPool, MIN_COUNT } from '../../../domain/count';
import { questionCount } from '../../../domain/wording';
import { size } from '../../../theme';

interface CountPickerProps {
  topicSize: number;
  poolSize: number;
  count: number;
  onChange(count: number): void;
}

const LABEL = 'Number of questions';

const styles = StyleSheet.create({ slider: { flex: 1, height: size.touch } });

export function CountPicker({
  topicSize,
  poolSize,
  count,
  onChange,
}: CountPickerProps): ReactElement {
  const palette = usePalette();
  // It slides over the stops' indexes, because an off-step top such as 37 is nearly unreachable by value.
  const stops = countStops(topicSize);
  const index = stops.indexOf(count);
  const last = stops.length - 1;
  const hasSlider = poolSize > MIN_COUNT;

  return (
    <Stack gap="xs">
      <Row spread aria-live="polite">
        <Heading title="Questions" />
        <Text variant="number">{hasSlider ? count : poolSize}</Text>
      </Row>
      {hasSlider && (
        <Row>
          <IconButton
            icon="minus"
            label="Fewer questions"
            disabled={index === 0}
            onPress={() => onChange(stops[index - 1])}
          />
          <Slider
            // The slider does not turn aria props into the phones' own, so it needs both.
            accessibilityLabel={LABEL}
            accessibilityValue={{ text: questionCount(count) }}
            accessibilityUnits="questions"
            accessibilityIncrements={stops.map(String)}
            aria-label={LABEL}
            aria-valuemin={stops[0]}
            aria-valuemax={stops[last]}
            aria-valuenow={count}
            aria-valuetext={questionCount(count)}
            minimumValue={0}
            maximumValue={last}
            step={1}
            value={index}
            onValueChange={value => onChange(stops[Math.round(value)])}
            minimumTrackTintColor={palette.primary}
            maximumTrackTintColor={palette.outline}
            thumbTintColor={palette.primary}
            style={styles.slider}
          />
          <IconButton
            icon="plus"
            label="More questions"
            disabled={index === last}
            onPress={() => onChange(stops[index + 1])}
          />
        </Row>
      )}
      {isLimitedByPool(poolSize, count) && (
        <Text variant="tag" color="warning">
          Only {poolSize} available
        </Text>
      )}
    </Stack>
  );
}
