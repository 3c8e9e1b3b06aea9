import { useMutation } from '@tanstack/react-query';

import type { Schemas } from '@/shared/api';
import { useApi } from '@/shared/session';

import { useBlock, type NamedUser } from './use-blocks';

/** With `messageId`, the report is about that message, which `user` sent. */
export type ReportTarget = { user: NamedUser; messageId?: string };

export type ReportValues = { reason: Schemas['ReportReason']; comment: string; alsoBlock: boolean };

export function useReport({ user, messageId }: ReportTarget) {
  const api = useApi();
  const block = useBlock();
  return useMutation({
    async mutationFn({ reason, comment, alsoBlock }: ReportValues) {
      // Blocking is idempotent, so it runs first: a retry then cannot file the report twice.
      if (alsoBlock) await block.mutateAsync(user.id);
      const subject = messageId ? { messageId } : { userId: user.id };
      await api.post('/reports', { body: { ...subject, reason, comment: comment.trim() || null } });
    },
  });
}
