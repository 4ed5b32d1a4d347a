import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { usePalette } from '@/theme/color-scheme-context';
import type { ColorName } from '@/theme/tokens';

interface SpinnerProps {
  color?: ColorName;
  size?: number;
}

export function Spinner({ color = 'primary', size = 18 }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return <ActivityIndicator aria-label={t('common.loading')} color={palette[color]} size={size} />;
}
