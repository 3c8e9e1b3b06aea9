import type { ComponentProps } from 'react';

import { Avatar } from '@/shared/ui';

import { useUser } from '../hooks/use-user';

type UserAvatarProps = Pick<ComponentProps<typeof Avatar>, 'size' | 'style'> & { userId: string };

/** Shows a placeholder while the user loads, and for a deleted user. */
export function UserAvatar({ userId, ...props }: UserAvatarProps) {
  const user = useUser(userId);
  return <Avatar id={userId} name={user?.displayName ?? ''} url={user?.avatarUrl} {...props} />;
}
