import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';

export function ScreenTitle({ title, trailing }: { title: string; trailing?: ReactElement }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="screenTitle" role="heading">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
    minHeight: theme.sizes.touchTarget,
    rowGap: theme.spacing.xs,
    marginTop: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
  },
}));
