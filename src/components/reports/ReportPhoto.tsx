import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ImageIcon } from '@/components/ui/icons';
import type { PhotoReference, PhotoSize } from '@/domain/report-view';
import { usePhotoSource } from '@/hooks/usePhotoSource';

interface ReportPhotoProps {
  reportId: string;
  photo: PhotoReference;
  size: PhotoSize;
  contentFit?: ImageContentFit;
}

/** Fills its parent. The icon behind it shows while the photo loads or is unavailable. */
export function ReportPhoto({
  reportId,
  photo,
  size,
  contentFit = 'cover',
}: ReportPhotoProps): ReactNode {
  const { t } = useTranslation();
  const source = usePhotoSource(photo, size);

  return (
    <View className="absolute inset-0 items-center justify-center">
      <Icon glyph={ImageIcon} color="textSecondary" size={24} />
      <Image
        accessibilityLabel={t('detail.photo')}
        recyclingKey={reportId}
        source={source}
        // A disk copy of a local file would outlive its discarded draft.
        cachePolicy={source?.headers ? 'disk' : 'memory'}
        contentFit={contentFit}
        transition={150}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
