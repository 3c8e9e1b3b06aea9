import { capture, createUser, expect, makeFriends, sendFriendRequest, test } from '../support';
import { getButton, openTab } from '../support/controls';
import {
  createUsers,
  getPersonRow,
  openFriendRequests,
  openProfile,
  refuseContacts,
  searchPeople,
} from '../support/people';

test('People, its search and Friend requests', async ({ openApp }) => {
  const [mira, aminata, samir, kimi, max] = await createUsers(
    'Mira Kova',
    'Aminata Lindqvist',
    'Samir Lindqvist',
    'Kimi Lindqvist',
    'Maximiliane von Hohenzollern-Sigmaringen',
    'Elin Lindqvist',
  );
  await makeFriends(mira, kimi);
  await makeFriends(mira, await createUser('Lucía Ortega', { language: 'es' }));
  await makeFriends(mira, await createUser('Kenji Sato', { language: 'ja' }));
  await sendFriendRequest(mira, aminata);
  await sendFriendRequest(samir, mira);
  await sendFriendRequest(max, mira);
  const page = await openApp(mira);

  await openTab(page, 'People');
  await expect(getPersonRow(page, kimi)).toBeVisible();
  await capture(page, 'people');

  await searchPeople(page, 'lindq');
  await expect(getPersonRow(page, aminata)).toBeVisible();
  await capture(page, 'people-search');

  await searchPeople(page, 'zzyzx');
  await expect(page.getByText('No one found')).toBeVisible();
  await capture(page, 'people-search-empty');

  await page.route('**/users?*', (route) => route.abort());
  await searchPeople(page, 'tara');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'people-search-error');

  await page.context().setOffline(true);
  await searchPeople(page, 'lucia');
  await capture(page, 'people-search-offline');
  await page.context().setOffline(false);

  await openFriendRequests(page);
  await capture(page, 'friend-requests');
});

test('a profile, and its block and report prompts', async ({ openApp }) => {
  const mira = await createUser('Mira Kova');
  const lucia = await createUser('Lucía Ortega', { language: 'es' });
  await makeFriends(mira, lucia);
  const page = await openApp(mira);

  await openProfile(page, lucia);
  await capture(page, 'person');

  await getButton(page, 'Block').click();
  await capture(page, 'person-block');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Report').click();
  await capture(page, 'report-reasons');
  await getButton(page, 'Spam or scam').click();
  await capture(page, 'report-details');

  await page.goto('/people/nobody_here');
  await expect(page.getByText('No one has this handle')).toBeVisible();
  await capture(page, 'person-not-found');
});

test('a new account and Invite contacts', async ({ openApp }) => {
  const page = await openApp(await createUser('Mira Kova'));
  await openTab(page, 'People');
  await expect(page.getByText('No friends yet')).toBeVisible();
  await capture(page, 'people-empty');

  await openFriendRequests(page);
  await capture(page, 'friend-requests-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Invite contacts').click();
  await capture(page, 'invite-intro');
  await getButton(page, 'Show my contacts').click();
  await getButton(page, 'Invite, Ben Okafor').click();
  await capture(page, 'invite-contacts');
});

test('Invite contacts without the permission', async ({ openApp }) => {
  const page = await openApp(await createUser('Mira Kova'), { beforeLoad: refuseContacts });
  await openTab(page, 'People');
  await getButton(page, 'Invite contacts').click();
  await getButton(page, 'Show my contacts').click();
  await capture(page, 'invite-refused');
});
