import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/design/Button';
import { useHasLargeText } from '@/design/fontScale';
import { IconTile } from '@/design/IconTile';
import { ListGroup } from '@/design/ListGroup';
import { ListRow } from '@/design/ListRow';
import { Spinner } from '@/design/Spinner';
import { Text } from '@/design/Text';
import { showToast } from '@/design/toast';
import { FREE_DAILY_LIMIT } from '@/domain/plan';
import { openUpgrade } from '@/features/upgrade/openUpgrade';
import { usePlan, useRemainingCount } from '@/features/upgrade/usePlan';
import { usePurchases } from '@/features/upgrade/usePurchases';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';

export function PlanGroup(): ReactElement {
  const { settings: messages, home, upgrade } = useMessages();
  const { billing } = useServices();
  const { isPro } = usePlan();
  const remainingCount = useRemainingCount();
  const hasLargeText = useHasLargeText();
  const { isBusy, restore } = usePurchases();

  function manageSubscription(): void {
    billing.openSubscriptionManagement().catch(() => showToast('error', upgrade.storeUnavailable));
  }

  return (
    <ListGroup>
      <View style={styles.status}>
        <IconTile glyph={SealCheckIcon} tone={isPro ? 'success' : 'accent'} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{isPro ? messages.proPlan : messages.freePlan}</Text>
          <Text variant="meta" color="onSurfaceMuted">
            {remainingCount === null ? messages.proActive : home.remaining(remainingCount, FREE_DAILY_LIMIT)}
          </Text>
        </View>
        {!isPro && (
          <Button
            isCompact
            containerStyle={hasLargeText && styles.fullWidth}
            label={messages.upgrade}
            onPress={() => openUpgrade('general')}
          />
        )}
      </View>
      {isPro && (
        <ListRow icon={CreditCardIcon} title={messages.manageSubscription} onPress={manageSubscription} />
      )}
      <ListRow
        icon={ArrowsClockwiseIcon}
        title={messages.restore}
        trailing={isBusy ? <Spinner /> : undefined}
        onPress={restore}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create((theme) => ({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: 14,
  },
  fullWidth: { width: '100%' },
  texts: { flex: 1 },
}));
