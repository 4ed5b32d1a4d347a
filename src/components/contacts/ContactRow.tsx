import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ContactAvatar } from '@/components/contacts/ContactAvatar';
import { Icon } from '@/components/ui/Icon';
import type { IconAction } from '@/components/ui/IconButton';
import { Mail, Phone } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import type { Contact } from '@/domain/api-types';
import { getMailUrl } from '@/domain/links';
import { formatContactRole } from '@/i18n/format-contact';
import { openDialer, openMailApp } from '@/services/external-apps';

function ContactLink({ text, label, icon, onPress }: IconAction & { text: string }): ReactNode {
  return (
    <Pressable
      role="link"
      aria-label={label}
      hitSlop={6}
      className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-input bg-surfaceRaised px-3 py-1 active:opacity-60"
      onPress={onPress}
    >
      <Icon glyph={icon} color="link" size={15} />
      <Text variant="caption" weight="medium" className="shrink">
        {text}
      </Text>
    </Pressable>
  );
}

export function ContactRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { name, phone, email } = contact;

  return (
    <View className="gap-2.5 p-3.5">
      <View accessible className="flex-row items-center gap-3">
        <ContactAvatar contact={contact} />
        <View className="flex-1">
          <Text variant="callout">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatContactRole(contact)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {phone && (
          <ContactLink
            text={phone}
            label={t('contacts.call', { name, phone })}
            icon={Phone}
            onPress={() => openDialer(phone)}
          />
        )}
        {email && (
          <ContactLink
            text={email}
            label={t('contacts.email', { name, email })}
            icon={Mail}
            onPress={() => openMailApp(getMailUrl(email))}
          />
        )}
      </View>
    </View>
  );
}
