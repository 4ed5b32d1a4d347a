import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraMessage } from '@/components/camera/CameraMessage';
import { CameraOff } from '@/components/ui/icons';
import { openSystemSettings } from '@/services/external-apps';

export function CameraDenied(): ReactNode {
  const { t } = useTranslation();

  return (
    <CameraMessage
      icon={CameraOff}
      title={t('camera.deniedTitle')}
      message={t('camera.deniedMessage')}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  );
}
