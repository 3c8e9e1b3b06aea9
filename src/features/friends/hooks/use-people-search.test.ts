import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildUser } from '@test/builders';
import { createWrapper } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { usePeopleUpdates } from './use-people';
import { usePeopleSearch } from './use-people-search';

const lucia = { ...buildUser(), relation: 'none' };
const neverRespond = () => new Promise(() => {});

function renderSearch(initialText) {
  const context = createTestAccount({ routes: { 'GET /users': () => ({ items: [lucia] }) } });
  const view = renderHook(
    (text) => {
      usePeopleUpdates();
      return usePeopleSearch(text).query.data;
    },
    { initialProps: initialText, wrapper: createWrapper(context) },
  );
  const getTerms = () =>
    context.requests.filter(({ route }) => route === '/users').map(({ query }) => query.q);
  const waitForResults = () => waitFor(() => expect(view.result.current).toEqual([lucia]));
  return { ...context, ...view, getTerms, waitForResults };
}

test('sends one request for a burst of keystrokes', async () => {
  const { rerender, getTerms, waitForResults } = renderSearch('');

  for (const text of ['@l', '@lu', '@luc ']) rerender(text);
  await waitForResults();

  expect(getTerms()).toEqual(['luc']);
});

test('keeps the results while a longer term loads', async () => {
  const { result, rerender, routes, getTerms, waitForResults } = renderSearch('lu');
  await waitForResults();
  routes['GET /users'] = neverRespond;

  rerender('luc');
  await waitFor(() => expect(getTerms()).toContain('luc'));

  expect(result.current).toEqual([lucia]);
});

test('drops the results while an unrelated term loads', async () => {
  const { result, rerender, routes, getTerms, waitForResults } = renderSearch('lu');
  await waitForResults();
  routes['GET /users'] = neverRespond;

  rerender('kenji');
  await waitFor(() => expect(getTerms()).toContain('kenji'));

  expect(result.current).toBeUndefined();
});

test('applies a friend event before the refetch responds', async () => {
  const { result, routes, socket, waitForResults } = renderSearch('lu');
  await waitForResults();
  routes['GET /users'] = neverRespond;

  act(() => socket.receive('friend:request', { person: { ...lucia, relation: 'incoming' } }));

  await waitFor(() => expect(result.current[0].relation).toBe('incoming'));
});
