import type { getDisplayText } from '@/features/messages';
import type { Schemas } from '@/shared/api';
import { formatDuration } from '@/shared/lib/format-duration';
import { isolateName } from '@/shared/lib/text-direction';

import { getSystemText, type SystemTextContext } from './system-text';

type PreviewIcon = 'voice' | 'translated' | 'hidden' | 'call' | 'missedCall';

export interface MessagePreview {
  icon?: PreviewIcon;
  /** A prefix such as "You:". It is apart from `text`, which may run right to left. */
  sender?: string;
  text: string;
}

interface PreviewContext extends SystemTextContext {
  displayText: Pick<ReturnType<typeof getDisplayText>, 'text' | 'isTranslated'>;
  isSenderBlocked: boolean;
  showsSender: boolean;
}

/** More than fits on one line. It bounds text layout and the length of accessibility labels. */
const MAX_PREVIEW_LENGTH = 120;

const SYSTEM_ICONS: Partial<Record<Schemas['SystemEventType'], PreviewIcon>> = {
  call_missed: 'missedCall',
  call_ended: 'call',
};

function toSingleLine(text: string): string {
  return [...text.replace(/\s+/g, ' ').trim()].slice(0, MAX_PREVIEW_LENGTH).join('');
}

export function getMessagePreview(
  message: Schemas['MessageResponse'],
  context: PreviewContext,
): MessagePreview {
  const { t, actorName, displayText, isSenderBlocked, showsSender } = context;
  if (message.systemEvent) {
    return { icon: SYSTEM_ICONS[message.systemEvent.type], text: getSystemText(message, context) };
  }
  if (message.deletedAt) return { icon: 'hidden', text: t('preview.deleted') };
  if (isSenderBlocked) return { icon: 'hidden', text: t('preview.blocked') };

  const sender =
    showsSender && actorName ? t('preview.sender', { name: isolateName(actorName) }) : undefined;
  const text = toSingleLine(displayText.text ?? '');
  if (message.kind !== 'voice') {
    return { icon: displayText.isTranslated ? 'translated' : undefined, sender, text };
  }

  const voiceLabel = message.durationMs
    ? t('preview.voiceWithDuration', { duration: formatDuration(message.durationMs) })
    : t('preview.voice');
  return { icon: 'voice', sender, text: text || voiceLabel };
}
