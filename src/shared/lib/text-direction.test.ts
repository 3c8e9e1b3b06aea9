import { getDirectionStyle } from './text-direction';

test.each([
  ['أرسل PDF الآن!', 'rtl'],
  ['🎉 12 שלום', 'rtl'],
  ['PDF أرسل', 'ltr'],
  ['こんにちは', 'ltr'],
  ['123', 'ltr'],
])('%s runs %s', (text, writingDirection) => {
  expect(getDirectionStyle(text)).toMatchObject({ writingDirection });
});
