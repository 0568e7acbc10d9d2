import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFontScale } from './fontScale';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tokens';

/** With less room beside it, the trailing action moves under the message. */
const MIN_MESSAGE_WIDTH = 140;

interface NoticeProps {
  icon: IconGlyph;
  message: string;
  tone?: Tone;
  trailing?: ReactElement;
}

/** A quiet inline message. */
export function Notice({ icon, message, tone = 'warning', trailing }: NoticeProps): ReactElement {
  const color = TONES[tone].content;
  const fontScale = useFontScale();
  return (
    <View role="status" style={styles.notice(tone)}>
      <View style={styles.content(MIN_MESSAGE_WIDTH * fontScale)}>
        <Icon glyph={icon} size={20} color={color} />
        <Text variant="meta" color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (tone: Tone) => ({
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 14,
    paddingRight: theme.spacing.xs,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors[TONES[tone].container],
  }),
  content: (flexBasis: number) => ({
    flexBasis,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  }),
  message: { flex: 1, paddingVertical: theme.spacing.md, paddingRight: theme.spacing.sm },
}));
