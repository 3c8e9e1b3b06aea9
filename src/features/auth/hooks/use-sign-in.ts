import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/shared/session';

const RESEND_DELAY_MS = 45_000;

/** A code that was mailed to `email`. Another may be requested from `resendAt` (epoch ms). */
export type CodeRequest = { email: string; resendAt: number };

export function useRequestCode() {
  const { language } = useTranslation().i18n;
  const { publicApi } = useSession();
  return useMutation({
    mutationFn: async (email: string): Promise<CodeRequest> => {
      await publicApi.post('/auth/code', { body: { email, language } });
      return { email, resendAt: Date.now() + RESEND_DELAY_MS };
    },
  });
}

export function useSignIn() {
  const { publicApi, signIn } = useSession();
  return useMutation({
    mutationFn: async (body: { email: string; code: string }) =>
      signIn(await publicApi.post('/auth/signin', { body })),
  });
}
