import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { buildProfile } from '@test/builders';
import { createWrapper } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { useProfile } from './use-profile';
import { useTimeZoneSync } from './use-time-zone-sync';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  useCalendars: () => [{ uses24hourClock: true }],
  getCalendars: jest.fn(),
}));

async function renderSyncInLisbon() {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Lisbon' }]);
  const saveProfile = jest.fn(({ body }) => buildProfile(body));
  const testAccount = createTestAccount({
    routes: {
      'GET /profile': () => buildProfile({ timeZone: 'Europe/Lisbon' }),
      'PUT /profile': saveProfile,
    },
  });
  const { result } = renderHook(
    () => {
      useTimeZoneSync();
      return useProfile();
    },
    { wrapper: createWrapper({ account: testAccount.account }) },
  );
  const waitForTimeZone = (expected) =>
    waitFor(() => expect(result.current.data?.timeZone).toBe(expected));
  await waitForTimeZone('Europe/Lisbon');
  return { ...testAccount, saveProfile, result, waitForTimeZone };
}

test('a time zone that changed in the background is saved on return', async () => {
  const { services, saveProfile, waitForTimeZone } = await renderSyncInLisbon();

  act(() => services.appState.setForeground(false));
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  act(() => services.appState.setForeground(true));

  await waitForTimeZone('Asia/Tokyo');
  expect(saveProfile).toHaveBeenCalledTimes(1);
});

test("another phone's time zone is not overwritten while the app stays open", async () => {
  const { routes, result, saveProfile, waitForTimeZone } = await renderSyncInLisbon();

  routes['GET /profile'] = () => buildProfile({ timeZone: 'Asia/Tokyo' });
  await act(() => result.current.refetch());

  await waitForTimeZone('Asia/Tokyo');
  expect(saveProfile).not.toHaveBeenCalled();
});
