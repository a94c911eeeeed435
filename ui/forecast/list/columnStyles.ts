import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

/** Each `flex` is the width in points that the column's longest text needs in a compact row. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  time: { flex: 86 },
  temperature: { flex: 33, textAlign: 'right' },
  precipitation: { flex: 41, textAlign: 'right' },
  wind: { flex: 76 },
  cloud: { flex: 41, textAlign: 'right' },
});
