import type { ReactNode } from 'react';

/** The providers that live as long as an account with a profile is signed in. */
export function SignedInProviders({ children }: { children: ReactNode }) {
  return <>{children}</>;
}
