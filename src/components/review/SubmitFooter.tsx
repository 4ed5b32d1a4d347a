import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Footer } from '@/components/ui/Footer';
import { Text } from '@/components/ui/Text';
import { findMissingAttribute, validateDraft } from '@/domain/draft-validation';
import type { UnsentReport } from '@/domain/unsent-report';
import { useServiceType } from '@/hooks/useServiceTypes';
import { translateCityTerm } from '@/i18n/city-terms';

interface SubmitFooterProps {
  draft: UnsentReport;
  isLocked: boolean;
  onSubmit: () => void;
}

export function SubmitFooter({ draft, isLocked, onSubmit }: SubmitFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const service = useServiceType(draft.serviceCode);
  const error = validateDraft(draft, service);
  const missingAttribute = service && findMissingAttribute(service, draft.attributes);
  const attribute = missingAttribute && translateCityTerm(missingAttribute.description);

  return (
    <Footer>
      <View className="items-center">
        {error === 'outside_city' ? (
          <FieldError message={t('errors.outside_city')} />
        ) : (
          <Text variant="caption" color="textSecondary" className="text-center">
            {error ? t(`review.errors.${error}`, { attribute }) : t('review.publicNotice')}
          </Text>
        )}
      </View>
      {draft.userId ? (
        <Button
          label={t('review.submit')}
          isDisabled={error !== null || isLocked}
          isLoading={draft.status === 'submitting'}
          onPress={onSubmit}
        />
      ) : (
        <Button label={t('review.signInToSubmit')} onPress={() => navigation.navigate('Welcome')} />
      )}
    </Footer>
  );
}
