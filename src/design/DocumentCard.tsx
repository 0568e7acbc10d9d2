import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card, TouchableCard } from './Card';
import { useHasLargeText } from './fontScale';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { ColorName } from './tokens';
import type { TouchableProps } from './Touchable';

interface DocumentCardProps extends Pick<
  TouchableProps,
  'disabled' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  icon: IconGlyph;
  title: string;
  subtitle: string;
  subtitleColor?: ColorName;
  /** A third line. */
  detail?: ReactElement;
  trailing?: ReactElement;
  onPress?: () => void;
}

export function DocumentCard({
  icon,
  title,
  subtitle,
  subtitleColor = 'onSurfaceMuted',
  detail,
  trailing,
  onPress,
  ...touchableProps
}: DocumentCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const texts = (
    <>
      <Text variant="bodyStrong" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="meta" color={subtitleColor}>
        {subtitle}
      </Text>
    </>
  );
  const content = hasLargeText ? (
    <View style={styles.texts}>
      <View style={[styles.summary, styles.header]}>
        <View style={styles.texts}>
          <IconTile glyph={icon} size="small" />
        </View>
        {trailing}
      </View>
      {texts}
      {detail}
    </View>
  ) : (
    <>
      <IconTile glyph={icon} />
      <View style={styles.texts}>
        <View style={styles.summary}>
          <View style={styles.texts}>{texts}</View>
          {trailing}
        </View>
        {detail}
      </View>
    </>
  );
  if (!onPress) return <Card style={styles.card}>{content}</Card>;
  return (
    <TouchableCard onPress={onPress} style={styles.card} {...touchableProps}>
      {content}
    </TouchableCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.spacing.md, padding: 14 },
  texts: { flex: 1, gap: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm, minHeight: 44 },
  header: { minHeight: 0, marginBottom: theme.spacing.xs },
}));
