import type { MicrophoneService } from '@/shared/services/microphone';

// Collects the 128-sample render quanta into 100 ms buffers, as the phones deliver them.
const WORKLET_SOURCE = `
registerProcessor('capture', class extends AudioWorkletProcessor {
  samples = [];
  process([input]) {
    this.samples.push(...(input[0] ?? []));
    if (this.samples.length >= sampleRate / 10) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    }
    return true;
  }
});`;

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function createBrowserMicrophone(): MicrophoneService {
  const workletUrl = URL.createObjectURL(new Blob([WORKLET_SOURCE], { type: 'text/javascript' }));
  let wasGranted = false;

  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      if (state !== 'prompt') return state;
      // A one-time grant leaves the state at "prompt".
      return wasGranted ? 'granted' : 'undetermined';
    },

    async requestPermission() {
      const stream = await openStream().catch(() => null);
      if (stream) closeStream(stream);
      wasGranted = stream !== null;
      return wasGranted;
    },

    async start(onBuffer) {
      const context = new AudioContext();
      await context.audioWorklet.addModule(workletUrl);
      const stream = await openStream();
      const node = new AudioWorkletNode(context, 'capture');
      node.port.onmessage = (event: MessageEvent<Float32Array>) =>
        onBuffer({ samples: event.data, sampleRate: context.sampleRate });
      context.createMediaStreamSource(stream).connect(node).connect(context.destination);

      return {
        async stop() {
          node.port.onmessage = null;
          closeStream(stream);
          await context.close();
        },
      };
    },
  };
}
