import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportPhoto } from '@/components/reports/ReportPhoto';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { IconButton } from '@/components/ui/IconButton';
import { X } from '@/components/ui/icons';
import { useReport } from '@/hooks/useReport';
import type { ScreenProps } from '@/navigation/types';

export function PhotoScreen({ navigation, route }: ScreenProps<'Photo'>): ReactNode {
  const { t } = useTranslation();
  const { report } = useReport(route.params.reportId);

  return (
    <DarkScreen>
      <View className="flex-1 px-4 py-3">
        {report && (
          <ReportPhoto reportId={report.id} photo={report.photo} size="full" contentFit="contain" />
        )}
        <IconButton
          label={t('common.close')}
          icon={X}
          variant="raised"
          onPress={() => navigation.goBack()}
        />
      </View>
    </DarkScreen>
  );
}
