import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Two buttons side by side at equal widths, or stacked when a label needs more than half of the row. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: theme.spacing.sm,
    marginHorizontal: -theme.spacing.md / 2,
  },
  // Just under half, so that rounding cannot wrap the row.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', paddingHorizontal: theme.spacing.md / 2 },
}));
