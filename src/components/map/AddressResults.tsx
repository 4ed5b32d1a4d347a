import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MapPin, SearchX } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { Position } from '@/domain/location';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useAddressSearch } from '@/hooks/useGeocoding';
import { getErrorMessage } from '@/services/error-message';

interface AddressResultsProps {
  query: string;
  onSelect: (position: Position) => void;
}

export function AddressResults({ query, onSelect }: AddressResultsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: matches, error, refetch } = useAddressSearch(query);
  useAnnouncement(matches ? t('location.resultCount', { count: matches.length }) : null);

  if (!isOnline) return <OfflineNotice message={t('location.searchOffline')} />;
  if (error) return <RetryNotice message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  if (matches?.length === 0)
    return <Notice tone="info" icon={SearchX} message={t('location.searchEmpty')} />;
  return (
    <ScrollView
      className="grow-0 rounded-card"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <Card>
        {!matches && (
          <View className="p-4">
            <Spinner />
          </View>
        )}
        {matches?.map((match) => (
          <Pressable
            key={`${match.address} ${match.lat} ${match.lng}`}
            role="button"
            className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:opacity-60"
            onPress={() => onSelect(match)}
          >
            <Icon glyph={MapPin} color="link" />
            <Text weight="medium" className="flex-1">
              {match.address}
            </Text>
          </Pressable>
        ))}
      </Card>
    </ScrollView>
  );
}
