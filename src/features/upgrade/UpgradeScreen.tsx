import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/design/Button';
import { Notice } from '@/design/Notice';
import { ScreenFooter, ScrollColumn } from '@/design/Screen';
import { Spinner } from '@/design/Spinner';
import { Text } from '@/design/Text';
import { TextLink } from '@/design/TextLink';
import { useLoadedValue } from '@/design/useLoadedValue';
import { openLegalDocument } from '@/features/legal/LegalScreen';
import { useMessages } from '@/i18n';
import type { Billing, Product } from '@/services/billing';
import { useServices } from '@/services/services';
import { BenefitList } from './BenefitList';
import { closeUpgradeWithPro, type UpgradeReason } from './openUpgrade';
import { PlanCards } from './PlanCards';
import { UpgradeHeader } from './UpgradeHeader';
import { usePlan } from './usePlan';
import { usePurchases } from './usePurchases';

/** Returns the plans with the yearly one first. */
async function loadProducts(billing: Billing): Promise<Product[]> {
  const products = await billing.getProducts();
  if (products.length === 0) throw new Error('The store returned no products');
  return [...products].sort((left, right) => right.price - left.price);
}

export function UpgradeScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason: UpgradeReason }>();
  const { upgrade: messages, common, legal } = useMessages();
  const { billing } = useServices();
  const { isPro } = usePlan();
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
      <UpgradeHeader subtitle={messages.reasons[reason] ?? messages.reasons.general} />
      <ScrollColumn>
        <View style={styles.offer}>
          <BenefitList />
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
        <Text variant="meta" color="onSurfaceMuted" isCentered>
          {messages.renewal}
        </Text>
        <View style={styles.links}>
          <TextLink label={messages.restore} onPress={restore} />
          <TextLink
            label={legal.terms.title}
            color="onSurfaceMuted"
            onPress={() => openLegalDocument('terms')}
          />
          <TextLink
            label={legal.privacy.title}
            color="onSurfaceMuted"
            onPress={() => openLegalDocument('privacy')}
          />
        </View>
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  offer: { gap: theme.spacing.xxl, paddingTop: theme.spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.spacing.lg,
    marginVertical: -theme.spacing.sm,
  },
}));
