import { createI18n, selectInterfaceLanguage } from '.';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'fi' }, { languageCode: 'de' }],
}));
jest.mock('./resources', () => ({
  resources: { en: { common: { greeting: 'Hello {{name}}' } }, de: {}, es: {} },
}));

test("the interface uses the profile's language", () => {
  expect(selectInterfaceLanguage('es')).toBe('es');
});

test('a profile language without an interface gives English', () => {
  expect(selectInterfaceLanguage('it')).toBe('en');
});

test("without a profile, the interface uses the device's first translated language", () => {
  expect(selectInterfaceLanguage()).toBe('de');
});

test.each(["O'Neil <3", '{{name}}', '$t(greeting)'])('the name %s is inserted as text', (name) => {
  expect(createI18n().t('greeting', { name })).toBe(`Hello ${name}`);
});
