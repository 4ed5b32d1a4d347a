import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinMap } from '@/components/map/PinMap';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ReportView } from '@/domain/report-view';
import { getAttributeAnswers } from '@/domain/service-rules';
import { useServiceType } from '@/hooks/useServiceTypes';
import { translateCityTerm } from '@/i18n/city-terms';
import { formatDateTime } from '@/i18n/format-date';

function FieldRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 px-4 py-3.5">
      <Text color="textSecondary" className="shrink">
        {label}
      </Text>
      <Text weight="medium" className="shrink">
        {value}
      </Text>
    </View>
  );
}

export function ReportFields({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const service = useServiceType(report.serviceCode);
  const { attributes, anonymous, capturedAt, createdAt, previousCityRequestId } = report;
  const answers = service ? getAttributeAnswers(service, attributes) : [];

  return (
    <>
      <Section title={t('common.description')}>
        <Text selectable className="-mt-1">
          {report.description}
        </Text>
      </Section>
      <Card>
        <View pointerEvents="none" className="h-32 bg-mapLand">
          <PinMap position={report.position} />
        </View>
      </Card>
      <Card>
        {answers.map(({ code, question, valueNames }) => (
          <FieldRow
            key={code}
            label={translateCityTerm(question)}
            value={valueNames.map(translateCityTerm).join(', ')}
          />
        ))}
        <FieldRow
          label={t('detail.fields.reporter')}
          value={t(anonymous ? 'detail.fields.anonymous' : 'detail.fields.identified')}
        />
        {capturedAt && (
          <FieldRow label={t('detail.fields.captured')} value={formatDateTime(capturedAt)} />
        )}
        <FieldRow label={t('detail.fields.created')} value={formatDateTime(createdAt)} />
        {previousCityRequestId && (
          <FieldRow label={t('detail.fields.previous')} value={previousCityRequestId} />
        )}
      </Card>
    </>
  );
}
