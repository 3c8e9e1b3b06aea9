import { emailFormSchema, parseCode } from './sign-in-input';

test('an address loses its surrounding spaces and its case', () => {
  expect(emailFormSchema.parse({ email: ' Mira@Example.com ' }).email).toBe('mira@example.com');
});

test.each(['', 'mira', 'mira@example', 'a@example.com, b@example.com'])(
  '"%s" is not an address',
  (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  },
);

test.each(['481 220', '481-220\n', '４８１２２０', 'Your code is 481220. It lasts 10 minutes.'])(
  'the pasted text "%s" gives the code',
  (text) => {
    expect(parseCode(text)).toBe('481220');
  },
);
