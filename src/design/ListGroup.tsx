import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { DividedList } from './DividedList';
import { SectionLabel } from './SectionLabel';

/** A card of `ListRow`s under an optional label. */
export function ListGroup({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <View>
      {label !== undefined && <SectionLabel label={label} />}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 14 } });
