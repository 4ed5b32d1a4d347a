import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraPreview } from '@/components/camera/CameraPreview';
import { CameraTopBar } from '@/components/camera/CameraTopBar';
import { CaptureModePicker, type CaptureMode } from '@/components/camera/CaptureModePicker';
import { ShutterBar } from '@/components/camera/ShutterBar';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { useLibraryDrafts } from '@/hooks/useLibraryDrafts';
import { useLocationWatch } from '@/hooks/useLocationWatch';
import { useRequestedPermission } from '@/hooks/usePermission';
import { useReport } from '@/hooks/useReport';
import { useViewfinder } from '@/hooks/useViewfinder';
import type { ScreenProps } from '@/navigation/types';
import { createCameraDraft } from '@/services/drafts/create-draft';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<CaptureMode>('one');
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const previousReport = useReport(route.params?.previousReportId).report?.stored ?? undefined;
  const permission = useRequestedPermission('camera', true);
  // The location prompt waits for the camera's, because Android shows only one at a time.
  const needsLocation = permission === 'granted' && !previousReport;
  const location = useLocationWatch(needsLocation);
  const viewfinder = useViewfinder();

  function addDrafts(newDraftIds: string[]): void {
    const allDraftIds = [...draftIds, ...newDraftIds];
    setDraftIds(allDraftIds);
    if (mode === 'one' && navigation.isFocused())
      navigation.replace('Review', { draftIds: allDraftIds });
  }

  async function captureDraft(): Promise<void> {
    const photoUri = await viewfinder.capturePhoto();
    if (photoUri) addDrafts([createCameraDraft(photoUri, location.fix, previousReport)]);
  }

  const chooseFromLibrary = useLibraryDrafts(addDrafts, previousReport);
  const severalHint =
    draftIds.length > 0
      ? t('camera.draftsSaved', { count: draftIds.length })
      : t('camera.severalHint');

  return (
    <DarkScreen>
      <CameraTopBar
        locationStatus={needsLocation ? location.status : null}
        isFlashOn={viewfinder.viewfinderProps.isFlashOn}
        onToggleFlash={viewfinder.toggleFlash}
        onClose={() => navigation.goBack()}
      />
      <View className="flex-1 overflow-hidden rounded-hero bg-surface">
        <CameraPreview
          permission={permission}
          controller={viewfinder}
          hint={mode === 'several' ? severalHint : null}
        />
      </View>
      {!previousReport && <CaptureModePicker value={mode} onChange={setMode} />}
      <ShutterBar
        status={viewfinder.status}
        draftCount={draftIds.length}
        onOpenLibrary={chooseFromLibrary}
        onCapture={() => void captureDraft()}
        onReview={() => navigation.replace('Review', { draftIds })}
      />
    </DarkScreen>
  );
}
