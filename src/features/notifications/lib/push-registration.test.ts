import { ApiError } from '@/shared/api';
import { createTestAccount } from '@test/test-account';

import { startPushRegistration } from './push-registration';

async function register(getToken, { handleUpload = () => null, isOnline = true } = {}) {
  const context = createTestAccount({ routes: { 'PUT /push-token': handleUpload } });
  context.services.network.setOnline(isOnline);
  const stop = startPushRegistration(context.account, { register: getToken });
  await jest.advanceTimersByTimeAsync(0);
  return { ...context, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is given to the server', async () => {
  const { requests } = await register(async () => 'device-token');

  expect(requests).toMatchObject([{ route: '/push-token', body: { token: 'device-token' } }]);
});

test.each([
  ['refused', async () => null],
  ['failed', () => Promise.reject(new Error('No push network'))],
])('a %s registration sends nothing', async (_, getToken) => {
  expect((await register(getToken)).requests).toEqual([]);
});

test('a token obtained offline is sent when the connection returns', async () => {
  const { requests, services } = await register(async () => 'token', { isOnline: false });

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toHaveLength(1);
});

test('a token that the server refuses is not sent again', async () => {
  const handleUpload = () => Promise.reject(new ApiError('invalid_input'));
  const { requests } = await register(async () => 'token', { handleUpload });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests).toHaveLength(1);
});

test('a permission prompt that is answered after sign-out sends nothing', async () => {
  let answerPrompt;
  const { requests, stop } = await register(
    () => new Promise((resolve) => (answerPrompt = resolve)),
  );

  stop();
  answerPrompt('token');
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toEqual([]);
});
