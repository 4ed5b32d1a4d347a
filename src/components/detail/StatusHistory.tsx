import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStatusColor } from '@/components/reports/status-styles';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Report, StatusEvent } from '@/domain/api-types';
import { getCityDisplayStatus, type DisplayStatus } from '@/domain/report-progress';
import { formatDateTime } from '@/i18n/format-date';
import { usePalette } from '@/theme/color-scheme-context';

interface HistoryEntryProps {
  status: DisplayStatus;
  at: string;
  notes: string[];
  isOldest?: boolean;
}

function HistoryEntry({ status, at, notes, isOldest = false }: HistoryEntryProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const dotColor = palette[isOldest ? 'textSecondary' : getStatusColor(status)];

  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center gap-1 pt-[5px]">
        <View className="h-[11px] w-[11px] rounded-full" style={{ backgroundColor: dotColor }} />
        {!isOldest && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 pb-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold" className="shrink">
            {t(`status.${status}`)}
          </Text>
          <Text variant="caption" color="textSecondary" className="shrink">
            {formatDateTime(at)}
          </Text>
        </View>
        {notes.map((note) => (
          <Text key={note} variant="caption" color="textSecondary">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function StatusHistory({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();

  function getNotes({ cityStatus, closureReason, statusNote }: StatusEvent): string[] {
    const notes: string[] = [];
    if (closureReason && closureReason !== 'other')
      notes.push(t(`detail.closure.${closureReason}`));
    if (statusNote) notes.push(t('detail.citySays', { note: statusNote }));
    else if (cityStatus === 'open') notes.push(t('detail.received'));
    return notes;
  }

  return (
    <Section title={t('detail.history')} variant="heading">
      <View className="-mb-2">
        {[...report.statusEvents].reverse().map((event) => (
          <HistoryEntry
            key={event.id}
            status={getCityDisplayStatus(event)}
            at={event.at}
            notes={getNotes(event)}
          />
        ))}
        <HistoryEntry
          isOldest
          status="submitted"
          at={report.submittedAt ?? report.createdAt}
          notes={[t(report.anonymous ? 'detail.sentAnonymously' : 'detail.sentWithContact')]}
        />
      </View>
    </Section>
  );
}
