import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api';
import { EmptyState, PersonRow, PillButton, QueryPlaceholder } from '@/shared/ui';

import { useBlocks, useUnblock } from '../hooks/use-blocks';

function BlockedPersonRow({ block: { userId, user } }: { block: Schemas['BlockResponse'] }) {
  const { t } = useTranslation(['safety', 'common']);
  const unblock = useUnblock();
  const person = user ?? { id: userId, displayName: t('common:deletedUser') };
  return (
    <PersonRow person={person} subtitle={user && `@${user.handle}`}>
      <PillButton
        label={t('unblock.action')}
        aria-label={t('unblock.label', { name: person.displayName })}
        variant="secondary"
        loading={unblock.isPending}
        onPress={() => unblock.mutate(person)}
      />
    </PersonRow>
  );
}

/** Rows for a `ScrollContent`. */
export function BlockedPeopleList() {
  const { t } = useTranslation('safety');
  const blocksQuery = useBlocks();
  const blocks = blocksQuery.data;

  if (!blocks) return <QueryPlaceholder query={blocksQuery} compact />;
  if (blocks.length === 0) {
    return (
      <EmptyState
        compact
        emotion="calm"
        title={t('blockedList.emptyTitle')}
        message={t('blockedList.emptyMessage')}
      />
    );
  }
  return blocks.map((block) => <BlockedPersonRow key={block.userId} block={block} />);
}
