/** Drives the app's outbox and sync against the real server while everything fails. */
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { createGroup, makeFriends } from '../../e2e/support/conversations';
import { createUser } from '../../e2e/support/users';
import { createBackend } from './backend';
import { type Phone, startPhone } from './phone';
import {
  countDeliveryErrors,
  countMissingAudio,
  countRepeatedSends,
  fetchAllMessages,
  isPhoneCurrent,
} from './verification';
import { Workload } from './workload';

const CLIENT_COUNT = 5;
const STAGE_TIMEOUT_MS = 180_000;

/** Returns when `isDone` holds or the stage times out. The final counts then show the failure. */
async function waitUntil(isDone: () => boolean | Promise<boolean>, pause = () => sleep(1000)) {
  const deadline = Date.now() + STAGE_TIMEOUT_MS;
  while (!(await isDone()) && Date.now() < deadline) await pause();
}

/** All users share a group, and the first has a direct conversation with each other one. */
async function startPhones(serverPort: number): Promise<[Phone, ...Phone[]]> {
  const owner = await createUser('Owner');
  const members = await Promise.all(
    Array.from({ length: CLIENT_COUNT - 1 }, () => createUser('Member')),
  );
  const group = await createGroup(owner, 'Fault run', members);
  const directIds: string[] = [];
  const memberPhones = [];
  for (const member of members) {
    const { id } = await makeFriends(owner, member);
    directIds.push(id);
    memberPhones.push(await startPhone(member, [group.id, id], serverPort));
  }
  return [await startPhone(owner, [group.id, ...directIds], serverPort), ...memberPhones];
}

/** Waits for the transcripts and for each phone's catch-up, then counts what is wrong. */
async function countErrors(phones: [Phone, ...Phone[]], workload: Workload) {
  const [owner] = phones;
  const fetchStoredMessages = async () =>
    (await Promise.all(owner.conversationIds.map((id) => fetchAllMessages(owner.user, id)))).flat();
  let stored = await fetchStoredMessages();
  const countUntranscribed = () =>
    stored.filter(({ kind, transcript }) => kind === 'voice' && !transcript).length;
  await waitUntil(async () => {
    stored = await fetchStoredMessages();
    return countUntranscribed() === 0;
  });

  let outdatedClients = 0;
  await waitUntil(async () => {
    const results = await Promise.all(phones.map((phone) => isPhoneCurrent(phone, stored)));
    outdatedClients = results.filter((isCurrent) => !isCurrent).length;
    return outdatedClients === 0;
  });

  const errorCounts = {
    ...countDeliveryErrors(workload.sentMessages, stored),
    untranscribed: countUntranscribed(),
    missingAudio: await countMissingAudio(owner, stored),
    outdatedClients,
  };
  return { errorCounts, repeatedSends: countRepeatedSends(phones, stored) };
}

async function runFaults(messageCount: number, killCount: number): Promise<boolean> {
  const startTime = Date.now();
  const backend = await createBackend();
  await backend.start();
  process.env.E2E_SERVER_URL = backend.url;
  const phones = await startPhones(backend.port);
  const workload = new Workload(phones);
  const injectFault = () => workload.injectFault();

  for (let round = 1; round <= killCount; round += 1) {
    while (workload.sentMessages.length < (messageCount * round) / killCount) {
      await workload.queueMessage();
    }
    // The kill comes while a third of a round's messages are still unsent.
    await waitUntil(() => workload.getUnsentCount() <= messageCount / killCount / 3, injectFault);
    await backend.kill();
    console.log(`Kill ${round} of ${killCount}, with ${workload.getUnsentCount()} messages unsent`);
    await backend.start();
  }
  await waitUntil(() => workload.getUnsentCount() === 0, injectFault);

  const { errorCounts, repeatedSends } = await countErrors(phones, workload);
  await backend.kill();
  await backend.dropDatabase();
  console.table({
    clients: CLIENT_COUNT,
    messages: workload.sentMessages.length,
    kills: killCount,
    ...workload.faultCounts,
    repeatedSends,
    ...errorCounts,
    seconds: Math.round((Date.now() - startTime) / 1000),
  });
  return Object.values(errorCounts).every((count) => count === 0);
}

const { values } = parseArgs({
  options: {
    messages: { type: 'string', default: '5000' },
    kills: { type: 'string', default: '20' },
  },
});
// An explicit exit runs the handlers that stop the server and the worker.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
void runFaults(Number(values.messages), Number(values.kills)).then((hasPassed) =>
  process.exit(hasPassed ? 0 : 1),
);
