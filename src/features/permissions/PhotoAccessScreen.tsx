import type { ReactElement } from 'react';
import { goBack } from '@/design/navigation';
import { PermissionDeniedScreen } from './PermissionDeniedScreen';

export function PhotoAccessScreen(): ReactElement {
  return <PermissionDeniedScreen kind="photoLibrary" onGranted={goBack} />;
}
