import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useMessages } from '@/i18n';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text variant="sheetTitle" role="heading">
            {title}
          </Text>
          <Text color="onSurfaceMuted" style={styles.message}>
            {message}
          </Text>
          <ButtonRow>
            <Button variant="secondary" label={messages.common.cancel} onPress={onCancel} />
            <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.gutter,
    backgroundColor: theme.colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 380, padding: theme.spacing.xl, borderRadius: theme.radius.sheet },
  message: { marginTop: theme.spacing.sm, marginBottom: theme.spacing.xl },
}));
