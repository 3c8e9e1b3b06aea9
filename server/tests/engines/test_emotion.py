import os
import subprocess
import sys

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from murmo.engines.emotion import Emotion, detect_emotion
from murmo.engines.emotion.classifier import MIN_SCORE


def classify(text):
    return detect_emotion(text, text).emotion


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I'm so happy for you, congratulations!", Emotion.JOY),
        ("Feeling relaxed and peaceful by the lake", Emotion.CALM),
        ("Let's go, I'm pumped for the race!", Emotion.ENERGY),
        ("I feel so lonely and sad tonight", Emotion.SADNESS),
        ("I'm furious, they lied to us", Emotion.ANGER),
        ("Wait, what?! I can't believe it", Emotion.SURPRISE),
        ("The train leaves at 6 from platform 2", Emotion.NEUTRAL),
    ],
)
def test_a_plainly_stated_emotion_is_detected(text, expected):
    assert classify(text) is expected


@pytest.mark.parametrize(
    ("text", "negated_emotion"),
    [
        ("I am not sad", Emotion.SADNESS),
        ("i'm not angry, just asking what time", Emotion.ANGER),
        ("no surprise there", Emotion.SURPRISE),
        ("they aren’t happy with the offer", Emotion.JOY),
        ("i dont feel calm at all", Emotion.CALM),
    ],
)
def test_a_negated_emotion_is_not_detected(text, negated_emotion):
    assert classify(text) is not negated_emotion


@pytest.mark.parametrize("text", ["I'm not excited about tomorrow", "oh great, another delay"])
def test_negated_or_sarcastic_enthusiasm_is_neither_joy_nor_energy(text):
    assert classify(text) not in (Emotion.JOY, Emotion.ENERGY)


def test_a_negation_that_intensifies_keeps_its_emotion():
    assert classify("I couldn't be happier for them") is Emotion.JOY


@pytest.mark.parametrize("text", ["dad is in hospital", "the funeral is on Friday"])
def test_bad_news_is_sadness_or_neutral(text):
    assert classify(text) in (Emotion.SADNESS, Emotion.NEUTRAL)


@pytest.mark.parametrize(
    "text",
    [
        "Happy Street, number 12",
        "I think the blue one is cheaper",
        "https://example.com/i-love-this-so-much",
        "ask @angry_bob",
    ],
)
def test_a_factual_message_is_neutral(text):
    assert classify(text) is Emotion.NEUTRAL


@pytest.mark.parametrize("text", ["ok thanks!", "Thank you.", "thanks for the lift"])
def test_a_plain_acknowledgement_is_neutral(text):
    assert classify(text) is Emotion.NEUTRAL


def test_warm_thanks_are_joy():
    assert classify("thank you so much, I absolutely love it!") is Emotion.JOY


@pytest.mark.parametrize(
    "text", ["is he angry?", "is your sister upset with me?", "was Tom happy?"]
)
def test_a_question_about_an_emotion_is_neutral(text):
    assert classify(text) is Emotion.NEUTRAL


@pytest.mark.parametrize("text", ["", "   ", "550918", "Встреча в пять", "明日は駅で"])
def test_text_without_english_words_or_emoji_is_neutral(text):
    assert classify(text) is Emotion.NEUTRAL


@pytest.mark.parametrize(
    ("original_text", "expected"),
    [("Встреча 😡", Emotion.ANGER), ("😢", Emotion.SADNESS), ("💪🏽", Emotion.ENERGY)],
)
def test_emoji_of_the_original_count_without_a_translation(original_text, expected):
    assert detect_emotion("", original_text).emotion is expected


@pytest.mark.parametrize("text", ["¿Dónde estás???", "Мы здесь!!", "ВСТРЕЧА В ПЯТЬ..."])
def test_punctuation_alone_gives_no_emotion(text):
    assert detect_emotion("", text).emotion is Emotion.NEUTRAL


def test_a_long_transcript_is_classified_with_its_ending():
    text = "the bus goes past the station and then turns left. " * 40 + "I am so furious with them"

    assert detect_emotion(text, text) != detect_emotion(text[:-25], text[:-25])


def test_detection_limits_blas_to_one_thread():
    script = (
        "from murmo.engines.emotion import detect_emotion; detect_emotion('hi', 'hi');"
        "from threadpoolctl import threadpool_info;"
        "assert all(pool['num_threads'] == 1 for pool in threadpool_info())"
    )
    environment = {**os.environ, "OPENBLAS_NUM_THREADS": "4"}

    assert subprocess.run([sys.executable, "-c", script], env=environment).returncode == 0


@settings(deadline=None)
@given(st.text())
def test_any_text_has_a_probability_and_is_neutral_under_the_threshold(text):
    result = detect_emotion(text, text)

    assert 0 <= result.score <= 1
    assert result.score >= MIN_SCORE or result.emotion is Emotion.NEUTRAL
