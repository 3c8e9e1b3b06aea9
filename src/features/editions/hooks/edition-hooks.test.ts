import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildEdition } from '@test/build-edition';
import { buildMessage, buildProfile } from '@test/builders';
import { createWrapper } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { useEditionUpdates } from './use-edition-updates';
import { useEdition, useEditions, useMarkOpened } from './use-editions';

const message = buildMessage();
const translatedMessage = { ...message, revision: 2, translations: { es: 'Mensaje 1' } };
const quotingEdition = buildEdition({ highlights: [{ message, groupName: null }] });

const buildPage = (items, nextCursor = null) => ({ items, nextCursor, users: [] });

function renderEditionHook(useHook, routes) {
  const context = createTestAccount({
    routes: { 'GET /profile': () => buildProfile(), ...routes },
  });
  const wrapper = createWrapper({ account: context.account });
  function useUpdatedHook() {
    useEditionUpdates();
    return useHook();
  }
  return { ...context, wrapper, ...renderHook(useUpdatedHook, { wrapper }) };
}

async function renderLoadedEditions(routes = {}) {
  const context = renderEditionHook(() => ({ ...useEditions() }), {
    'GET /editions': () => buildPage([quotingEdition]),
    ...routes,
  });
  await waitFor(() => expect(context.result.current.data).toHaveLength(1));
  return context;
}

const getQuote = (result) => result.current.data?.[0].highlights[0]?.message;

test('a translation reaches the quoted message', async () => {
  const { result, socket } = await renderLoadedEditions();

  act(() => socket.receive('message:update', translatedMessage));

  await waitFor(() => expect(getQuote(result)).toEqual(translatedMessage));
});

test('a translation that overtakes the response is kept', async () => {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  const { result, socket } = renderEditionHook(() => ({ ...useEditions() }), {
    'GET /editions': () => response,
  });

  act(() => socket.receive('message:update', translatedMessage));
  respond(buildPage([quotingEdition]));

  await waitFor(() => expect(getQuote(result)).toEqual(translatedMessage));
});

test('leaving a conversation refetches the quotes', async () => {
  let edition = quotingEdition;
  const { result, socket } = await renderLoadedEditions({
    'GET /editions': () => buildPage([edition]),
  });
  edition = buildEdition();

  act(() =>
    socket.receive('membership:changed', {
      conversationId: message.conversationId,
      isMember: false,
    }),
  );

  await waitFor(() => expect(getQuote(result)).toBeUndefined());
});

test('an Edition that was opened offline is not new after reconnecting', async () => {
  let isNew = true;
  const { result, services, wrapper } = await renderLoadedEditions({
    'GET /editions': () => buildPage([buildEdition({ isNew })]),
    'PUT /editions/{id}/opened': () => void (isNew = false),
  });
  act(() => services.network.setOnline(false));
  renderHook(() => useMarkOpened(buildEdition()), { wrapper });
  await waitFor(() => expect(result.current.data[0].isNew).toBe(false));

  act(() => services.network.setOnline(true));
  const { data } = await act(() => result.current.refetch());

  expect(data[0].isNew).toBe(false);
});

test('an Edition on a later page is found', async () => {
  const older = buildEdition({ id: 'older' });
  const { result } = renderEditionHook(() => useEdition('older'), {
    'GET /editions': ({ query }) =>
      query.cursor ? buildPage([older]) : buildPage([buildEdition()], '2027-01-04'),
  });

  await waitFor(() => expect(result.current.edition).toEqual(older));
});

test('an unknown Edition is null', async () => {
  const { result } = renderEditionHook(() => useEdition('unknown'), {
    'GET /editions': () => buildPage([buildEdition()]),
  });

  await waitFor(() => expect(result.current.edition).toBeNull());
});
