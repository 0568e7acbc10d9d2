import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Spinner } from '@/design/Spinner';
import { useMessages } from '@/i18n';

/** A spinner in the centre of its parent, which lets touches through. */
export function LoadingOverlay(): ReactElement {
  return (
    <View style={styles.overlay}>
      <Spinner label={useMessages().common.loading} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
