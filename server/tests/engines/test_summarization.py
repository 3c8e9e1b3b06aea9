import pytest
from hypothesis import given
from hypothesis import strategies as st

from murmo.engines.summarization import Candidate, score_highlight, select_bullets
from murmo.engines.summarization.excerpts import MAX_EXCERPT_CHARACTERS

SMALL_TALK = ["morning!", "haha", "look at this sunset", "so pretty", "lol same", "👍", "classic"]
FACTS = [
    "The rent is due on Friday, 450 each",
    "Big news: Maria is pregnant!",
    "The plumber arrives tomorrow at 9am",
    "Reminder that everyone must bring a passport",
    "We booked the cabin for 12 March",
    "Heads up, the door code is 4471",
    "Choir rehearsal starts at 18:30 in room 4",
    "Please return the library books by Monday",
]
RAMBLING = "so I was walking along and thinking about all sorts of things, you know how it is. "


def create_chat(*texts):
    return [Candidate(("Ana", "Ben", "Cleo")[index % 3], text) for index, text in enumerate(texts)]


def summarize(*texts, variant=0):
    bullets = select_bullets(create_chat(*texts), viewer="Lena Park", variant=variant)
    return [bullet.text for bullet in bullets]


def test_facts_are_selected_over_small_talk():
    assert summarize(*SMALL_TALK, *FACTS[:4], *SMALL_TALK) == FACTS[:4]


def test_a_summary_has_at_most_six_bullets():
    assert len(summarize(*FACTS)) == 6


@pytest.mark.parametrize(
    ("plan", "revision"),
    [
        ("Dinner is on Saturday at 7pm", "Dinner has moved to Sunday at 6pm"),
        ("Let's meet at 7pm", "Actually make that 8pm"),
        ("Tickets are $30 each", "Correction: $35 each"),
        ("The picnic is on Sunday at noon", "The picnic is cancelled because of the rain"),
        ("Football training is at 5pm", "Football training is at 6pm"),
        ("The delivery comes on Tuesday", "They rang, it will be Thursday, not Tuesday"),
    ],
)
def test_a_revision_replaces_the_plan_that_it_supersedes(plan, revision):
    bullets = summarize(*FACTS[:2], plan, *SMALL_TALK[:2], revision, FACTS[3])

    assert bullets == [*FACTS[:2], revision, FACTS[3]]


def test_a_reply_supersedes_its_parent_without_naming_the_topic():
    chat = create_chat("The barbecue starts at 4pm", *SMALL_TALK * 2, *FACTS[:2])
    chat.append(Candidate("Ben", "Pushed to 6pm, the butcher is slow", parent_index=0))

    assert 0 not in [bullet.message_index for bullet in select_bullets(chat, viewer="Lena")]


def test_a_change_to_one_plan_keeps_an_unrelated_plan():
    assert FACTS[2] in summarize(FACTS[2], FACTS[1], "The yoga class has moved to 7pm")


def test_a_question_does_not_supersede_a_plan():
    plan = "Dinner is on Saturday at 7pm"

    assert plan in summarize(plan, "Could dinner be on Sunday instead?", *FACTS[:3])


@pytest.mark.parametrize(
    "follow_up",
    ["I can't make dinner on Saturday", "I'll be at the dinner on Saturday by 8pm"],
)
def test_one_members_own_schedule_does_not_supersede_the_plan(follow_up):
    plan = "Dinner is on Saturday at 7pm"

    assert plan in summarize(plan, follow_up, *FACTS[:3])


def test_a_personal_remark_with_a_time_ranks_below_the_groups_facts():
    remark = "I need to be up at 6 tomorrow"

    assert remark not in summarize(*FACTS[:6], remark)


def test_a_repeated_fact_appears_once():
    bullets = summarize(FACTS[0], "Rent due Friday, 450 each", *FACTS[1:4])

    assert sum("450" in bullet for bullet in bullets) == 1


@pytest.mark.parametrize("mention", ["Lena,", "lena", "@lena_p"])
def test_a_request_to_the_viewer_is_selected(mention):
    request = f"{mention} can you water the plants?"

    assert request in summarize(*FACTS, request)


def test_a_name_inside_another_word_does_not_address_the_viewer():
    request = "Helena, can you water the plants?"

    assert request not in summarize(*FACTS, request)


def test_a_fact_without_a_number_or_stock_phrase_is_selected():
    fact = "The landlord refused to renew the lease"

    assert fact in summarize(fact, *SMALL_TALK, *FACTS[:3], *SMALL_TALK)


def test_a_short_answer_to_a_question_is_selected():
    answer = "The smaller hall"

    assert answer in summarize(*FACTS[:3], "Which venue did we book?", answer, *SMALL_TALK)


def test_a_long_transcript_is_trimmed_to_the_sentence_that_matters():
    fact = "The flight leaves on Friday at 6:15."

    assert fact in summarize(RAMBLING * 3 + fact + " " + RAMBLING * 3, *FACTS[:2])


def test_a_transcript_without_punctuation_is_trimmed_to_the_clause_that_matters():
    rambling = RAMBLING.replace(",", "").replace(".", "") * 4

    [bullet] = summarize(f"{rambling}anyway the flight leaves on friday at six {rambling}")

    assert bullet == "anyway the flight leaves on friday at six"


def test_another_variant_gives_another_selection():
    assert summarize(*FACTS, variant=1) != summarize(*FACTS)


def test_another_variant_does_not_trade_facts_for_small_talk():
    assert summarize(*FACTS[:4], *SMALL_TALK, variant=1) == FACTS[:4]


def test_small_talk_alone_gives_three_bullets():
    assert len(summarize(*SMALL_TALK * 3)) == 3


@pytest.mark.parametrize(
    ("small_talk", "fact"),
    [
        (["hola", "jaja", "vale", "qué tal", "bien"], "La cena es el sábado a las 20:30 en casa"),
        (
            ["おはよう", "はい", "笑", "いいね", "了解"],
            "土曜日の夕食は駅前のレストランで予約しました",
        ),
    ],
)
def test_untranslated_text_is_ranked_by_its_content(small_talk, fact):
    assert fact in summarize(fact, *small_talk)


def test_no_messages_give_no_bullets():
    assert summarize() == []


@given(st.lists(st.text(max_size=600) | st.sampled_from(FACTS), max_size=20), st.integers(0, 9))
def test_bullets_are_short_chronological_excerpts_of_their_messages(texts, variant):
    bullets = select_bullets(create_chat(*texts), viewer="Lena", variant=variant)

    indexes = [bullet.message_index for bullet in bullets]
    assert indexes == sorted(set(indexes))
    for bullet in bullets:
        assert 0 < len(bullet.text) <= MAX_EXCERPT_CHARACTERS
        assert "".join(bullet.text.split()) in "".join(texts[bullet.message_index].split())


def test_every_fact_is_a_better_highlight_than_small_talk():
    assert min(map(score_highlight, FACTS)) > max(map(score_highlight, SMALL_TALK))


@pytest.mark.parametrize("text", [*SMALL_TALK, "ok thanks", "how are you?", ""])
def test_small_talk_is_no_highlight(text):
    assert score_highlight(text) == 0


@pytest.mark.parametrize(
    "text", ["I ran my first race this morning.", "It finally snowed in the village."]
)
def test_personal_news_is_a_highlight(text):
    assert score_highlight(text) > 0
