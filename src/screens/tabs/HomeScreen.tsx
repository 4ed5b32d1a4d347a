import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignInNotice } from '@/components/auth/SignInNotice';
import { CameraDenied } from '@/components/camera/CameraDenied';
import { DraftsNotice } from '@/components/home/DraftsNotice';
import { EmergencyLine } from '@/components/home/EmergencyLine';
import { RecentReports } from '@/components/home/RecentReports';
import { TakePhotoCard } from '@/components/home/TakePhotoCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Images } from '@/components/ui/icons';
import { Logo } from '@/components/ui/Logo';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { TabHeader } from '@/components/ui/TabHeader';
import { TabPage } from '@/components/ui/TabPage';
import { useIsGuest } from '@/hooks/useCurrentUser';
import { useLibraryDrafts } from '@/hooks/useLibraryDrafts';
import { usePermission } from '@/hooks/usePermission';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useIsGuest();
  const cameraPermission = usePermission('camera');
  const chooseFromLibrary = useLibraryDrafts((draftIds) =>
    navigation.navigate('Review', { draftIds }),
  );

  return (
    <TabPage>
      <TabHeader title={t('home.title')} accessory={<Logo size={34} />} />
      <OfflineNotice />
      <StorageNotice />
      {cameraPermission === 'denied' ? (
        <Card>
          <CameraDenied />
        </Card>
      ) : (
        <TakePhotoCard onPress={() => navigation.navigate('Camera')} />
      )}
      <Button
        label={t('common.chooseFromLibrary')}
        icon={Images}
        variant="secondary"
        onPress={chooseFromLibrary}
      />
      <DraftsNotice />
      {isGuest && <SignInNotice message={t('home.guest')} />}
      <View className="pt-1">
        <RecentReports />
      </View>
      <EmergencyLine />
    </TabPage>
  );
}
