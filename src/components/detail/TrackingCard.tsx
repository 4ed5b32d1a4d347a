import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Copy, ExternalLink } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import type { Report } from '@/domain/api-types';
import { getOfficialTicketUrl } from '@/domain/links';
import { copyText, openBrowser } from '@/services/external-apps';

export function TrackingCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { cityRequestId, cityToken } = report;

  if (!cityRequestId) {
    return (
      <Card>
        <View className="gap-1 px-4 py-3">
          <Text variant="label" color="textSecondary">
            {t('detail.token')}
          </Text>
          <Text selectable variant="caption" weight="semibold">
            {cityToken}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" className="px-4 py-3">
          {t('detail.tokenHint')}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2 py-2.5 pl-4 pr-2.5">
        <View accessible className="shrink">
          <Text variant="label" color="textSecondary">
            {t('detail.trackingNumber')}
          </Text>
          <Text selectable variant="subtitle" weight="semibold" maxFontSizeMultiplier={1.3}>
            {cityRequestId}
          </Text>
        </View>
        <IconButton
          label={t('detail.copy')}
          icon={Copy}
          variant="raised"
          onPress={() => copyText(cityRequestId, t('detail.copied'))}
        />
      </View>
      <Pressable
        role="link"
        className="min-h-[50px] flex-row items-center gap-3 py-2 pl-4 pr-6 active:opacity-60"
        onPress={() => openBrowser(getOfficialTicketUrl(cityRequestId))}
      >
        <Text weight="semibold" color="link" className="flex-1">
          {t('detail.openOfficialSite')}
        </Text>
        <Icon glyph={ExternalLink} color="link" />
      </Pressable>
    </Card>
  );
}
