import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { Button } from '@/design/Button';
import { ButtonRow } from '@/design/ButtonRow';
import type { IconGlyph } from '@/design/Icon';
import { IconTile } from '@/design/IconTile';
import { goBack } from '@/design/navigation';
import { Text } from '@/design/Text';
import type { ExtractionErrorCode } from '@/domain/extractionError';
import { useMessages } from '@/i18n';
import { StatusCard } from './StatusCard';

const ERROR_ICONS: Partial<Record<ExtractionErrorCode, IconGlyph>> = {
  OFFLINE: WifiSlashIcon,
  PASSWORD_PROTECTED: LockKeyIcon,
  DRM_PROTECTED: LockKeyIcon,
};

interface FailureStateProps {
  sourceName: string;
  errorCode: ExtractionErrorCode;
  onRetry: () => void;
}

export function FailureState({ sourceName, errorCode, onRetry }: FailureStateProps): ReactElement {
  const messages = useMessages();
  const { title, hint } = messages.errors[errorCode];
  return (
    <StatusCard
      picture={<IconTile glyph={ERROR_ICONS[errorCode] ?? WarningCircleIcon} size="large" tone="error" />}
      title={title}
      sourceName={sourceName}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={messages.common.back} onPress={goBack} />
          <Button label={messages.common.retry} onPress={onRetry} />
        </ButtonRow>
      }
    >
      <Text role="alert" isCentered>
        {hint}
      </Text>
    </StatusCard>
  );
}
