import { StyleSheet } from 'react-native';

/** The permission screen's sizes on a tablet. */
export const largeStyles = StyleSheet.create({
  headline: { fontSize: 36 },
  body: { fontSize: 21 },
  button: { minHeight: 60 },
});
