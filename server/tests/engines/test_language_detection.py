import pytest

from murmo.engines.language_detection import detect_language


@pytest.mark.parametrize(
    ("text", "profile_language"),
    [("hey buddy", "en"), ("Green", "en"), ("pizza?", "en"), ("ok", "pt"), ("Maria", "es")],
)
def test_short_ambiguous_text_gets_the_profile_language(text, profile_language):
    assert detect_language(text, profile_language) == profile_language


@pytest.mark.parametrize(
    ("text", "profile_language", "expected"),
    [
        ("I'm outside, don't wait", "fr", "en"),
        ("WHERE ARE YOU?", "pt", "en"),
        ("Estou chegando em casa agora", "en", "pt"),
        ("أرسل PDF الآن!", "en", "ar"),
        ("ありがとう", "en", "ja"),
    ],
)
def test_clear_text_overrides_the_profile_language(text, profile_language, expected):
    assert detect_language(text, profile_language) == expected


def test_ignores_the_words_in_a_url():
    text = "olha https://example.com/the-best-things-you-should-know-about-the-weather"

    assert detect_language(text, "pt") == "pt"


@pytest.mark.parametrize("text", ["", "👍🏽", "????", "12:30", "https://example.com", "@tom_r :D"])
def test_text_without_words_has_no_language(text):
    assert detect_language(text, "en") is None
