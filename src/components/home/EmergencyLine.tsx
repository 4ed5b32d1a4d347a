import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { EMERGENCY_PHONE } from '@/domain/links';
import { openDialer } from '@/services/external-apps';

export function EmergencyLine(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2">
      <Text variant="caption" color="textSecondary" className="shrink text-center">
        {t('home.emergency')}
      </Text>
      <TextButton
        label={t('common.call911')}
        variant="caption"
        onPress={() => openDialer(EMERGENCY_PHONE)}
      />
    </View>
  );
}
