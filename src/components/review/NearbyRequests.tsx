import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { CircleDot, ExternalLink } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { NearbyRequest } from '@/domain/api-types';
import { getOfficialTicketUrl } from '@/domain/links';
import { convertMetersToFeet } from '@/domain/location';
import { joinDetails } from '@/domain/text';
import type { UnsentReport } from '@/domain/unsent-report';
import { useNearbyRequests } from '@/hooks/useNearbyRequests';
import { openBrowser } from '@/services/external-apps';

function NearbyRequestRow({ request }: { request: NearbyRequest }): ReactNode {
  const { t } = useTranslation();
  const ageDays = differenceInCalendarDays(new Date(), request.requestedAt);
  const distance = t('nearby.distance', { feet: convertMetersToFeet(request.distanceMeters) });

  return (
    <Pressable
      role="link"
      accessibilityHint={t('detail.openOfficialSite')}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      onPress={() => openBrowser(getOfficialTicketUrl(request.cityRequestId))}
    >
      <Icon glyph={CircleDot} color="info" />
      <View className="flex-1">
        <Text weight="semibold">
          {ageDays > 0 ? t('nearby.age', { count: ageDays }) : t('nearby.today')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([distance, request.address])}
        </Text>
      </View>
      <Icon glyph={ExternalLink} color="link" size={18} />
    </Pressable>
  );
}

export function NearbyRequests({ draft }: { draft: UnsentReport }): ReactNode {
  const { t } = useTranslation();
  const requests = useNearbyRequests(draft);

  if (requests.length === 0) return null;
  return (
    <FadeIn>
      <Section title={t('nearby.title')}>
        <Card>
          {requests.map((request) => (
            <NearbyRequestRow key={request.cityRequestId} request={request} />
          ))}
          <Text variant="caption" color="textSecondary" className="px-4 py-2.5">
            {t('nearby.message')}
          </Text>
        </Card>
      </Section>
    </FadeIn>
  );
}
