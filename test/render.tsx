import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/app/app-providers';
import type { Services } from '@/shared/services';
import { AccountProvider, type Account } from '@/shared/session';
import { ConfirmProvider, SheetProvider } from '@/shared/ui';

import { createTestServices } from './services';

type ProviderOptions = { services?: Partial<Services>; account?: Account };

/** Returns the app's providers as a `wrapper` for `render` and `renderHook`. */
export function createWrapper({ services, account }: ProviderOptions = {}) {
  const allServices = createTestServices({ ...account?.services, ...services });
  return function Wrapper({ children }: PropsWithChildren) {
    const content = (
      <NavigationContainer>
        <ConfirmProvider>
          <SheetProvider>{children}</SheetProvider>
        </ConfirmProvider>
      </NavigationContainer>
    );
    return (
      <AppProviders services={allServices}>
        {account ? <AccountProvider account={account}>{content}</AccountProvider> : content}
      </AppProviders>
    );
  };
}

export function renderWithProviders(element: ReactElement, options?: ProviderOptions) {
  return render(element, { wrapper: createWrapper(options) });
}
