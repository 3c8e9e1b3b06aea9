import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useMemo } from 'react';

import { useConversationSync } from '@/features/conversations';
import { useBlockedIds } from '@/features/moderation';
import { useProfile } from '@/features/profile';
import { useAccount } from '@/shared/session';

import { BannerController } from '../lib/banner-controller';

export function useBannerController(): BannerController {
  const account = useAccount();
  const conversations = useConversationSync();
  const navigationRoot = use(NavigationContainerRefContext);
  const profile = useProfile().data;
  const blockedIds = useBlockedIds();

  const controller = useMemo(
    () =>
      new BannerController(account, {
        getConversation: async (conversationId) =>
          conversations.cache.get(conversationId) ??
          account.queryClient.fetchQuery(conversations.getDetailQuery(conversationId)),
        getRoute: () => navigationRoot?.getCurrentRoute(),
      }),
    [account, conversations, navigationRoot],
  );

  useEffect(() => controller.start(), [controller]);
  useEffect(
    () => controller.setPreferences({ profile, blockedIds }),
    [controller, profile, blockedIds],
  );
  useEffect(
    () => navigationRoot?.addListener('state', controller.recheck),
    [navigationRoot, controller],
  );
  return controller;
}
