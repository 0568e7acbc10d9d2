import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { IconButton } from '@/design/IconButton';
import { useMessages } from '@/i18n';
import type { CaptureSession } from './captureSession';
import { WHOLE_PHOTO } from './cropGeometry';

export function PageActions({ session }: { session: CaptureSession }): ReactElement {
  const messages = useMessages().camera;
  const { pages, selectedIndex } = useStore(session.state);
  return (
    <View style={styles.actions}>
      <IconButton
        glyph={ArrowLeftIcon}
        label={messages.moveEarlier}
        isRepeatable
        isDisabled={selectedIndex === 0}
        onPress={() => session.moveSelectedPage(-1)}
      />
      <IconButton
        glyph={ArrowRightIcon}
        label={messages.moveLater}
        isRepeatable
        isDisabled={selectedIndex === pages.length - 1}
        onPress={() => session.moveSelectedPage(1)}
      />
      <View style={styles.spacer} />
      <IconButton
        glyph={CornersOutIcon}
        label={messages.wholePhoto}
        onPress={() => session.setCorners(WHOLE_PHOTO)}
      />
      <IconButton
        glyph={TrashIcon}
        label={messages.removePage}
        onPress={() => session.removeSelectedPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: {
    flexDirection: 'row',
    gap: theme.spacing.xs,
    marginHorizontal: -10,
    marginBottom: theme.spacing.xs,
  },
  spacer: { flex: 1 },
}));
