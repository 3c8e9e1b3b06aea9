import fc from 'fast-check';

import { ApiError } from '@/shared/api';

import { OWN_ID, PEER_ID } from './builders';
import { FakeServer } from './fake-server';
import { createSessionServices } from './test-account';
import { advanceTime, startTestClient } from './test-client';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270104);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 150);
const TIMEOUT_MS = 1000 * RUN_COUNT;
const CONVERSATION_IDS = ['long', 'short'];
const ANCHORS = ['latest', 30];
const EMOTIONS = ['neutral', 'neutral', 'neutral', 'joy', 'anger', null];

/** Holds back events and HTTP responses, so that each step chooses what arrives next. */
function createSimulation() {
  const server = new FakeServer(CONVERSATION_IDS);
  for (let index = 0; index < 120; index += 1) server.postMessage('long');
  server.postMessage('short');

  const events = [];
  const responses = [];
  const delayResponse = (handleRequest) => (request) => {
    const result = (async () => handleRequest(request))();
    result.catch(() => undefined);
    return new Promise((resolve, reject) =>
      responses.push({
        deliver: () => resolve(result),
        fail: () => reject(new ApiError('timeout')),
      }),
    );
  };
  const routes = Object.fromEntries(
    Object.entries(server.routes).map(([name, handler]) => [name, delayResponse(handler)]),
  );
  const services = createSessionServices();
  const simulation = { server, events, responses, closeFunctions: [] };
  simulation.startClient = () => {
    simulation.client = startTestClient(server, services, routes);
    server.onEvent = (event) => events.push(event);
  };
  simulation.startClient();
  return simulation;
}

const takeItem = (items, index) => items.splice(index % items.length, 1)[0];
const pickSequence = (server, id, index) => {
  const count = server.getMessages(id).length;
  // Even indexes choose among the newest messages, which the preview and the emotion depend on.
  return count - (index % (index % 2 === 0 ? Math.min(count, 6) : count));
};
const deliverEvent = ({ client }, event) =>
  event && client.socket.receive(event.name, event.payload);

const CHANGE_STEPS = {
  post: ({ server }, id, index) =>
    server.postMessage(id, {
      senderId: index % 5 === 0 ? OWN_ID : PEER_ID,
      emotion: EMOTIONS[index % EMOTIONS.length],
    }),
  reply: ({ server }, id, index) =>
    server.postMessage(id, { parentId: `${id}/${pickSequence(server, id, index)}` }),
  postBurst: ({ server }, id, index) => {
    for (let count = 0; count < index % 250; count += 1) server.postMessage(id);
  },
  change: ({ server }, id, index) =>
    server.changeMessage(id, pickSequence(server, id, index), {
      emotion: EMOTIONS[index % EMOTIONS.length],
      reactions: { [PEER_ID]: `${index}` },
    }),
  delete: ({ server }, id, index) => server.deleteMessage(id, pickSequence(server, id, index)),
  toggleMembership: ({ server }, id) => server.setMembership(id, !server.isMember(id)),
  readElsewhere: ({ server }, id, index) =>
    server.isMember(id) && server.markRead(id, pickSequence(server, id, index)),
  pinElsewhere: ({ server }, id, index) =>
    server.isMember(id) && server.setPinned(id, index % 2 === 0),
  open: ({ client, closeFunctions }, id, index) =>
    closeFunctions.push(client.openTimeline(id, ANCHORS[index % 2])),
  close: ({ closeFunctions }, _id, index) => takeItem(closeFunctions, index)?.(),
  loadPage: ({ client }, id, index) =>
    void client.messages
      .loadPage(id, ANCHORS[index % 2], index % 3 === 0 ? 'after' : 'before')
      .catch(() => undefined),
  read: ({ client }, id, index) =>
    client.conversations.markRead(id, client.getMessages(id)?.at(-1 - (index % 3))?.sequence ?? 0),
  deliverNextEvent: (simulation) => deliverEvent(simulation, simulation.events.shift()),
  deliverAllEvents: (simulation) =>
    simulation.events.splice(0).forEach((event) => deliverEvent(simulation, event)),
  deliverResponse: ({ responses }, _id, index) => takeItem(responses, index)?.deliver(),
};

const FAULT_STEPS = {
  deliverAnyEvent: (simulation, _id, index) =>
    deliverEvent(simulation, takeItem(simulation.events, index)),
  repeatEvent: (simulation, _id, index) =>
    deliverEvent(simulation, simulation.events[index % simulation.events.length]),
  loseEvent: ({ events }, _id, index) => takeItem(events, index),
  loseAllEvents: ({ events }) => events.splice(0),
  failResponse: ({ responses }, _id, index) => takeItem(responses, index)?.fail(),
  restartApp: (simulation) => {
    simulation.closeFunctions.splice(0).forEach((close) => close());
    simulation.client.stop();
    simulation.responses.splice(0);
    simulation.startClient();
  },
};

const STEP_WEIGHTS = { deliverResponse: 10, deliverNextEvent: 4, post: 3, change: 3, loadPage: 2 };

function generateSteps(steps) {
  const names = Object.keys(steps).flatMap((name) => Array(STEP_WEIGHTS[name] ?? 1).fill(name));
  const step = fc.tuple(
    fc.constantFrom(...names),
    fc.constantFrom(...CONVERSATION_IDS),
    fc.nat(999),
  );
  return fc.array(step, { maxLength: 80, size: 'max' });
}

/** Delivers everything that is held back. Fails if the client never stops sending requests. */
async function waitUntilIdle(simulation) {
  for (let round = 0; round < 100; round += 1) {
    CHANGE_STEPS.deliverAllEvents(simulation);
    simulation.responses.splice(0).forEach((response) => response.deliver());
    await advanceTime(20_000);
    if (simulation.events.length + simulation.responses.length === 0) return;
  }
  throw new Error('The client still sends requests after 100 rounds');
}

function expectStateToEqualServer({ server, client }) {
  // A change to a message that the account may not read takes a revision but sends it no event.
  const omitRevision = ({ revision: _revision, ...conversation }) => conversation;
  expect(client.conversations.cache.getList().map(omitRevision)).toEqual(
    server.listConversations().map(omitRevision),
  );

  for (const id of CONVERSATION_IDS) {
    const firstSequence = client.getConversation(id)?.firstSequence ?? Infinity;
    const readable = server.getMessages(id).filter(({ sequence }) => sequence >= firstSequence);
    if (!server.isMember(id)) expect(client.messages.timelines.getAll(id)).toEqual([]);

    for (const { messages, parents, hasOlder, hasNewer } of client.messages.timelines.getAll(id)) {
      const start = hasOlder ? messages[0].sequence : 0;
      const end = hasNewer ? messages.at(-1).sequence : Infinity;
      expect(messages).toEqual(
        readable.filter(({ sequence }) => sequence >= start && sequence <= end),
      );
      for (const parent of Object.values(parents)) {
        expect(parent).toEqual(readable.find((message) => message.id === parent.id));
      }
    }
  }
}

function checkConvergence(steps, { reconnects }) {
  const property = fc.asyncProperty(generateSteps(steps), async (sequence) => {
    const simulation = createSimulation();
    try {
      for (const [name, id, index] of sequence) {
        steps[name](simulation, id, index);
        await advanceTime();
      }
      if (reconnects) {
        simulation.client.services.network.setOnline(false);
        simulation.events.splice(0);
        simulation.client.services.network.setOnline(true);
      }
      await waitUntilIdle(simulation);
      expectStateToEqualServer(simulation);
    } finally {
      simulation.client.stop();
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

jest.setTimeout(TIMEOUT_MS);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('any order, repetition or loss of events, then a reconnect, equals a fresh fetch', async () => {
  await checkConvergence({ ...CHANGE_STEPS, ...FAULT_STEPS }, { reconnects: true });
});

test('events that race with responses equal a fresh fetch without a reconnect', async () => {
  await checkConvergence(CHANGE_STEPS, { reconnects: false });
});
