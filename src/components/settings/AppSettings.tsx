import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Card } from '@/components/ui/Card';
import { Languages, Shield, SunMoon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { usePreference } from '@/hooks/usePreferences';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [language, setLanguage] = usePreference('language');
  const [appearance, setAppearance] = usePreference('appearance');

  return (
    <Section title={t('settings.appSection')}>
      <Card>
        <ChoiceRow
          label={t('settings.language')}
          icon={Languages}
          options={[
            { value: 'system', label: t('settings.system') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language}
          onChange={setLanguage}
        />
        <ChoiceRow
          label={t('settings.appearance')}
          icon={SunMoon}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={setAppearance}
        />
        <SettingsRow
          label={t('privacy.title')}
          icon={Shield}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </Section>
  );
}
