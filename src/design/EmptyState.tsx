import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from './Button';
import { useFontScale } from './fontScale';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { ScrollColumn } from './Screen';
import { Text } from './Text';
import type { Tone } from './tokens';

const MAX_MESSAGE_WIDTH = 300;

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An empty, error or permission state, centred in the remaining space, with one next step. */
export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.container}>
      <IconTile glyph={icon} size="large" tone={tone} />
      <Text variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceMuted" isCentered style={styles.message(MAX_MESSAGE_WIDTH * fontScale)}>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} containerStyle={styles.action} />}
    </View>
  );
}

interface ScrollingEmptyStateProps extends EmptyStateProps {
  bottomPadding?: number;
}

/** An `EmptyState` that fills the rest of a screen, and scrolls when large text overflows it. */
export function ScrollingEmptyState({ bottomPadding, ...props }: ScrollingEmptyStateProps): ReactElement {
  return (
    <ScrollColumn bottomPadding={bottomPadding}>
      <EmptyState {...props} />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: theme.spacing.xl,
  },
  title: { marginTop: theme.spacing.lg },
  message: (maxWidth: number) => ({ marginTop: 6, maxWidth }),
  action: { marginTop: theme.spacing.xl, minWidth: 216, maxWidth: '100%' },
}));
