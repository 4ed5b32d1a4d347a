import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ChevronLeft } from '@/components/ui/icons';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton label={t('common.back')} icon={ChevronLeft} onPress={() => navigation.goBack()} />
  );
}
