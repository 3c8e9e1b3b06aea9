import { randomBytes } from 'node:crypto';

import type { components } from '@/generated/api';

import { callApi } from './api';

type Profile = components['schemas']['ProfileResponse'];
type SignInResponse = components['schemas']['SignInResponse'];

export interface TestAccount {
  id: string;
  email: string;
  token: string;
}

export type TestUser = TestAccount & Profile;

const createSuffix = (): string => randomBytes(4).toString('hex');

export const createEmail = (): string => `user-${createSuffix()}@example.com`;

/** Returns the latest sign-in code that the dev server mailed to `email`. */
export async function getSignInCode(email: string): Promise<string> {
  const route = `/dev/mailbox?${new URLSearchParams({ email })}`;
  const { code } = await callApi<{ code: string }>(null, 'GET', route);
  return code;
}

/** Creates an account that has no profile yet. */
export async function createAccount(): Promise<TestAccount> {
  const email = createEmail();
  await callApi(null, 'POST', '/auth/code', { email });
  const { token, accountId } = await callApi<SignInResponse>(null, 'POST', '/auth/signin', {
    email,
    code: await getSignInCode(email),
  });
  return { id: accountId, email, token };
}

/** Creates an account and its profile. The handle is the first name and a unique suffix. */
export async function createUser(
  displayName: string,
  profileFields: Partial<Profile> = {},
): Promise<TestUser> {
  const account = await createAccount();
  const handlePrefix = /^[a-z]{1,10}/.exec(displayName.toLowerCase())?.[0] ?? 'user';
  const profile = await callApi<Profile>(account, 'PUT', '/profile', {
    displayName,
    handle: `${handlePrefix}_${createSuffix()}`,
    language: 'en',
    timeZone: 'UTC',
    ...profileFields,
  });
  return { ...profile, ...account };
}
