import type { TFunction } from 'i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';

/** Includes the owner. */
export const MAX_GROUP_SIZE = 50;
const MAX_NAME_LENGTH = 50;

export function createGroupNameSchema(t: TFunction<'conversations'>) {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, t('group.nameRequired'))
      .refine(
        (name) => countGraphemes(name) <= MAX_NAME_LENGTH,
        t('group.nameTooLong', { max: MAX_NAME_LENGTH }),
      ),
  });
}
