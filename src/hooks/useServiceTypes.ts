import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ServiceType } from '@/domain/api-types';
import type { ReportView } from '@/domain/report-view';
import { translateCityTerm } from '@/i18n/city-terms';
import { serviceTypesQuery } from '@/services/queries/public-queries';

export function useServiceTypes(): UseQueryResult<ServiceType[]> {
  return useQuery(serviceTypesQuery);
}

export function useServiceType(code: string | null): ServiceType | undefined {
  return useServiceTypes().data?.find((service) => service.code === code);
}

/** The report's category in the user's language. */
export function useReportTitle(report: ReportView): string {
  const { t } = useTranslation();
  const service = useServiceType(report.serviceCode);
  const serviceName = report.stored?.serviceName ?? service?.name;
  return serviceName ? translateCityTerm(serviceName) : t('reports.untitled');
}
