import { buildMessage, buildUser, CONVERSATION_ID, PEER_ID } from '@test/builders';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/shared/api';

import { SummarySheet } from './summary-sheet';

const SUMMARY_ROUTE = 'POST /conversations/{id}/summary';
const RANGE = { afterSequence: 5, toSequence: 30 };
const SUMMARY = {
  bullets: [{ text: 'We land on Friday.', senderId: PEER_ID, sequence: 7 }],
  messageCount: 25,
  voiceSeconds: 235,
  regenerateAfterSeconds: 0,
  users: [buildUser()],
};

const createRefusal = (error) => () => Promise.reject(error);
const findButton = (name) => screen.findByRole('button', { name });

function renderSheet(handleRequest = () => SUMMARY) {
  const context = createTestAccount({ routes: { [SUMMARY_ROUTE]: handleRequest } });
  const onOpenMessage = jest.fn();
  renderWithProviders(
    <SummarySheet
      conversationId={CONVERSATION_ID}
      range={RANGE}
      emotion="joy"
      onOpenMessage={onOpenMessage}
      onClose={jest.fn()}
    />,
    { account: context.account },
  );
  return { ...context, onOpenMessage };
}

test('the subtitle counts the messages and the minutes of voice', async () => {
  renderSheet();

  expect(await screen.findByText('25 messages · 4 min of voice')).toBeOnTheScreen();
});

test('a bullet names its speaker and opens its message', async () => {
  const { onOpenMessage } = renderSheet();

  fireEvent.press(await findButton(/Lucía: We land on Friday/));

  expect(onOpenMessage).toHaveBeenCalledWith(7);
});

test('a deleted message leaves the open summary', async () => {
  const { routes, socket } = renderSheet();
  await findButton(/We land on Friday/);
  const bullets = [{ text: 'Dinner is at eight.', senderId: PEER_ID, sequence: 9 }];
  routes[SUMMARY_ROUTE] = () => ({ ...SUMMARY, bullets });

  act(() => socket.receive('message:deleted', buildMessage({ sequence: 7, text: null })));

  expect(await findButton(/Dinner is at eight/)).toBeOnTheScreen();
  expect(screen.queryByText(/We land on Friday/)).toBeNull();
});

test("a rate-limited Regenerate counts down the server's delay", async () => {
  const { routes } = renderSheet();
  const button = await findButton('Regenerate');
  routes[SUMMARY_ROUTE] = createRefusal(new ApiError('rate_limited', 'Too soon', 429, 39));

  fireEvent.press(button);

  expect(await findButton(/^Regenerate in 0:3\d$/)).toBeDisabled();
});

test('a failed Regenerate keeps the bullets and says why', async () => {
  const { routes } = renderSheet();
  const button = await findButton('Regenerate');
  routes[SUMMARY_ROUTE] = createRefusal(new ApiError('unavailable'));

  fireEvent.press(button);

  expect(await screen.findByText(/busy right now/)).toBeOnTheScreen();
  expect(screen.getByText(/We land on Friday/)).toBeOnTheScreen();
});

test('Retry loads a summary that timed out', async () => {
  const { routes } = renderSheet(createRefusal(new ApiError('timeout')));
  const button = await findButton('Retry');
  routes[SUMMARY_ROUTE] = () => SUMMARY;

  fireEvent.press(button);

  expect(await screen.findByText(/We land on Friday/)).toBeOnTheScreen();
});

test('too few messages is explained without a Retry', async () => {
  renderSheet(createRefusal(new ApiError('too_few_messages')));

  expect(await screen.findByText('A summary needs at least 20 messages.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
