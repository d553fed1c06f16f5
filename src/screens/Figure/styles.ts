import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  down: { flexGrow: 1 },
  across: { alignItems: 'center' },
});
