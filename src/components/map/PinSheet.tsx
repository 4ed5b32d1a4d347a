import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinSummary } from '@/components/map/PinSummary';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { isInsideCity } from '@/domain/city-boundary';
import type { Position } from '@/domain/location';
import { RADII } from '@/theme/tokens';

/** The sheet's rounded corners overlap the map by this height. */
export const PIN_SHEET_OVERLAP = RADII.hero;

interface PinSheetProps {
  position: Position | null;
  onConfirm: (position: Position) => void;
}

export function PinSheet({ position, onConfirm }: PinSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="rounded-t-hero bg-surface pt-6"
      style={{ marginTop: -PIN_SHEET_OVERLAP, paddingBottom: Math.max(insets.bottom, 16) }}
    >
      <Column className="gap-1">
        {position ? (
          <PinSummary position={position} />
        ) : (
          <>
            <Text role="heading" variant="heading">
              {t('location.placePin')}
            </Text>
            <Text color="textSecondary">{t('location.placeHint')}</Text>
          </>
        )}
        <Button
          label={t('location.useLocation')}
          isDisabled={!position || !isInsideCity(position)}
          className="mt-3"
          onPress={() => position && onConfirm(position)}
        />
      </Column>
    </View>
  );
}
