import { Notifications } from '@/features/notifications';
import { AccountProvider, useSessionState } from '@/shared/session';
import { SheetProvider, SheetUnderlay } from '@/shared/ui';

import { NavigationRoot } from './navigation/navigation-root';
import { OnboardingStack, SignedInStack } from './navigation/stacks';
import { SignedInProviders } from './signed-in-providers';

/** Mounts a separate navigation tree for each session state, so no screen outlives its account. */
export function SessionRouter() {
  const session = useSessionState();

  if (session.status !== 'signedIn') {
    return session.status === 'signedOut' ? <Onboarding route="SignIn" /> : null;
  }

  return (
    <AccountProvider key={session.account.accountId} account={session.account}>
      {session.hasProfile ? <SignedIn /> : <Onboarding route="ProfileSetup" />}
    </AccountProvider>
  );
}

function Onboarding({ route }: { route: 'SignIn' | 'ProfileSetup' }) {
  return (
    <NavigationRoot>
      <SheetProvider>
        <SheetUnderlay>
          <OnboardingStack route={route} />
        </SheetUnderlay>
      </SheetProvider>
    </NavigationRoot>
  );
}

function SignedIn() {
  return (
    <NavigationRoot>
      <SignedInProviders>
        <SheetProvider>
          <SheetUnderlay>
            <SignedInStack />
            <Notifications />
          </SheetUnderlay>
        </SheetProvider>
      </SignedInProviders>
    </NavigationRoot>
  );
}
