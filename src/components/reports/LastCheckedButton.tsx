import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RefreshCw } from '@/components/ui/icons';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { StatusRefresh } from '@/hooks/useStatusRefresh';
import { formatDate, formatTime } from '@/i18n/format-date';

interface LastCheckedButtonProps {
  lastCheckedAt: string | null;
  refresh: StatusRefresh;
}

/** Also the way to refresh for people who cannot use the pull gesture. */
export function LastCheckedButton({ lastCheckedAt, refresh }: LastCheckedButtonProps): ReactNode {
  const { t } = useTranslation();

  function getLabel(): string {
    if (refresh.isRefreshing) return t('reports.checking');
    if (!lastCheckedAt) return t('reports.check');
    if (isToday(lastCheckedAt)) return t('reports.checkedAt', { time: formatTime(lastCheckedAt) });
    return t('reports.checkedOn', { date: formatDate(lastCheckedAt) });
  }

  return (
    <Pressable
      role="button"
      aria-label={getLabel()}
      aria-busy={refresh.isRefreshing}
      accessibilityHint={t('reports.check')}
      disabled={refresh.isRefreshing}
      className="-my-3.5 max-w-full flex-row items-center gap-1.5 self-start py-[15px] active:opacity-60"
      onPress={refresh.refreshStatuses}
    >
      <Text variant="caption" color="textSecondary" className="shrink">
        {getLabel()}
      </Text>
      {refresh.isRefreshing ? (
        <Spinner size={13} />
      ) : (
        <Icon glyph={RefreshCw} color="link" size={13} />
      )}
    </Pressable>
  );
}
