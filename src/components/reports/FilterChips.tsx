import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { ReportFilter, ReportSummary } from '@/domain/api-types';
import { REPORT_FILTERS } from '@/domain/report-view';

interface FilterChipsProps {
  value: ReportFilter;
  counts: ReportSummary['counts'];
  onChange: (filter: ReportFilter) => void;
}

export function FilterChips({ value, counts, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('reports.filterLabel')}
      showsHorizontalScrollIndicator={false}
      className="-mx-5 grow-0"
      contentContainerClassName="gap-1.5 px-5"
    >
      {REPORT_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={`${t(`reports.filters.${filter}`)} ${counts[filter]}`}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}
