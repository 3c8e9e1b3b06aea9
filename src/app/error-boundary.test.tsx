import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/shared/ui';
import { renderWithProviders } from '@test/render';

import { ErrorBoundary } from './error-boundary';

test('Try again renders the app after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Page() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Chats</Text>;
  }
  renderWithProviders(
    <ErrorBoundary>
      <Page />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Chats')).toBeOnTheScreen();
});
