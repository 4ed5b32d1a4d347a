import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactRow } from '@/components/contacts/ContactRow';
import { Column } from '@/components/ui/Column';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Text } from '@/components/ui/Text';
import type { Contact } from '@/domain/api-types';
import { usePalette } from '@/theme/color-scheme-context';

const FADE_HEIGHT = 20;

/** Draws each run of contacts of one kind as a titled card. */
export function ContactList({ contacts }: { contacts: Contact[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  function renderContact({ item: contact, index }: ListRenderItemInfo<Contact>): ReactElement {
    const isFirstOfKind = contacts[index - 1]?.kind !== contact.kind;
    const isLastOfKind = contacts[index + 1]?.kind !== contact.kind;
    return (
      <Column>
        {isFirstOfKind && (
          <Text role="heading" variant="label" color="textSecondary" className="pb-3 pt-2">
            {t(`contacts.kinds.${contact.kind}`)}
          </Text>
        )}
        <View
          className={clsx(
            'border-x border-t border-border bg-surface',
            isFirstOfKind && 'rounded-t-card',
            isLastOfKind && 'mb-2 rounded-b-card border-b',
          )}
        >
          <ContactRow contact={contact} />
        </View>
      </Column>
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        contentContainerStyle={{ paddingBottom: FADE_HEIGHT }}
        data={contacts}
        keyExtractor={({ id }) => id}
        renderItem={renderContact}
        ListHeaderComponent={
          <Column className="py-0.5">
            <OfflineNotice message={t('contacts.offline')} />
          </Column>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <LinearGradient
        pointerEvents="none"
        colors={[`${palette.background}00`, palette.background]}
        style={{ height: FADE_HEIGHT, marginTop: -FADE_HEIGHT }}
      />
    </View>
  );
}
