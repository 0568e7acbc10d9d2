import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { ScrollingEmptyState } from '@/design/EmptyState';
import { NavigationBar } from '@/design/NavigationBar';
import { Screen } from '@/design/Screen';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';

const ICONS = { camera: CameraSlashIcon, photoLibrary: ImagesIcon };

interface PermissionDeniedScreenProps {
  kind: keyof typeof ICONS;
  /** Called when the user returns from the system settings with the permission granted. */
  onGranted: () => void;
}

export function PermissionDeniedScreen({ kind, onGranted }: PermissionDeniedScreenProps): ReactElement {
  const messages = useMessages().permissions;
  const { permissions } = useServices();

  const checkAgain = useEffectEvent(async () => {
    if (await permissions.isGranted(kind)) onGranted();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkAgain();
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <NavigationBar />
      <ScrollingEmptyState
        icon={ICONS[kind]}
        title={messages[kind].title}
        message={messages[kind].message}
        action={{ label: messages.openSettings, onPress: permissions.openSettings }}
        bottomPadding={96}
      />
    </Screen>
  );
}
