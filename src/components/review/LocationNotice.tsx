import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Check, LocateOff, MapPin } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { validateLocation } from '@/domain/draft-validation';
import { convertMetersToFeet, isLocationInaccurate } from '@/domain/location';
import type { UnsentReport } from '@/domain/unsent-report';
import { placeDraftPin } from '@/services/drafts/locate-draft';

interface LocationNoticeProps {
  draft: UnsentReport;
  onAdjust: () => void;
}

export function LocationNotice({ draft, onAdjust }: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { id, location, isLocating } = draft;

  if (isLocating) return null;
  if (!location) {
    return (
      <Notice
        tone="warning"
        icon={LocateOff}
        message={t('location.pinPrompt')}
        action={{ label: t('location.placePin'), icon: MapPin, onPress: onAdjust }}
      />
    );
  }
  if (validateLocation(location) === 'pin_unconfirmed') {
    return (
      <Notice
        tone="warning"
        icon={MapPin}
        message={t('location.confirmPrompt')}
        action={{
          label: t('location.confirm'),
          icon: Check,
          onPress: () => placeDraftPin(id, location),
        }}
      />
    );
  }
  if (isLocationInaccurate(location)) {
    const feet = convertMetersToFeet(location.accuracyMeters);
    return <Notice tone="warning" icon={LocateOff} message={t('location.inaccurate', { feet })} />;
  }
  return null;
}
