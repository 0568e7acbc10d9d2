import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/design/Button';
import { PinnedRegion, useFontScale, useHasLargeText } from '@/design/fontScale';
import { Notice } from '@/design/Notice';
import { ScreenFooter, ScrollColumn } from '@/design/Screen';
import { Spinner } from '@/design/Spinner';
import { useLoadedValue } from '@/design/useLoadedValue';
import { useMessages } from '@/i18n';
import type { Billing, Product } from '@/services/billing';
import { useServices } from '@/services/services';
import { BenefitList } from './BenefitList';
import { closeUpgradeWithPro, type UpgradeReason } from './openUpgrade';
import { PlanCards } from './PlanCards';
import { PurchaseTerms } from './PurchaseTerms';
import { UpgradeHeader } from './UpgradeHeader';
import { usePlan } from './usePlan';
import { usePurchases } from './usePurchases';

/** In a shorter window, at the default text size, the benefits would push the plans out of view. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 740;

/** Returns the plans with the yearly one first. */
async function loadProducts(billing: Billing): Promise<Product[]> {
  const products = await billing.getProducts();
  return [...products].sort((left, right) => right.price - left.price);
}

export function UpgradeScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason: UpgradeReason }>();
  const { upgrade: messages, common } = useMessages();
  const { billing } = useServices();
  const { isPro } = usePlan();
  const showsBenefitsFirst = useWindowDimensions().height / useFontScale() >= MIN_HEIGHT_FOR_BENEFITS_FIRST;
  const hasLargeText = useHasLargeText();
  const { isBusy, isPending, buy, restore } = usePurchases();
  const products = useLoadedValue(useCallback(() => loadProducts(billing), [billing]));
  const [chosenProduct, setChosenProduct] = useState<Product>();
  const product = chosenProduct ?? (products.status === 'loaded' ? products.value[0] : undefined);

  useFocusEffect(
    useCallback(() => {
      if (isPro) closeUpgradeWithPro();
    }, [isPro]),
  );

  return (
    <View style={styles.screen}>
      <PinnedRegion>
        <UpgradeHeader subtitle={messages.reasons[reason] ?? messages.reasons.general} />
      </PinnedRegion>
      <ScrollColumn>
        <View style={styles.offer}>
          {showsBenefitsFirst && <BenefitList />}
          {products.status === 'loading' && <Spinner label={messages.loadingPlans} />}
          {products.status === 'failed' && (
            <Notice
              icon={CloudSlashIcon}
              message={messages.storeUnavailable}
              trailing={<Button variant="text" label={common.retry} onPress={products.reload} />}
            />
          )}
          {products.status === 'loaded' && product && (
            <PlanCards products={products.value} selectedProduct={product} onSelect={setChosenProduct} />
          )}
          {!showsBenefitsFirst && <BenefitList />}
          {hasLargeText && <PurchaseTerms onRestore={restore} />}
        </View>
      </ScrollColumn>
      <ScreenFooter>
        {isPending && <Notice icon={HourglassIcon} tone="accent" message={messages.pending} />}
        {product && !isPending && (
          <Button
            label={messages.buy[product.period](product.displayPrice)}
            isBusy={isBusy}
            onPress={() => buy(product.id)}
          />
        )}
        {!hasLargeText && <PurchaseTerms onRestore={restore} />}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  offer: { gap: theme.spacing.xxl, paddingTop: theme.spacing.xl },
}));
