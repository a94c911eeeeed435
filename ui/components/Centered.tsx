import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Centres `children` vertically in the space that a screen has left. */
export function Centered({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
