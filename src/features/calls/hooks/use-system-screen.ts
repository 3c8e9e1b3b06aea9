import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/shared/services';
import { useAccount } from '@/shared/session';
import { readJson, writeJson } from '@/shared/storage';

import type { CallController } from '../lib/call-controller';

const ACCESS_REQUESTED_KEY = 'calls.systemAccessRequested';

/** Connects the system call screen, and offers it once on Android, after the first answered call. */
export function useSystemScreen(controller: CallController): void {
  const { t } = useTranslation('calls');
  const { systemCalls } = useServices();
  const { storage } = useAccount();
  const session = useStore(controller.state, (state) => state.session);
  const texts = useMemo(
    () => ({
      accessTitle: t('system.accessTitle'),
      accessMessage: t('system.accessMessage'),
      accept: t('system.accept'),
      cancel: t('system.cancel'),
      channelName: t('system.channelName'),
      ongoingCall: t('inProgress'),
    }),
    [t],
  );

  useEffect(() => controller.connectSystemScreen(texts), [controller, texts]);
  useEffect(
    () =>
      session?.state.subscribe(({ phase, answeredAtMs }) => {
        if (phase !== 'ended' || answeredAtMs === null) return;
        if (readJson(storage, ACCESS_REQUESTED_KEY)) return;
        writeJson(storage, ACCESS_REQUESTED_KEY, true);
        void systemCalls.requestAccess(texts);
      }),
    [session, storage, systemCalls, texts],
  );
}
