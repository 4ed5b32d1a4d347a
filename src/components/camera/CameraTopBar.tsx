import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Locate, LocateFixed, LocateOff, X, Zap, ZapOff } from '@/components/ui/icons';
import type { LocationWatchStatus } from '@/hooks/useLocationWatch';

const LOCATION_BADGES: Record<LocationWatchStatus, BadgeStyle> = {
  searching: { icon: Locate, tone: 'neutral' },
  found: { icon: LocateFixed, tone: 'success' },
  off: { icon: LocateOff, tone: 'warning' },
};

interface CameraTopBarProps {
  /** Null while the device's location is not in use. */
  locationStatus: LocationWatchStatus | null;
  isFlashOn: boolean;
  onToggleFlash: () => void;
  onClose: () => void;
}

export function CameraTopBar({
  locationStatus,
  isFlashOn,
  onToggleFlash,
  onClose,
}: CameraTopBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center justify-between gap-2 px-4 py-3">
      <IconButton label={t('common.close')} icon={X} variant="raised" onPress={onClose} />
      {locationStatus && (
        <Badge
          label={t(`camera.location.${locationStatus}`)}
          {...LOCATION_BADGES[locationStatus]}
        />
      )}
      <IconButton
        label={t('camera.flash')}
        icon={isFlashOn ? Zap : ZapOff}
        variant="raised"
        isChecked={isFlashOn}
        onPress={onToggleFlash}
      />
    </View>
  );
}
