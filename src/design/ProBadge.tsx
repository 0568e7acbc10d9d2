import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { useMessages } from '@/i18n';
import { Chip } from './Chip';

export function ProBadge(): ReactElement {
  return <Chip label={useMessages().common.pro} tone="accent" icon={LockSimpleIcon} />;
}
