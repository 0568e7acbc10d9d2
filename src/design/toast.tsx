import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { PinnedRegion } from './fontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';

const TOAST_KINDS = {
  success: { glyph: CheckCircleIcon, color: 'success', durationMs: 2500 },
  info: { glyph: InfoIcon, color: 'accent', durationMs: 4500 },
  error: { glyph: WarningCircleIcon, color: 'error', durationMs: 5500 },
} as const;

type ToastKind = keyof typeof TOAST_KINDS;

export function showToast(kind: ToastKind, message: string): void {
  Toast.show({ type: kind, text1: message, visibilityTime: TOAST_KINDS[kind].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ kind, message }: { kind: ToastKind; message?: string }): ReactElement | null {
  if (!message) return null;
  const { glyph, color } = TOAST_KINDS[kind];
  return (
    <Card style={styles.toast}>
      <Icon glyph={glyph} color={color} weight="fill" />
      <PinnedRegion>
        <Text variant="bodyMedium" style={styles.message}>
          {message}
        </Text>
      </PinnedRegion>
    </Card>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastCard kind="success" message={text1} />,
  info: ({ text1 }) => <ToastCard kind="info" message={text1} />,
  error: ({ text1 }) => <ToastCard kind="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  const toast = <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.md} />;
  // iOS presents modal routes above the root view, where they would cover the toast.
  if (Platform.OS !== 'ios') return toast;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '90%',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    boxShadow: theme.shadows.floating,
  },
  message: { flexShrink: 1 },
}));
