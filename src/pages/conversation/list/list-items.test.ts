import { buildMessage, OWN_ID } from '@test/builders';

import { buildListItems } from './list-items';

const getTime = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).toISOString();

/** Numbers the messages from `firstSequence`, all at one time unless they set their own. */
function buildMessages(fieldSets, firstSequence = 1) {
  return fieldSets.map((fields, index) =>
    buildMessage({ sequence: firstSequence + index, createdAt: getTime(4, 9), ...fields }),
  );
}

function buildPending(fields) {
  const message = buildMessage({
    id: 'client-1',
    clientId: 'client-1',
    senderId: OWN_ID,
    sequence: 0,
    text: 'Queued',
    ...fields,
  });
  return { clientId: 'client-1', status: 'queued', message };
}

/** Returns the items oldest first, as they appear on screen. */
function buildRows(messages, content = {}) {
  return buildListItems({
    messages,
    pendingMessages: [],
    unreadRange: null,
    viewerId: OWN_ID,
    ...content,
  }).reverse();
}

const getLabels = (rows) =>
  rows.map((row) => (row.type === 'message' ? row.message.text : row.type));
const getGroupFlags = (rows) =>
  rows
    .filter(({ type }) => type === 'message')
    .map((row) => [row.isFirstInGroup, row.isLastInGroup]);

test('the newest message is the first item', () => {
  const items = buildListItems({
    messages: buildMessages([{}, {}]),
    pendingMessages: [],
    unreadRange: null,
    viewerId: OWN_ID,
  });

  expect(getLabels(items)).toEqual(['Message 2', 'Message 1', 'day']);
});

test('each local day starts with a separator', () => {
  const messages = buildMessages([{ createdAt: getTime(4, 23, 59) }, { createdAt: getTime(5, 0) }]);

  expect(getLabels(buildRows(messages))).toEqual(['day', 'Message 1', 'day', 'Message 2']);
});

test('consecutive messages of one sender form a group', () => {
  expect(getGroupFlags(buildRows(buildMessages([{}, {}, {}])))).toEqual([
    [true, false],
    [false, false],
    [false, true],
  ]);
});

test.each([
  ['another sender', [{}, { senderId: 'kenji' }]],
  ['a gap of over five minutes', [{}, { createdAt: getTime(4, 9, 6) }]],
  ['a system message', [{}, { kind: 'system' }, {}]],
])('%s ends a group', (_, fieldSets) => {
  expect(getGroupFlags(buildRows(buildMessages(fieldSets)))).toEqual([
    [true, true],
    [true, true],
  ]);
});

test('the unread divider precedes the first unread message from someone else', () => {
  const messages = buildMessages([{}, { senderId: OWN_ID }, { kind: 'system' }, {}, {}]);
  const unreadRange = { afterSequence: 1, toSequence: 5, count: 2 };

  expect(getLabels(buildRows(messages, { unreadRange }))).toEqual([
    'day',
    'Message 1',
    'Message 2',
    'system',
    'unread',
    'Message 4',
    'Message 5',
  ]);
});

test('the unread divider is absent while the first unread message is not loaded', () => {
  const unreadRange = { afterSequence: 1, toSequence: 51, count: 50 };

  expect(getLabels(buildRows(buildMessages([{}, {}], 50), { unreadRange }))).not.toContain(
    'unread',
  );
});

test('a message queued yesterday stays last and adds no separator', () => {
  const pendingMessages = [buildPending({ createdAt: getTime(3, 20) })];

  expect(getLabels(buildRows(buildMessages([{}]), { pendingMessages }))).toEqual([
    'day',
    'Message 1',
    'Queued',
  ]);
});

test('a message keeps its key when the server confirms it', () => {
  const pendingRow = buildRows([], { pendingMessages: [buildPending()] }).at(-1);
  const confirmedRow = buildRows(buildMessages([{ clientId: 'client-1', senderId: OWN_ID }])).at(
    -1,
  );

  expect(confirmedRow.key).toBe(pendingRow.key);
});

test('two senders with the same client id get different keys', () => {
  const [, first, second] = buildRows(
    buildMessages([{ clientId: 'a' }, { clientId: 'a', senderId: 'kenji' }]),
  );

  expect(first.key).not.toBe(second.key);
});
