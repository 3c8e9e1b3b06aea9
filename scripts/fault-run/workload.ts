import { setTimeout as sleep } from 'node:timers/promises';

import { synthesizeSpeech } from '../../e2e/support/speech';
import type { Phone } from './phone';

const VOICE_MESSAGE_INTERVAL = 50;
const FAULT_INTERVAL_MS = 400;

export interface SentMessage {
  clientId: string;
  conversationId: string;
  senderId: string;
}

const pickRandom = <T>(items: readonly T[]): T => items[Math.floor(Math.random() * items.length)]!;

/** Queues messages on random phones, and injects faults into their connections. */
export class Workload {
  /** In the order of queueing. */
  readonly sentMessages: SentMessage[] = [];
  readonly faultCounts = {
    droppedConnections: 0,
    lostResponses: 0,
    offlinePeriods: 0,
    appRestarts: 0,
  };
  private readonly speech = synthesizeSpeech('The train leaves at seven.');

  constructor(private readonly phones: Phone[]) {}

  getUnsentCount(): number {
    const entries = this.phones.flatMap((phone) => phone.getApp().outbox.entries.getState());
    return entries.filter(({ errorCode }) => errorCode === null).length;
  }

  async queueMessage(): Promise<void> {
    const phone = pickRandom(this.phones);
    const conversationId = pickRandom(phone.conversationIds);
    const index = this.sentMessages.length;
    const clientId =
      index % VOICE_MESSAGE_INTERVAL === 0
        ? await this.queueVoice(phone, conversationId, `${index}.wav`)
        : phone.getApp().outbox.sendText({ conversationId, text: `This is message ${index}` });
    this.sentMessages.push({ clientId, conversationId, senderId: phone.user.id });
  }

  /** Injects one fault into a phone that is sending, then lets it take effect. */
  async injectFault(): Promise<void> {
    const sendingPhones = this.phones.filter((phone) => {
      const { account, outbox } = phone.getApp();
      return account.realtime.isConnected && outbox.entries.getState().length > 0;
    });
    const faultNames = Object.keys(this.faultCounts) as (keyof typeof this.faultCounts)[];
    const faultName = pickRandom([...faultNames, 'lostResponses' as const]);
    const phone = sendingPhones.length > 0 ? pickRandom(sendingPhones) : undefined;

    if (phone) {
      this.faultCounts[faultName] += 1;
      if (faultName === 'droppedConnections') phone.proxy.dropConnections();
      if (faultName === 'lostResponses') await phone.proxy.loseResponses(FAULT_INTERVAL_MS);
      if (faultName === 'offlinePeriods') phone.services.network.setOnline(false);
      if (faultName === 'appRestarts') await phone.restartApp();
    }
    await sleep(FAULT_INTERVAL_MS);
    phone?.services.network.setOnline(true);
  }

  private async queueVoice(phone: Phone, conversationId: string, fileName: string) {
    await phone.services.files.openDirectory(phone.user.id, 'outbox').write(fileName, this.speech);
    return phone.getApp().outbox.sendVoice({
      conversationId,
      fileName,
      durationMs: 2000,
      waveform: [],
      filter: 'none',
      language: 'en',
    });
  }
}
