import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LocationFix } from '@/domain/location';
import { i18n } from '@/i18n';
import { requestDeviceFix } from '@/services/device-location';
import { showToast } from '@/services/toast';

export function useDevicePosition(): UseMutationResult<LocationFix | null, Error, void> {
  return useMutation({
    mutationFn: requestDeviceFix,
    onSettled: (fix) => {
      if (!fix) showToast('error', i18n.t('location.deviceUnavailable'));
    },
  });
}
