import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

const BAR_HEIGHT = 66;
/** The longest label still fits a third of the narrowest bar. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface TabItem {
  label: string;
  icon: IconGlyph;
  isSelected: boolean;
  onPress: () => void;
}

function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Returns the bottom padding that lets scrolling content clear the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomOffset() + BAR_HEIGHT + spacing.lg;
}

export function TabBar({ items }: { items: TabItem[] }): ReactElement {
  const bottomOffset = useBottomOffset();
  return (
    <View style={styles.anchor(bottomOffset)}>
      <View role="tablist" style={styles.bar}>
        {items.map(({ label, icon, isSelected, onPress }) => {
          const color = isSelected ? 'onAccentContainer' : 'onSurfaceMuted';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-selected={isSelected}
              onPress={onPress}
              isStretched
              containerStyle={styles.cell}
              style={styles.item}
            >
              <View style={styles.pill(isSelected)}>
                <Icon glyph={icon} color={color} weight={isSelected ? 'bold' : 'regular'} />
              </View>
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  anchor: (bottom: number) => ({
    position: 'absolute',
    left: theme.spacing.lg,
    right: theme.spacing.lg,
    bottom,
    alignItems: 'center',
  }),
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 440,
    height: BAR_HEIGHT,
    borderRadius: theme.radius.floating,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
  cell: { flex: 1 },
  item: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: (isSelected: boolean) => ({
    width: 52,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: isSelected ? theme.colors.accentContainer : theme.colors.surface,
  }),
}));
