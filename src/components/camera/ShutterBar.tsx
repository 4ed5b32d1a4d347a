import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Images } from '@/components/ui/icons';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { ViewfinderController } from '@/hooks/useViewfinder';

interface ShutterBarProps {
  status: ViewfinderController['status'];
  draftCount: number;
  onOpenLibrary: () => void;
  onCapture: () => void;
  onReview: () => void;
}

export function ShutterBar({
  status,
  draftCount,
  onOpenLibrary,
  onCapture,
  onReview,
}: ShutterBarProps): ReactNode {
  const { t } = useTranslation();
  const isCapturing = status === 'capturing';

  return (
    <View className="flex-row items-center gap-2 px-2 pb-6 pt-3">
      <View className="flex-1 items-center">
        <IconButton
          label={t('common.chooseFromLibrary')}
          icon={Images}
          variant="raised"
          onPress={onOpenLibrary}
        />
      </View>
      <Pressable
        role="button"
        aria-label={t('camera.shutter')}
        aria-busy={isCapturing}
        disabled={status !== 'ready'}
        className="h-[82px] w-[82px] rounded-full border-4 border-white p-[5px] active:opacity-70"
        onPress={onCapture}
      >
        <View
          className={clsx(
            'flex-1 items-center justify-center rounded-full',
            status === 'ready' ? 'bg-primary' : 'bg-surfaceRaised',
          )}
        >
          {isCapturing && <Spinner size={24} />}
        </View>
      </Pressable>
      <View className="flex-1 items-center">
        {draftCount > 0 && (
          <Pressable
            role="button"
            className="min-h-12 max-w-full justify-center rounded-hero bg-white px-3.5 py-1 active:opacity-70"
            onPress={onReview}
          >
            <Text
              variant="footnote"
              weight="bold"
              color="onPrimary"

              className="text-center"
            >
              {t('camera.review', { count: draftCount })}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
