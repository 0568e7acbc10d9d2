import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** Rows with a hairline between them. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  divider: { height: 1, backgroundColor: theme.colors.outline },
}));
