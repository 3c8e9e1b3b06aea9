import { useEffect } from 'react';

import { type Track, usePlayback } from '@/features/playback';
import { useServices } from '@/shared/services';

import { WAV_HEADER_LENGTH } from '../lib/signal/pcm';
import { encodeVoice } from '../lib/signal/voice-encoder';
import type { VoiceFilter } from '../lib/signal/voice-filters';
import type { VoiceDraft } from '../lib/voice-drafts';
import { useRecorder } from './recorder-provider';

/** 16 kHz mono speech, made with `flite -voice slt -t "Hi! This is how you will sound."`. */
const FILTER_SAMPLE: number = require('../assets/filter-sample.wav');

export function getPreviewTrackId(draft: VoiceDraft | null, filter: VoiceFilter): string {
  return `${draft?.id ?? 'sample'}-${filter}`;
}

/**
 * Returns a function that builds the track of `draft`, or else of a sample voice, through a
 * filter. A preview stops when the calling component unmounts.
 */
export function usePreviewTrack(draft: VoiceDraft | null): (filter: VoiceFilter) => Track {
  const { files } = useServices();
  const { drafts } = useRecorder();
  const playback = usePlayback();

  useEffect(
    () => () => {
      if (playback.getTrack()?.purpose === 'preview') playback.stop();
    },
    [playback],
  );

  async function encodeSample(filter: VoiceFilter) {
    const wav = await files.readAsset(FILTER_SAMPLE);
    return encodeVoice(wav.subarray(WAV_HEADER_LENGTH), filter);
  }

  return (filter) => ({
    id: getPreviewTrackId(draft, filter),
    title: '',
    purpose: 'preview',
    durationMs: draft?.durationMs,
    waveform: draft?.waveform,
    source: {
      kind: 'generated',
      createWav: async () =>
        (await (draft ? drafts.encode(draft, filter) : encodeSample(filter))).wav,
    },
  });
}
