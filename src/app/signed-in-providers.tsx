import type { ReactNode } from 'react';

import { CallBarLayout, CallsProvider } from '@/features/calls';
import { AudioCleanup, ConversationsProvider } from '@/features/conversations';
import { useEditionUpdates } from '@/features/editions';
import { usePeopleUpdates } from '@/features/friends';
import { MessagesProvider } from '@/features/messages';
import { useBlockUpdates } from '@/features/moderation';
import { OutboxProvider } from '@/features/outbox';
import { PlaybackProvider } from '@/features/playback';
import { useTimeZoneSync } from '@/features/profile';
import { RecorderProvider } from '@/features/recording';

import { useInterfaceLanguage } from './use-interface-language';

/** The providers that live as long as an account with a profile is signed in. */
export function SignedInProviders({ children }: { children: ReactNode }) {
  useInterfaceLanguage();
  useTimeZoneSync();
  useBlockUpdates();
  usePeopleUpdates();
  useEditionUpdates();

  return (
    <MessagesProvider>
      <ConversationsProvider>
        <OutboxProvider>
          <PlaybackProvider>
            <AudioCleanup />
            <RecorderProvider>
              <CallsProvider>
                <CallBarLayout>{children}</CallBarLayout>
              </CallsProvider>
            </RecorderProvider>
          </PlaybackProvider>
        </OutboxProvider>
      </ConversationsProvider>
    </MessagesProvider>
  );
}
