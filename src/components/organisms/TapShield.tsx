import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';

const styles = StyleSheet.create({ lowered: { pointerEvents: 'none' } });

/** Takes the second tap of a double tap, which would land on whatever has just appeared. */
export function TapShield(): ReactElement {
  const isShielded = useStore(useApp().shell, shell => shell.isShielded);
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isShielded && styles.lowered]}
    />
  );
}
