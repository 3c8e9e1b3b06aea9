import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShareInvitation } from '@/features/friends';
import { filterByText } from '@/shared/lib/match-text';
import type { PhoneContact } from '@/shared/services/contacts';
import { spacing } from '@/shared/theme';
import {
  CardList,
  EmptyState,
  PersonRow,
  PillButton,
  SearchField,
  SectionHeader,
} from '@/shared/ui';

type ContactListProps = { contacts: PhoneContact[]; header: ReactNode };

export function ContactList({ contacts, header }: ContactListProps) {
  const { t } = useTranslation('friends');
  const shareInvitation = useShareInvitation();
  const [searchText, setSearchText] = useState('');
  const [invitedIds, setInvitedIds] = useState<string[]>([]);
  const matches = filterByText(contacts, useDeferredValue(searchText), ({ name }) => name);

  async function inviteContact({ id }: PhoneContact) {
    if (await shareInvitation()) setInvitedIds((ids) => [...ids, id]);
  }

  function renderContact(contact: PhoneContact) {
    const isInvited = invitedIds.includes(contact.id);
    const label = t(isInvited ? 'invite.again' : 'invite.action');
    return (
      <PersonRow person={{ id: contact.id, displayName: contact.name }} subtitle={contact.address}>
        <PillButton
          label={label}
          aria-label={t('actionLabel', { action: label, name: contact.name })}
          variant={isInvited ? 'muted' : 'accent'}
          onPress={() => inviteContact(contact)}
        />
      </PersonRow>
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('invite.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <CardList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderContact(item)}
        ListHeaderComponent={
          <>
            {header}
            {matches.length > 0 && <SectionHeader title={t('invite.contacts')} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState compact title={t('invite.emptyTitle')} message={t('invite.emptyMessage')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: 12 },
});
