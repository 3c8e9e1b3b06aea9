import { buildMessage } from '@test/builders';

import { getDisplayText } from './display-text';

const viewer = { id: 'mira', language: 'en', autoTranslate: true };
const spanish = buildMessage({ text: 'Hola', sourceLanguage: 'es', translations: { en: 'Hello' } });

test("a message in another language is shown in the viewer's", () => {
  expect(getDisplayText(spanish, viewer)).toEqual({
    text: 'Hello',
    language: 'en',
    isTranslated: true,
    originalText: 'Hola',
    originalLanguage: 'es',
  });
});

test.each([
  ['auto-translate is off', spanish, { ...viewer, autoTranslate: false }],
  ['the viewer reads its language', spanish, { ...viewer, language: 'es' }],
  ['its translation is missing', { ...spanish, translations: {} }, viewer],
  ['its translation is identical', { ...spanish, translations: { en: 'Hola' } }, viewer],
])('the original is shown untagged when %s', (_, message, reader) => {
  expect(getDisplayText(message, reader)).toMatchObject({
    text: 'Hola',
    language: 'es',
    isTranslated: false,
  });
});

test('a voice message shows its transcript', () => {
  const voice = buildMessage({ kind: 'voice', text: null, transcript: 'On my way' });

  expect(getDisplayText(voice, viewer).text).toBe('On my way');
});
