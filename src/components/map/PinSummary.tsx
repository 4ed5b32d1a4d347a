import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { isInsideCity } from '@/domain/city-boundary';
import type { Position } from '@/domain/location';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAddress } from '@/hooks/useGeocoding';
import { formatAddress } from '@/i18n/format-address';

export function PinSummary({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const address = useAddress(position);
  useAnnouncement(address && formatAddress(address));

  return (
    <>
      <Text role="heading" variant="heading">
        {formatAddress(address)}
      </Text>
      {isInsideCity(position) ? (
        <Text color="textSecondary">{t('location.moveHint')}</Text>
      ) : (
        <FieldError message={t('errors.outside_city')} />
      )}
    </>
  );
}
