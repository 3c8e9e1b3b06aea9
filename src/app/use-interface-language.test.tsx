import { screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';

import { Text } from '@/shared/ui';
import { buildProfile } from '@test/builders';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { useInterfaceLanguage } from './use-interface-language';

jest.mock('@/i18n/resources', () => ({
  resources: { en: { common: { save: 'Save' } }, es: { common: { save: 'Guardar' } } },
}));

function SaveLabel() {
  return <Text>{useTranslation().t('save')}</Text>;
}

function SignedInSaveLabel() {
  useInterfaceLanguage();
  return <SaveLabel />;
}

test("the interface is in the profile's language only while signed in", async () => {
  const { account } = createTestAccount({
    routes: { 'GET /profile': () => buildProfile({ language: 'es' }) },
  });

  const { rerender } = renderWithProviders(<SignedInSaveLabel />, { account });
  expect(await screen.findByText('Guardar')).toBeOnTheScreen();

  rerender(<SaveLabel />);
  expect(await screen.findByText('Save')).toBeOnTheScreen();
});
