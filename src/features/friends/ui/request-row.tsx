import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/shared/lib/use-date-formatter';
import { PersonRow, PillButton } from '@/shared/ui';

import type { FriendRequest } from '../api/people-queries';
import { useFriendshipAction } from '../hooks/use-friendship-action';

type RequestRowProps = { request: FriendRequest; onPress: () => void };

export function RequestRow({ request: { person, createdAt }, onPress }: RequestRowProps) {
  const { t } = useTranslation('friends');
  const { formatRelative } = useDateFormatter();
  const { getButtonProps } = useFriendshipAction(person);
  const isIncoming = person.relation === 'incoming';
  const actions = isIncoming ? (['decline', 'accept'] as const) : (['cancel'] as const);
  const handle = `@${person.handle}`;

  return (
    <PersonRow
      person={person}
      subtitle={isIncoming ? handle : `${handle} · ${formatRelative(createdAt)}`}
      onPress={onPress}
    >
      {actions.map((action) => {
        const label = t(`requests.${action}`);
        return (
          <PillButton
            key={action}
            label={label}
            aria-label={t('actionLabel', { action: label, name: person.displayName })}
            size="small"
            variant={action === 'accept' ? 'primary' : 'muted'}
            {...getButtonProps(action)}
          />
        );
      })}
    </PersonRow>
  );
}
