import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useMessages } from '@/i18n';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { PinnedRegion } from './fontScale';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It is visible while mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, onConfirm, onCancel } = props;
  const messages = useMessages();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={styles.scrim(Math.max(top, bottom))}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView style={styles.texts}>
            <Text variant="sheetTitle" role="heading">
              {title}
            </Text>
            <Text color="onSurfaceMuted" style={styles.message}>
              {message}
            </Text>
          </ScrollView>
          <PinnedRegion>
            <ButtonRow>
              <Button variant="secondary" label={messages.common.cancel} onPress={onCancel} />
              <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
            </ButtonRow>
          </PinnedRegion>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: (verticalInset: number) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.gutter,
    paddingVertical: verticalInset + theme.spacing.gutter,
    backgroundColor: theme.colors.scrim,
  }),
  dialog: {
    flexShrink: 1,
    gap: theme.spacing.xl,
    width: '100%',
    maxWidth: 380,
    padding: theme.spacing.xl,
    borderRadius: theme.radius.sheet,
  },
  texts: { flexGrow: 0 },
  message: { marginTop: theme.spacing.sm },
}));
