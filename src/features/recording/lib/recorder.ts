import { createStore } from 'zustand/vanilla';

import type { VoiceInput } from '@/features/outbox';
import type { Playback } from '@/features/playback';
import type { FileDirectory } from '@/shared/services/files';
import type { MicrophoneBuffer, MicrophoneService } from '@/shared/services/microphone';

import { MAX_DURATION_MS, MIN_DURATION_MS, Recording, type RecordingTarget } from './recording';
import { toMeterLevels } from './signal/levels';
import type { VoiceFilter } from './signal/voice-filters';
import type { ReplyParent, VoiceDrafts } from './voice-drafts';

export const BUFFER_INTERVAL_MS = 100;
/** The phones report no event when a call or an alarm takes the microphone: buffers just stop. */
export const BUFFER_TIMEOUT_MS = 3000;
const METER_LENGTH = 64;

export type RecorderPhase = 'idle' | 'authorizing' | 'holding' | 'locked' | 'sending';

export type RecorderNotice =
  | 'tooShort'
  | 'limitReached'
  | 'interrupted'
  | 'permissionDenied'
  | 'microphoneUnavailable'
  | 'saveFailed';

export type RecorderState = {
  phase: RecorderPhase;
  /** The conversation that `phase` and `notice` belong to. */
  conversationId: string | null;
  notice: RecorderNotice | null;
};

export type RecorderOptions = {
  microphone: MicrophoneService;
  drafts: VoiceDrafts;
  outboxDirectory: FileDirectory;
  playback: Pick<Playback, 'suspend' | 'isSuspended'>;
  sendVoice: (voice: VoiceInput) => void;
  createId: () => string;
};

/** The app's one recorder. A recording is a draft on disk from its first second on. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({
    phase: 'idle',
    conversationId: null,
    notice: null,
  }));
  /** Changes with every buffer. `levels` holds the latest meter levels, from 0 to 1. */
  readonly meter = createStore(() => ({ durationMs: 0, levels: [] as number[] }));

  private recording: Recording | null = null;
  private closeMicrophone?: () => Promise<void>;
  private microphoneClosed: Promise<void> = Promise.resolve();
  private bufferTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: RecorderOptions) {}

  get drafts(): VoiceDrafts {
    return this.options.drafts;
  }

  async start(target: RecordingTarget, phase: 'holding' | 'locked' = 'holding'): Promise<void> {
    const { microphone, drafts, playback, createId } = this.options;
    const { conversationId } = target;
    if (this.getPhase() !== 'idle' || drafts.get(conversationId)) return;

    const recording = new Recording(createId(), target);
    this.recording = recording;
    this.state.setState({ phase: 'authorizing', conversationId, notice: null });
    try {
      const [permission] = await Promise.all([microphone.getPermission(), this.microphoneClosed]);
      if (permission !== 'granted') {
        // The prompt takes the touch away from the button, so recording waits for the next press.
        this.finish(null);
        const isGranted = permission === 'undetermined' && (await microphone.requestPermission());
        this.state.setState({ notice: isGranted ? 'tooShort' : 'permissionDenied' });
      } else if (this.recording === recording) {
        if (playback.isSuspended()) throw new Error('A call holds the microphone');
        if (this.getPhase() === 'authorizing') this.state.setState({ phase });
        await this.openMicrophone(recording);
      }
    } catch {
      if (this.recording === recording) this.finish('microphoneUnavailable');
    }
  }

  lock(): void {
    if (this.recording) this.state.setState({ phase: 'locked' });
  }

  setParent(conversationId: string, parent: ReplyParent | null): void {
    if (this.recording?.target.conversationId === conversationId)
      this.recording.target.parent = parent;
    const draft = this.drafts.get(conversationId);
    if (draft) this.drafts.save({ ...draft, parent });
  }

  /** Ends the recording and keeps it as a draft. */
  stop(): void {
    if (this.recording)
      this.finish(this.recording.durationMs < MIN_DURATION_MS ? 'tooShort' : null);
  }

  /** Like `stop`, for an end that the user did not ask for. */
  interrupt(): void {
    if (!this.recording) return;
    this.finish(this.recording.durationMs < MIN_DURATION_MS ? null : 'interrupted');
  }

  /** Deletes the conversation's recording or draft. */
  discard(conversationId: string): void {
    if (this.recording?.target.conversationId === conversationId) this.releaseRecording();
    else if (this.getPhase() !== 'idle') return;
    this.drafts.remove(conversationId);
    this.state.setState({ phase: 'idle', notice: null });
  }

  /** Moves the conversation's recording or draft to the outbox, and resolves to whether it did. */
  async send(
    conversationId: string,
    { filter, language }: { filter: VoiceFilter; language: string },
  ): Promise<boolean> {
    const { drafts, outboxDirectory, sendVoice } = this.options;
    if (this.recording?.target.conversationId === conversationId) this.stop();
    const draft = drafts.get(conversationId);
    if (!draft || this.getPhase() !== 'idle') return false;

    this.state.setState({ phase: 'sending', conversationId, notice: null });
    try {
      const { wav, durationMs, waveform } = await drafts.encode(draft, filter);
      const fileName = `${draft.id}.wav`;
      await outboxDirectory.write(fileName, wav);
      const { parent } = draft;
      sendVoice({ conversationId, parent, fileName, durationMs, waveform, filter, language });
    } catch {
      this.state.setState({ phase: 'idle', notice: 'saveFailed' });
      return false;
    }
    drafts.remove(conversationId);
    this.state.setState({ phase: 'idle' });
    return true;
  }

  dismissNotice(): void {
    this.state.setState({ notice: null });
  }

  /** Clears the refusal notice once the user has allowed the microphone in the system settings. */
  async refreshPermission(): Promise<void> {
    if (this.state.getState().notice !== 'permissionDenied') return;
    if ((await this.options.microphone.getPermission()) === 'granted') this.dismissNotice();
  }

  private getPhase(): RecorderPhase {
    return this.state.getState().phase;
  }

  private async openMicrophone(recording: Recording): Promise<void> {
    const { microphone, drafts, playback } = this.options;
    drafts.remove(recording.target.conversationId);
    const resumePlayback = playback.suspend();
    const capture = microphone.start((buffer) => {
      if (this.recording === recording) this.handleBuffer(recording, buffer);
    });
    // The user can release the button before the microphone has opened.
    this.closeMicrophone = () =>
      capture
        .then(({ stop }) => stop())
        .catch(() => undefined)
        .finally(resumePlayback);
    await capture;
    if (this.recording === recording) this.restartBufferTimer();
  }

  private handleBuffer(recording: Recording, buffer: MicrophoneBuffer): void {
    const { drafts } = this;
    const previousSeconds = Math.floor(recording.durationMs / 1000);
    drafts.appendSamples(recording.target.conversationId, recording.addBuffer(buffer)).catch(() => {
      if (this.recording === recording) this.finish('saveFailed');
    });

    const { durationMs, amplitudes } = recording;
    this.meter.setState({ durationMs, levels: toMeterLevels(amplitudes.slice(-METER_LENGTH)) });
    this.restartBufferTimer();
    if (durationMs >= MAX_DURATION_MS) this.finish('limitReached');
    else if (Math.floor(durationMs / 1000) > previousSeconds) drafts.save(recording.toDraft());
  }

  private restartBufferTimer(): void {
    clearTimeout(this.bufferTimer);
    this.bufferTimer = setTimeout(() => {
      const hasAudio = (this.recording?.durationMs ?? 0) >= MIN_DURATION_MS;
      this.finish(hasAudio ? 'interrupted' : 'microphoneUnavailable');
    }, BUFFER_TIMEOUT_MS);
  }

  /** Ends the recording, and keeps it as a draft if it is long enough. */
  private finish(notice: RecorderNotice | null): void {
    const { drafts } = this;
    const recording = this.releaseRecording();
    if (recording && recording.durationMs >= MIN_DURATION_MS) {
      drafts.save(recording.toDraft());
      drafts.setEncoded(recording.id, recording.target.filter, recording.encoder.finish());
    } else if (recording) {
      drafts.remove(recording.target.conversationId);
    }
    this.state.setState({ phase: 'idle', notice });
  }

  /** The one exit path: it closes the microphone, which also restores the playback mode. */
  private releaseRecording(): Recording | null {
    const { recording, closeMicrophone } = this;
    this.recording = null;
    this.closeMicrophone = undefined;
    clearTimeout(this.bufferTimer);
    if (closeMicrophone) this.microphoneClosed = closeMicrophone();
    this.meter.setState({ durationMs: 0, levels: [] });
    return recording;
  }
}
