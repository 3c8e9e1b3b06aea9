import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/shared/ui';

import type { Person } from '../api/people-queries';
import { useFriendshipAction } from '../hooks/use-friendship-action';

/** Add or Accept, or a disabled status such as Pending or Friends. */
export function RelationButton({ person }: { person: Person }) {
  const { t } = useTranslation('friends');
  const { getButtonProps } = useFriendshipAction(person);
  const status = person.blocked ? 'blocked' : person.relation;
  const label = t(`status.${status}`);
  const labels = {
    label,
    'aria-label': t('actionLabel', { action: label, name: person.displayName }),
  };

  if (status === 'none') return <PillButton {...labels} {...getButtonProps('add')} />;
  if (status === 'incoming') {
    return <PillButton {...labels} variant="primary" {...getButtonProps('accept')} />;
  }
  return (
    <PillButton
      {...labels}
      variant="muted"
      icon={status === 'friends' ? Check : undefined}
      disabled
    />
  );
}
