import shutil

import pytest

from murmo.engines.models.store import ModelStore
from murmo.engines.process_inference import ProcessInference
from murmo.engines.translation.checks import is_translation_plausible
from murmo.engines.translation.protected_spans import PROTECTED_SPAN_PATTERN, mask_spans
from murmo.engines.translation.segmentation import split_long_sentence


@pytest.fixture
def translate(inference):
    return lambda text: inference.translate(text, "en", "pt")


async def test_translates_english_to_portuguese(translate):
    assert await translate("The house is red.") == "A casa é vermelha."


async def test_translates_portuguese_to_english(inference):
    assert await inference.translate("A casa é vermelha.", "pt", "en") == "The house is red."


async def test_keeps_both_clauses_around_an_emoji(translate):
    before, after = (await translate("Cake is ready 🎂 Bring two forks.")).split(" 🎂 ")

    assert "bolo" in before
    assert "dois garfos" in after


@pytest.mark.parametrize("text", ["👍🏽", "👨‍👩‍👧 🇧🇷", "????", "{0}", "12:30", "hahaha :)", " "])
async def test_text_without_words_is_unchanged(translate, text):
    assert await translate(text) == text


@pytest.mark.parametrize(
    ("template", "span"),
    [
        ("Menu: {}", "https://example.com/red-house?day=2"),
        ("Read this ({}) before dinner.", "https://example.com/wiki/Red_(house)"),
        ("LOOK AT {} NOW", "www.example.com/Red"),
        ("Write to {} today.", "red.house@example.com"),
        ("The template has {} in it.", "{0}"),
        ("My old {} is broken.", "X1"),
        ("The ticket costs {}.", "£3"),
        ("I had lunch with {}.", "Łukasz"),
        ("The sign says {} in red.", "你好"),
        ("We loved it {}", "#summer"),
    ],
)
async def test_keeps_a_protected_span_byte_for_byte(translate, template, span):
    translation = await translate(template.format(span))

    assert translation.count(span) == 1
    assert "X1" not in translation.replace(span, "")


async def test_adds_no_mark_after_a_final_url(translate):
    assert (await translate("the menu is at https://example.com/menu")).endswith("/menu")


async def test_keeps_each_handle_once_and_shows_no_placeholder(translate):
    translation = await translate("Ask @lena_p and @tom_r")

    assert translation.startswith("Pergunte")
    assert (translation.count("@lena_p"), translation.count("@tom_r")) == (1, 1)
    assert "X" not in translation


async def test_keeps_numbers(translate):
    translation = await translate("Door code 550918, room 12")

    assert "porta 550918" in translation
    assert "quarto 12" in translation


async def test_keeps_line_breaks_and_list_markers(translate):
    assert await translate("Buy:\n\n- milk\n- eggs") == "Comprar:\n\n- Leite\n- Ovos"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Green", "verde"), ("ok", "ok"), ("Hello", "olá"), ("thank you", "obrigado.")],
)
async def test_adds_nothing_to_a_short_reply(translate, text, expected):
    assert (await translate(text)).lower() == expected


async def test_does_not_replace_a_sentence_with_a_memorized_one(translate):
    assert await translate("The location is wrong.") == "A localização está errada."


async def test_keeps_the_name_after_a_stock_reply(translate):
    assert await translate("Thank you, Maria.") == "Obrigado, Maria."


async def test_a_lone_no_stays_a_no(inference):
    assert await inference.translate("não", "pt", "en") == "No"


@pytest.mark.parametrize(
    ("chat_text", "tidy_text"),
    [
        ("WHERE ARE YOU?", "Where are you?"),
        ("the food was AMAZING", "The food was amazing."),
        ("see you at noon", "See you at noon."),
        ("are you coming to london on monday", "Are you coming to London on Monday?"),
        ("thanks maria", "Thanks, Maria."),
        ("if it rains we stay home", "If it rains, we stay home."),
        ("you like it don't you", "You like it, don't you?"),
        ("you don't mind do you", "You don't mind, do you?"),
        ("anna can i borrow your car", "Anna can I borrow your car?"),
        ("you think he will come", "You think he will come?"),
        ("should be there soon", "Should be there soon."),
        ("unfortunately we lost the game", "Unfortunately, we lost the game."),
        ("where r u", "Where are you?"),
        ("sry i cant come 2nite", "Sorry, I can't come tonight."),
        ("running late", "I'm running late."),
        ("I’m sooo tired.", "I'm so tired."),
    ],
)
async def test_chat_text_translates_like_tidy_text(translate, chat_text, tidy_text):
    assert await translate(chat_text) == await translate(tidy_text)


async def test_keeps_the_end_of_a_long_run_without_punctuation(translate):
    run = "we walked to the market and then we talked about the trip with my sister and "

    assert "abacaxi" in await translate(run * 20 + "finally we bought a pineapple")


def test_splits_a_long_sentence_after_a_clause():
    first_clause = "word " * 29 + "end,"

    assert next(split_long_sentence(first_clause + " word" * 30)) == first_clause


def test_splits_a_long_sentence_without_spaces():
    assert list(split_long_sentence("字" * 250)) == ["字" * 100, "字" * 100, "字" * 50]


@pytest.mark.parametrize(
    "translation",
    ["Quarto 13, por favor.", "Quarto, por favor.", "Quarto 12 por por por por por favor.", ", ,"],
    ids=["changed number", "lost number", "loop", "no words"],
)
def test_rejects_an_untrustworthy_translation(translation):
    assert not is_translation_plausible("Room 12, please.", translation)


@pytest.mark.parametrize(
    ("source", "translation"), [("At 5pm.", "Às 17h."), ("1,200.50 meters", "1.200,50 metros")]
)
def test_accepts_a_number_in_local_notation(source, translation):
    assert is_translation_plausible(source, translation)


@pytest.mark.parametrize("translation", ["X1", "X1 X2 X2", "X1 X3"])
def test_rejects_lost_repeated_or_invented_placeholders(translation):
    assert mask_spans("@ana @tom", PROTECTED_SPAN_PATTERN).restore_spans(translation) is None


async def test_a_pair_without_models_has_no_translation(inference):
    assert not inference.can_translate("en", "es")
    assert await inference.translate("Good morning.", "en", "es") is None


async def test_pivots_through_english(model_directory, tmp_path):
    # The English to Portuguese weights, labelled Italian, make the second step of a real pivot.
    installed = ModelStore(model_directory).get_translation_models()
    for pair, target_language in ((("pt", "en"), "en"), (("en", "pt"), "it")):
        manifest = installed[pair].manifest.model_copy(update={"target_language": target_language})
        with ModelStore(tmp_path).install_model(manifest) as directory:
            shutil.copytree(installed[pair].directory, directory, dirs_exist_ok=True)
    inference = ProcessInference(tmp_path)

    try:
        translation = await inference.translate("@ana, o automóvel é vermelho.", "pt", "it")
    finally:
        await inference.stop()

    assert translation == "@ana, o carro é vermelho."
