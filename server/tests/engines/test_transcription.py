import asyncio

import numpy as np
import pytest

from murmo.engines.audio import SAMPLE_RATE, resample_audio
from murmo.engines.inference import UnsupportedLanguageError
from murmo.engines.transcription.chunking import MAX_CHUNK_SECONDS, Span, plan_chunks
from murmo.engines.transcription.recognizer import remove_decoder_loop
from murmo.engines.voice_filters import VoiceFilter, reverse_voice_filter
from tests.support.speech import create_silence, synthesize_samples

SENTENCE = "We are having dinner in the garden this evening."


def create_hiss(seconds, level=0.05):
    noise = np.random.default_rng(0).normal(0, level, round(seconds * SAMPLE_RATE))
    return noise.astype(np.float32)


def repeat_speech(seconds):
    sentence = np.concatenate([synthesize_samples(SENTENCE), create_silence(0.6)])
    return np.resize(sentence, round(seconds * SAMPLE_RATE))


def add_echo(samples):
    delay = SAMPLE_RATE // 4
    echoed = samples.copy()
    for index in range(delay, len(echoed)):
        echoed[index] += 0.45 * echoed[index - delay]
    return echoed


@pytest.fixture
def transcribe(inference):
    async def transcribe(samples, voice_filter=VoiceFilter.NONE):
        return (await inference.transcribe(samples, "en", voice_filter)).lower()

    return transcribe


async def test_transcribes_a_sentence(transcribe):
    assert await transcribe(synthesize_samples(SENTENCE)) == SENTENCE.lower()


@pytest.mark.parametrize(
    "samples",
    [create_silence(4), create_hiss(4), create_hiss(4, level=0.0005), create_silence(0)],
    ids=["silence", "hiss", "faint hiss", "no samples"],
)
async def test_audio_without_speech_gives_no_words(transcribe, samples):
    assert await transcribe(samples) == ""


async def test_silence_after_a_recording_cut_off_mid_word_gives_no_words(transcribe):
    await transcribe(synthesize_samples(SENTENCE)[: 2 * SAMPLE_RATE])

    assert await transcribe(create_silence(4)) == ""


@pytest.mark.parametrize("phrase", ["thank you", "no"])
async def test_keeps_a_short_reply(transcribe, phrase):
    samples = np.concatenate([create_silence(1), synthesize_samples(phrase), create_silence(2)])

    assert (await transcribe(samples)).strip(".!") == phrase


async def test_transcribes_a_recording_with_no_pause_at_its_edges(transcribe):
    text = "i am so happy to see you at the beach tomorrow"

    assert (await transcribe(synthesize_samples(text))).strip(".") == text


async def test_transcribes_a_very_quiet_recording(transcribe):
    assert "dinner in the garden" in await transcribe(synthesize_samples(SENTENCE) / 100)


async def test_keeps_the_last_word_of_a_180_second_recording(transcribe):
    ending = np.concatenate([create_silence(0.5), synthesize_samples("Please buy a pineapple")])
    samples = np.concatenate([repeat_speech(180), ending])[-180 * SAMPLE_RATE :]

    transcript = await transcribe(samples)

    assert transcript.strip(".").endswith("pineapple")


async def test_keeps_the_words_on_both_sides_of_a_long_pause(transcribe):
    parts = [synthesize_samples(SENTENCE), create_silence(30), synthesize_samples("Bring a chair.")]

    transcript = await transcribe(np.concatenate(parts))

    assert transcript.startswith(f"{SENTENCE.lower()} bring ")
    assert transcript.endswith(" chair.")


async def test_long_recordings_do_not_hold_up_a_short_one_or_a_translation(inference, transcribe):
    long_tasks = [asyncio.create_task(transcribe(repeat_speech(180))) for _ in range(2)]
    await asyncio.sleep(0.2)

    await transcribe(synthesize_samples(SENTENCE))
    await inference.translate("Good morning.", "en", "pt")

    assert not any(task.done() for task in long_tasks)
    for task in long_tasks:
        task.cancel()
    await asyncio.wait(long_tasks)


async def test_refuses_a_language_without_a_model(inference):
    with pytest.raises(UnsupportedLanguageError, match="'pt'"):
        await inference.transcribe(synthesize_samples(SENTENCE), "pt", VoiceFilter.NONE)


async def test_transcribes_through_the_echo_filter(transcribe):
    samples = add_echo(synthesize_samples(SENTENCE))

    assert await transcribe(samples, VoiceFilter.ECHO) == SENTENCE.lower()


@pytest.mark.parametrize(
    ("voice_filter", "semitones"), [(VoiceFilter.CHIPMUNK, 6), (VoiceFilter.DEEP, -4)]
)
def test_reversal_restores_the_pitch(voice_filter, semitones):
    tone = np.sin(2 * np.pi * 200 * np.arange(SAMPLE_RATE) / SAMPLE_RATE).astype(np.float32)
    shifted = resample_audio(tone, source_rate=round(SAMPLE_RATE * 2 ** (semitones / 12)))

    restored = reverse_voice_filter(shifted, voice_filter)

    frequency = np.abs(np.fft.rfft(restored)).argmax() * SAMPLE_RATE / len(restored)
    assert frequency == pytest.approx(200, abs=2)


def test_cuts_long_speech_inside_a_pause():
    samples = np.concatenate([create_hiss(9), create_silence(0.5), create_hiss(9)])

    first, second = plan_chunks(samples, [Span(0, len(samples))])

    assert first.end == second.start
    assert 9 < first.end / SAMPLE_RATE < 9.5


def test_bounds_chunks_of_speech_without_pauses():
    samples = create_hiss(60)

    lengths = [end - start for start, end in plan_chunks(samples, [Span(0, len(samples))])]

    assert sum(lengths) == len(samples)
    assert max(lengths) <= MAX_CHUNK_SECONDS * SAMPLE_RATE


def test_removes_a_decoder_loop():
    assert remove_decoder_loop("Well, " + "I said so, " * 9 + "bye") == "Well, I said so, bye"


def test_keeps_repeated_digits():
    text = "The code is 0 0 0 0 0 0 0 0 0 0 0 0 again."

    assert remove_decoder_loop(text) == text
