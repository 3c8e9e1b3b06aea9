import { getDisplayText } from '@/features/messages';
import { createI18n } from '@/i18n';
import { buildMessage, OWN_ID } from '@test/builders';

import { getMessagePreview } from './preview';

const t = createI18n().getFixedT('en', 'conversations');
const viewer = { id: OWN_ID, language: 'en', autoTranslate: true };

function getPreview(fields, context = {}) {
  const message = buildMessage(fields);
  return getMessagePreview(message, {
    t,
    viewerId: OWN_ID,
    actorName: 'Lucía',
    memberName: '',
    displayText: getDisplayText(message, viewer),
    isSenderBlocked: false,
    showsSender: false,
    ...context,
  });
}

test('shows and marks a translation', () => {
  const preview = getPreview({ text: 'Hola', sourceLanguage: 'es', translations: { en: 'Hello' } });

  expect(preview).toEqual({ icon: 'translated', text: 'Hello' });
});

test('shows the transcript of a voice message', () => {
  const preview = getPreview({ kind: 'voice', text: null, transcript: 'On my way' });

  expect(preview).toEqual({ icon: 'voice', text: 'On my way' });
});

test('shows the duration of a voice message without a transcript', () => {
  const preview = getPreview({ kind: 'voice', text: null, durationMs: 12_000 });

  expect(preview.text).toBe('Voice message · 0:12');
});

test('keeps the sender apart from right-to-left text', () => {
  const preview = getPreview({ text: 'أرسل PDF الآن!' }, { showsSender: true });

  expect(preview).toEqual({ sender: 'Lucía:', text: 'أرسل PDF الآن!' });
});

test('isolates a right-to-left sender from its colon', () => {
  const preview = getPreview({}, { showsSender: true, actorName: 'نور' });

  expect(preview.sender).toBe('\u200E\u2068نور\u2069:');
});

test('hides the name and words of a blocked sender', () => {
  const preview = getPreview({ text: 'Spam' }, { isSenderBlocked: true, showsSender: true });

  expect(preview).toEqual({ icon: 'hidden', text: 'Message from a blocked person' });
});

test('labels a deleted message', () => {
  expect(getPreview({ text: null, deletedAt: '2027-01-04T09:00:00Z' }).text).toBe(
    'Message deleted',
  );
});

test('marks a missed call', () => {
  const preview = getPreview({ kind: 'system', systemEvent: { type: 'call_missed' } });

  expect(preview).toEqual({ icon: 'missedCall', text: 'Missed call' });
});

test('joins the lines of a text', () => {
  expect(getPreview({ text: 'Eggs\n\nMilk' }).text).toBe('Eggs Milk');
});

test('truncates a long text without splitting a surrogate pair', () => {
  expect(getPreview({ text: `a${'🎂'.repeat(500)}` }).text).toBe(`a${'🎂'.repeat(119)}`);
});
