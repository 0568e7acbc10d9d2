import { router } from 'expo-router';
import type { Messages } from '@/i18n';

export type UpgradeReason = keyof Messages['upgrade']['reasons'];

export function openUpgrade(reason: UpgradeReason): void {
  router.navigate({ pathname: '/upgrade', params: { reason } });
}
