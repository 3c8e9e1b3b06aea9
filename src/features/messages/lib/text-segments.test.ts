import { isLargeEmoji, splitLinks } from './text-segments';

test('a link excludes the punctuation after it', () => {
  const url = 'https://example.com/red-house?day=2';

  expect(splitLinks(`Menu: ${url}.`)).toEqual([
    { text: 'Menu: ' },
    { text: url, url },
    { text: '.' },
  ]);
});

test.each([
  ['example.com', 'https://example.com'],
  ['mira@example.com', 'mailto:mira@example.com'],
])('%s links to %s', (text, url) => {
  expect(splitLinks(text)).toEqual([{ text, url }]);
});

test.each(['file:///etc/hosts', 'javascript:alert(1)', '<b>bold</b>'])(
  '%s stays plain text',
  (text) => {
    expect(splitLinks(text)).toEqual([{ text }]);
  },
);

test.each([
  ['👍🏽', true],
  ['👩‍👩‍👧🇵🇹❤️', true],
  ['🎉🎉🎉🎉', false],
  ['ok 👍', false],
  ['12', false],
])('%s is drawn as large emoji: %s', (text, isLarge) => {
  expect(isLargeEmoji(text)).toBe(isLarge);
});
