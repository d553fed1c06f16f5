import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Stands in for what is still being drawn, so that an early scroll is not stopped short. */
export function RoomForMore(): ReactElement {
  const { height } = useWindowDimensions();
  return <View style={{ height }} />;
}
