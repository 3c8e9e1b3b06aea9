import { countDeliveryErrors } from '../scripts/fault-run/verification';
import { buildMessage, CONVERSATION_ID, PEER_ID } from './builders';

const sentMessages = ['a', 'b'].map((clientId) => ({
  clientId,
  conversationId: CONVERSATION_ID,
  senderId: PEER_ID,
}));

test.each([
  [['a', 'b'], {}],
  [['a'], { lost: 1 }],
  [['a', 'a', 'b'], { duplicated: 1 }],
  [['b', 'a'], { outOfOrder: 1 }],
])('the fault run counts the stored messages %j as %j', (clientIds, expected) => {
  const stored = clientIds.map((clientId, index) =>
    buildMessage({ clientId, sequence: index + 1 }),
  );

  const errorCounts = countDeliveryErrors(sentMessages, stored);

  expect(errorCounts).toEqual({ lost: 0, duplicated: 0, outOfOrder: 0, ...expected });
});
