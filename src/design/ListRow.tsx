import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of a setting. */
  value?: string;
  icon?: IconGlyph;
  tone?: Tone;
  /** Replaces the caret or radio mark. */
  trailing?: ReactElement;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

function RowAccessory({ isSelected }: { isSelected: boolean | undefined }): ReactElement {
  if (isSelected === undefined) return <Icon glyph={CaretRightIcon} size={16} color="onSurfaceMuted" />;
  if (isSelected) return <Icon glyph={CheckCircleIcon} color="accent" weight="fill" />;
  return <Icon glyph={CircleIcon} color="onSurfaceMuted" weight="light" />;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, icon, trailing, isSelected, isDisabled, onPress } = props;
  const tone = props.tone ?? (isSelected ? 'accent' : 'neutral');
  const content = (
    <>
      {icon && <IconTile glyph={icon} size="small" tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyMedium" color={tone === 'error' ? 'error' : 'onSurface'} style={styles.title}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="meta" color="onSurfaceMuted">
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="meta" color="onSurfaceMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <RowAccessory isSelected={isSelected} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: theme.sizes.listRow,
    paddingVertical: theme.spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
  },
  disabled: { opacity: 0.5 },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
  },
  title: { flexShrink: 1 },
}));
