import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ContactList } from '@/components/contacts/ContactList';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchX } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { getSourceDateRange, searchContacts } from '@/domain/contacts';
import { useContacts } from '@/hooks/useContacts';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { formatContactRole } from '@/i18n/format-contact';
import { formatMonth } from '@/i18n/format-date';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { contentInset } = useTabBarLayout();
  const contacts = useContacts();
  const matches = searchContacts(contacts, query, formatContactRole);
  const { oldest, newest } = getSourceDateRange(contacts);

  return (
    <Screen>
      <Column className="gap-3 pb-2">
        <TabHeader title={t('contacts.title')} />
        <SearchField label={t('contacts.searchLabel')} query={query} onChangeQuery={setQuery} />
      </Column>
      {matches.length > 0 ? (
        // A new key returns the list to its top for each query.
        <ContactList key={query} contacts={matches} />
      ) : (
        <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
          <EmptyState
            icon={SearchX}
            title={t('contacts.emptyTitle')}
            message={t('contacts.emptyMessage')}
            action={{ label: t('contacts.showAll'), onPress: () => setQuery('') }}
          />
        </ScrollView>
      )}
      <Column className="pt-2.5" style={{ paddingBottom: contentInset }}>
        <Text
          variant="footnote"
          color="textSecondary"

          className="text-center"
        >
          {t('contacts.source', { from: formatMonth(oldest), to: formatMonth(newest) })}
        </Text>
      </Column>
    </Screen>
  );
}
