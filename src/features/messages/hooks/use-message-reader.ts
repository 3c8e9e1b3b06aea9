import { useState } from 'react';

import { useReadAloud } from '@/features/playback';

import { getDisplayText } from '../lib/display-text';
import type { Message } from '../lib/message';
import { useViewer } from './use-viewer';

export type MessageReader = ReturnType<typeof useMessageReader>;

/** The text that a bubble shows, with its translation toggle and read-aloud control. */
export function useMessageReader(message: Message, senderName: string) {
  const display = getDisplayText(message, useViewer());
  const [showsOriginal, setShowsOriginal] = useState(false);
  const text = showsOriginal ? display.originalText : display.text;
  const language = showsOriginal ? display.originalLanguage : display.language;
  const { id, conversationId, sequence } = message;
  const location = { conversationId, sequence: sequence || undefined };

  return {
    text,
    language,
    hasTranslation: display.isTranslated,
    showsOriginal,
    toggleOriginal: () => setShowsOriginal(!showsOriginal),
    ...useReadAloud({ id, title: senderName, text, language, location }),
  };
}
