import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';

export function ReportCardSkeletons({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3 p-2">
            <Skeleton className="h-[76px] w-[76px] rounded-thumbnail" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3.5 w-1/2 rounded-full" />
              <Skeleton className="h-2.5 w-4/5 rounded-full" />
              <Skeleton className="h-6 w-20 rounded-full" />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}
