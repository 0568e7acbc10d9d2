import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { TouchableCard } from '@/design/Card';
import { useHasLargeText } from '@/design/fontScale';
import { Text } from '@/design/Text';
import { useMessages } from '@/i18n';
import type { Product } from '@/services/billing';

const MONTHS_PER_YEAR = 12;

/** Returns how much `product` saves against paying monthly, rounded down, or 0. */
function getSavingPercent(product: Product, products: Product[]): number {
  const monthlyPrice = products.find(({ period }) => period === 'month')?.price;
  if (product.period !== 'year' || !monthlyPrice) return 0;
  return Math.max(0, Math.floor(100 * (1 - product.price / (monthlyPrice * MONTHS_PER_YEAR))));
}

interface PlanCardsProps {
  products: Product[];
  selectedProduct: Product;
  onSelect: (product: Product) => void;
}

export function PlanCards({ products, selectedProduct, onSelect }: PlanCardsProps): ReactElement {
  const messages = useMessages().upgrade;
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label={messages.title} style={styles.plans(hasLargeText)}>
      {products.map((product) => {
        const isSelected = product.id === selectedProduct.id;
        const savingPercent = getSavingPercent(product, products);
        return (
          <TouchableCard
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(product)}
            isStretched={!hasLargeText}
            containerStyle={!hasLargeText && styles.cell}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <Text variant="bodyStrong">{messages.planNames[product.period]}</Text>
            <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
              {product.displayPrice}
            </Text>
            <Text variant="meta" color={isSelected ? 'onAccentContainer' : 'onSurfaceMuted'}>
              {messages.periods[product.period]}
            </Text>
            {savingPercent > 0 && (
              <View style={styles.badge}>
                <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.3}>
                  {messages.saving(savingPercent)}
                </Text>
              </View>
            )}
          </TouchableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  plans: (isStacked: boolean) => ({ flexDirection: isStacked ? 'column' : 'row', gap: theme.spacing.md }),
  cell: { flex: 1 },
  plan: { padding: 14, gap: 2, borderWidth: 2 },
  selectedPlan: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accentContainer },
  badge: {
    position: 'absolute',
    top: -12,
    right: theme.spacing.md,
    paddingHorizontal: 9,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.accent,
  },
}));
