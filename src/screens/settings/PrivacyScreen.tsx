import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Globe, Landmark, MapIcon, Shield, Sparkles } from '@/components/ui/icons';
import { InfoRow } from '@/components/ui/InfoRow';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';

const TOPICS = [
  { name: 'public', icon: Globe },
  { name: 'city', icon: Landmark },
  { name: 'ai', icon: Sparkles },
  { name: 'fogline', icon: Shield },
  { name: 'google', icon: MapIcon },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <StackPage>
      <Text role="heading" variant="title">
        {t('privacy.title')}
      </Text>
      <Card>
        {TOPICS.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`privacy.${name}.title`)}
            message={t(`privacy.${name}.message`)}
          />
        ))}
      </Card>
    </StackPage>
  );
}
