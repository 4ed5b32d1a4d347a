import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Camera, Send, Sparkles } from '@/components/ui/icons';
import { InfoRow } from '@/components/ui/InfoRow';
import { Section } from '@/components/ui/Section';

const STEPS = [
  { name: 'photo', icon: Camera },
  { name: 'draft', icon: Sparkles },
  { name: 'submit', icon: Send },
] as const;

export function HowItWorks(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('home.steps.title')} variant="heading">
      <Card>
        {STEPS.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`home.steps.${name}.title`)}
            message={t(`home.steps.${name}.message`)}
          />
        ))}
      </Card>
    </Section>
  );
}
