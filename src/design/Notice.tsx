import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tokens';

interface NoticeProps {
  icon: IconGlyph;
  message: string;
  tone?: Tone;
  trailing?: ReactElement;
}

/** A quiet inline message. */
export function Notice({ icon, message, tone = 'warning', trailing }: NoticeProps): ReactElement {
  const color = TONES[tone].content;
  return (
    <View role="status" style={styles.notice(tone)}>
      <Icon glyph={icon} size={20} color={color} />
      <Text variant="meta" color={color} style={styles.message}>
        {message}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (tone: Tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: theme.spacing.xs,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors[TONES[tone].container],
  }),
  message: { flex: 1, paddingVertical: theme.spacing.md, paddingRight: theme.spacing.sm },
}));
