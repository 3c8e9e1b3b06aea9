import type { Message } from './message';

export interface Viewer {
  id: string;
  language: string;
  autoTranslate: boolean;
}

export interface DisplayText {
  /** Empty for a deleted or system message, and for a voice message without a transcript. */
  text: string;
  language: string;
  isTranslated: boolean;
  originalText: string;
  originalLanguage: string;
}

type TextFields = Pick<Message, 'text' | 'transcript' | 'sourceLanguage' | 'translations'>;

/** Returns the words that `viewer` reads and hears for `message`, and their language. */
export function getDisplayText(message: TextFields, viewer: Viewer): DisplayText {
  const originalText = message.transcript ?? message.text ?? '';
  const originalLanguage = message.sourceLanguage ?? viewer.language;
  const needsTranslation = viewer.autoTranslate && originalLanguage !== viewer.language;
  const translation = needsTranslation ? message.translations[viewer.language] : undefined;
  const original = { originalText, originalLanguage };

  return translation && translation !== originalText
    ? { ...original, text: translation, language: viewer.language, isTranslated: true }
    : { ...original, text: originalText, language: originalLanguage, isTranslated: false };
}
