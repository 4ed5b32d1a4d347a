import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddressResults } from '@/components/map/AddressResults';
import { PinMap } from '@/components/map/PinMap';
import { PIN_SHEET_OVERLAP, PinSheet } from '@/components/map/PinSheet';
import { BackButton } from '@/components/ui/BackButton';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { LocateFixed } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import type { Position } from '@/domain/location';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useUnsentReport } from '@/hooks/useUnsentReports';
import type { ScreenProps } from '@/navigation/types';
import { placeDraftPin } from '@/services/drafts/locate-draft';

export function AdjustLocationScreen({
  navigation,
  route,
}: ScreenProps<'AdjustLocation'>): ReactNode {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const draft = useUnsentReport(draftId);
  const devicePosition = useDevicePosition();
  const [movedPosition, setMovedPosition] = useState<Position | null>(null);
  const [query, setQuery] = useState('');
  const position = movedPosition ?? draft?.location ?? null;

  function movePin(nextPosition: Position): void {
    // Detaches a pending request, so that a late fix does not replace this position.
    devicePosition.reset();
    setMovedPosition(nextPosition);
    setQuery('');
    Keyboard.dismiss();
  }

  function confirmPosition(confirmedPosition: Position): void {
    placeDraftPin(draftId, confirmedPosition);
    navigation.goBack();
  }

  return (
    <Screen isFullBleed>
      <View pointerEvents="box-none" className="absolute inset-0 z-10">
        {' '}
        <Column
          pointerEvents="box-none"
          className="shrink gap-2 pb-4"
          style={{ paddingTop: insets.top + 12 }}
        >
          <View className="flex-row items-center gap-2.5">
            <BackButton />
            <View className="flex-1">
              <SearchField
                label={t('location.searchLabel')}
                query={query}
                onChangeQuery={setQuery}
              />
            </View>
          </View>
          {query.trim() !== '' && <AddressResults query={query} onSelect={movePin} />}
        </Column>
      </View>
      <View className="flex-1">
        <PinMap position={position} bottomInset={PIN_SHEET_OVERLAP} onMove={movePin} />
        <View className="absolute bottom-12 right-5">
          <IconButton
            label={t('location.useDevice')}
            icon={LocateFixed}
            variant="accent"
            isLoading={devicePosition.isPending}
            onPress={() =>
              devicePosition.mutate(undefined, { onSuccess: (fix) => fix && movePin(fix) })
            }
          />
        </View>
      </View>
      <PinSheet position={position} onConfirm={confirmPosition} />
    </Screen>
  );
}
