import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { PermissionStatus } from '@/adapters/types';
import { CameraDenied } from '@/components/camera/CameraDenied';
import { CameraMessage } from '@/components/camera/CameraMessage';
import { Camera, TriangleAlert } from '@/components/ui/icons';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ViewfinderController } from '@/hooks/useViewfinder';

interface CameraPreviewProps {
  permission: PermissionStatus | undefined;
  controller: ViewfinderController;
  hint: string | null;
}

export function CameraPreview({ permission, controller, hint }: CameraPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { camera } = getAdapters();
  useAnnouncement(hint);

  if (permission === 'granted' && controller.status !== 'error') {
    return (
      <>
        <camera.Viewfinder {...controller.viewfinderProps} />
        {controller.status === 'capturing' && <View className="absolute inset-0 bg-backdrop" />}
        {hint && (
          <View pointerEvents="none" className="absolute inset-x-4 bottom-4 items-center">
            <OverlayLabel label={hint} />
          </View>
        )}
      </>
    );
  }
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      {permission === 'denied' && <CameraDenied />}
      {permission === 'undetermined' && (
        <CameraMessage
          icon={Camera}
          title={t('camera.requestTitle')}
          message={t('camera.requestMessage')}
        />
      )}
      {permission === 'granted' && (
        <CameraMessage
          icon={TriangleAlert}
          title={t('camera.errorTitle')}
          message={t('camera.errorMessage')}
          action={{ label: t('common.tryAgain'), onPress: controller.restartCamera }}
        />
      )}
    </ScrollView>
  );
}
