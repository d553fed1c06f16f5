import { type ReactNode, useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Draws its children just after the screen has opened, and keeps their room until then. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  return useDeferredValue(true, false) ? children : <View style={{ height }} />;
}
