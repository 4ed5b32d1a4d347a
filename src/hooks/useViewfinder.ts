import { useRef, useState } from 'react';

import type { ViewfinderHandle, ViewfinderProps } from '@/adapters/types';
import { i18n } from '@/i18n';
import { recordUnexpectedError } from '@/services/error-reporting';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/services/toast';

export interface ViewfinderController {
  status: 'starting' | 'ready' | 'capturing' | 'error';
  viewfinderProps: ViewfinderProps;
  toggleFlash: () => void;
  restartCamera: () => void;
  /** Resolves to the photo's temporary URI, or to null if the capture failed. */
  capturePhoto: () => Promise<string | null>;
}

export function useViewfinder(): ViewfinderController {
  const ref = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<ViewfinderController['status']>('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);

  function handleError(error: Error): void {
    recordUnexpectedError(error);
    setStatus('error');
  }

  async function capturePhoto(): Promise<string | null> {
    setStatus('capturing');
    playHaptic('shutter');
    try {
      return (await ref.current?.takePhoto()) ?? null;
    } catch (error) {
      recordUnexpectedError(error);
      showToast('error', i18n.t('camera.captureFailed'));
      return null;
    } finally {
      setStatus('ready');
    }
  }

  return {
    status,
    viewfinderProps: { ref, isFlashOn, onReady: () => setStatus('ready'), onError: handleError },
    toggleFlash: () => setIsFlashOn(!isFlashOn),
    restartCamera: () => setStatus('starting'),
    capturePhoto,
  };
}
