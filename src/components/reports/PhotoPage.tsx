import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReportPhoto } from '@/components/reports/ReportPhoto';
import { Column } from '@/components/ui/Column';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconButton, type IconAction } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StorageNotice } from '@/components/ui/StorageNotice';
import type { PhotoReference } from '@/domain/report-view';
import { usePalette } from '@/theme/color-scheme-context';

/** The compact layout fits a whole draft above its Submit button. */
const LAYOUTS = {
  compact: { photoHeightRatio: 0.19, gapClass: 'gap-3' },
  regular: { photoHeightRatio: 0.25, gapClass: 'gap-4' },
};
const MIN_PHOTO_HEIGHT = 140;
const TOOLBAR_HEIGHT = 68;

interface PhotoPageProps extends Pick<ScrollViewProps, 'refreshControl' | 'scrollEnabled'> {
  layout: keyof typeof LAYOUTS;
  reportId: string;
  photo: PhotoReference;
  photoLabel?: ReactNode;
  leadingAction: IconAction;
  toolbarLabel?: ReactNode;
  trailingAction?: IconAction;
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of Review and Report Detail: the photo under a toolbar, content, and a footer. */
export function PhotoPage({
  layout,
  reportId,
  photo,
  photoLabel,
  leadingAction,
  toolbarLabel,
  trailingAction,
  footer,
  children,
  ...scrollProps
}: PhotoPageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { photoHeightRatio, gapClass } = LAYOUTS[layout];
  const photoHeight = Math.max(useWindowDimensions().height * photoHeightRatio, MIN_PHOTO_HEIGHT);
  const [isToolbarOverPhoto, setIsToolbarOverPhoto] = useState(true);
  const buttonVariant = isToolbarOverPhoto ? 'overlay' : 'surface';

  return (
    <Screen isFullBleed statusBarBackground={isToolbarOverPhoto ? 'dark' : undefined}>
      <View
        pointerEvents={isToolbarOverPhoto ? 'box-none' : 'auto'}
        className={clsx(
          'absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-2 px-4',
          !isToolbarOverPhoto && 'border-b border-border bg-background',
        )}
        style={{ paddingTop: insets.top, height: insets.top + TOOLBAR_HEIGHT }}
      >
        <IconButton {...leadingAction} variant={buttonVariant} />
        {toolbarLabel}
        {trailingAction && <IconButton {...trailingAction} variant={buttonVariant} />}
      </View>
      <FormScrollView
        {...scrollProps}
        onScroll={({ nativeEvent }) =>
          setIsToolbarOverPhoto(nativeEvent.contentOffset.y < photoHeight - TOOLBAR_HEIGHT)
        }
      >
        <View
          className="overflow-hidden rounded-b-hero bg-surfaceRaised"
          style={{ height: insets.top + photoHeight }}
        >
          <Pressable
            role="button"
            aria-label={t('detail.viewPhoto')}
            className="flex-1 active:opacity-90"
            onPress={() => navigation.navigate('Photo', { reportId })}
          >
            <ReportPhoto reportId={reportId} photo={photo} size="full" />
            <LinearGradient
              colors={[palette.backdrop, 'transparent']}
              style={{ height: insets.top * 1.6 }}
            />
          </Pressable>
          <View pointerEvents="none" className="absolute bottom-3.5 left-4">
            {photoLabel}
          </View>
        </View>
        <Column
          className={clsx('pt-3.5', gapClass)}
          style={{ paddingBottom: (footer ? 0 : insets.bottom) + 20 }}
        >
          <StorageNotice />
          {children}
        </Column>
      </FormScrollView>
      {footer}
    </Screen>
  );
}
