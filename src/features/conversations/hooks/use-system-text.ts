import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api';
import { useAccount } from '@/shared/session';

import { getSystemText } from '../lib/system-text';
import { useUserName } from './use-user-name';

export function useSystemText(message: Schemas['MessageResponse']): string {
  const { t } = useTranslation('conversations');
  const { accountId } = useAccount();
  const actorName = useUserName(message.senderId, 'full');
  const memberName = useUserName(message.systemEvent?.userId, 'full');
  return getSystemText(message, { t, viewerId: accountId, actorName, memberName });
}
