import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { X } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3 py-3 pl-6 pr-3">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      <IconButton label={t('common.close')} icon={X} variant="raised" onPress={onClose} />
    </View>
  );
}
