import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttributeField } from '@/components/review/AttributeField';
import { CategoryIcon } from '@/components/review/CategoryIcon';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Sparkles } from '@/components/ui/icons';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Section } from '@/components/ui/Section';
import { Select } from '@/components/ui/Select';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ConfidenceLevel } from '@/domain/draft-analysis';
import type { UnsentReport } from '@/domain/unsent-report';
import { useServiceType, useServiceTypes } from '@/hooks/useServiceTypes';
import { translateCityTerm } from '@/i18n/city-terms';
import { setDraftAttribute, setDraftCategory } from '@/services/drafts/edit-draft';
import type { Tone } from '@/theme/tokens';

const CONFIDENCE_TONES: Record<ConfidenceLevel, Tone> = {
  high: 'success',
  medium: 'info',
  low: 'warning',
};

interface CategorySectionProps extends Pick<UnsentReport, 'serviceCode' | 'attributes'> {
  draftId: string;
  confidence: ConfidenceLevel | null;
  isAnalyzing: boolean;
}

export const CategorySection = memo(function CategorySection({
  draftId,
  serviceCode,
  attributes,
  confidence,
  isAnalyzing,
}: CategorySectionProps): ReactNode {
  const { t } = useTranslation();
  const { data: services = [], isFetching, refetch } = useServiceTypes();
  const selectedService = useServiceType(serviceCode);

  if (services.length === 0 && !isFetching) {
    return (
      <Section title={t('review.category')}>
        <RetryNotice message={t('review.categoriesUnavailable')} onRetry={() => void refetch()} />
      </Section>
    );
  }

  const confidenceBadge = confidence && (
    <Badge
      label={t(`review.confidence.${confidence}`)}
      icon={Sparkles}
      tone={CONFIDENCE_TONES[confidence]}
    />
  );

  return (
    <Section title={t('review.category')} accessory={confidenceBadge}>
      <Card>
        <View>
          <Select
            label={t('review.category')}
            placeholder={t('review.chooseCategory')}
            weight="semibold"
            leading={<CategoryIcon serviceName={selectedService?.name} />}
            options={services.map(({ code, name, keywords }) => ({
              value: code,
              label: translateCityTerm(name),
              keywords: [name, ...keywords],
              icon: <CategoryIcon serviceName={name} />,
            }))}
            value={serviceCode}
            onChange={(code) => setDraftCategory(draftId, code)}
          />
          {isAnalyzing && !selectedService && (
            <View
              pointerEvents="none"
              className="absolute inset-y-0 left-4 right-10 flex-row items-center gap-3 bg-surface"
            >
              <Skeleton className="h-[22px] w-[22px] rounded-full" />
              <Skeleton className="h-3 w-36 rounded-full" />
            </View>
          )}
        </View>
        {selectedService?.attributes.map((attribute) => (
          <FadeIn key={attribute.code}>
            <AttributeField
              attribute={attribute}
              value={attributes[attribute.code]}
              onChange={(value) => setDraftAttribute(draftId, attribute.code, value)}
            />
          </FadeIn>
        ))}
      </Card>
    </Section>
  );
});
