import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmailForm } from '@/components/auth/EmailForm';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Clock } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useExpiredEmail, useIsGuest } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';
import { continueAsGuest } from '@/services/session';

/** The first screen, and also the one that a guest opens to sign in. */
export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isGuest = useIsGuest();
  const expiredEmail = useExpiredEmail();

  return (
    <Screen isFullBleed>
      <FormScrollView bounces={false}>
        <WelcomeHero />
        <Column className="gap-3 bg-background" style={{ paddingBottom: insets.bottom + 20 }}>
          <Text role="heading" variant="display">
            {t(isGuest ? 'welcome.guestTitle' : 'welcome.title')}
          </Text>
          <Text color="textSecondary" className="mb-2">
            {t(isGuest ? 'welcome.guestMessage' : 'welcome.message')}
          </Text>
          {expiredEmail && (
            <Notice tone="warning" icon={Clock} message={t('errors.unauthorized')} />
          )}
          <EmailForm
            defaultEmail={expiredEmail ?? ''}
            onCodeSent={(email) => navigation.navigate('Code', { email })}
          />
          {isGuest ? (
            <Button
              label={t('welcome.notNow')}
              variant="plain"
              onPress={() => navigation.goBack()}
            />
          ) : (
            <Button
              label={t('welcome.continueAsGuest')}
              variant="plain"
              onPress={continueAsGuest}
            />
          )}
          <Text variant="caption" color="textSecondary" className="text-center">
            {t('common.disclaimer')}
          </Text>
        </Column>
      </FormScrollView>
    </Screen>
  );
}
