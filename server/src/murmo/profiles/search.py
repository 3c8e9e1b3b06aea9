"""People search, by any part of a handle or display name."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select, union

from murmo.accounts.models import Account
from murmo.core.context import Transaction
from murmo.core.text import fold_text
from murmo.friendships.queries import select_friend_ids
from murmo.profiles.models import Profile

MIN_QUERY_LENGTH = 2
RESULT_COUNT = 30
CANDIDATE_COUNT = 100
"""Per kind of match. It bounds the ranking of a query that matches thousands of profiles."""


def fold_name(text: str) -> str:
    """Phone keyboards type a curly apostrophe where others type a straight one."""
    return fold_text(text).replace("’", "'")


def create_search_text(*, handle: str, display_name: str) -> str:
    """Every word has a space on both sides, so that word boundaries are indexed too."""
    return f" {handle} {fold_name(display_name)} "


def list_bigrams(text: str) -> list[str]:
    return sorted({text[index : index + 2] for index in range(len(text) - 1)})


def contains_all(fragments: list[str]) -> ColumnElement[bool]:
    return and_(*(func.strpos(Profile.search_text, fragment) > 0 for fragment in fragments))


def has_all_bigrams(fragments: list[str]) -> ColumnElement[bool]:
    """The indexed precondition of `contains_all`."""
    bigrams = [bigram for fragment in fragments for bigram in list_bigrams(fragment)]
    return Profile.search_bigrams.contains(bigrams)


async def search_user_ids(transaction: Transaction, query: str, *, viewer_id: UUID) -> list[UUID]:
    """Rank the exact handle first, then friends, whole words, word starts and other matches."""
    words = fold_name(query).lstrip("@ ").split()
    if len("".join(words)) < MIN_QUERY_LENGTH:
        return []
    whole_words = [f" {word} " for word in words]
    word_starts = [f" {word}" for word in words]
    # A lone character has no bigram, so it matches only as an initial.
    substrings = [word if len(word) > 1 else f" {word}" for word in words]

    is_exact_handle = Profile.handle == " ".join(words)
    is_friend = Profile.id.in_(select_friend_ids(viewer_id))
    candidate_ids = union(
        select(Profile.id).where(is_exact_handle),
        select(Profile.id).where(is_friend, contains_all(substrings)),
        *(
            select(Profile.id)
            .where(has_all_bigrams(fragments), contains_all(fragments))
            .limit(CANDIDATE_COUNT)
            for fragments in (whole_words, word_starts, substrings)
        ),
    )
    rank = case(
        (is_exact_handle, 0),
        (is_friend, 1),
        (contains_all(whole_words), 2),
        (contains_all(word_starts), 3),
        else_=4,
    )
    user_ids = await transaction.session.scalars(
        select(Profile.id)
        .join(Account)
        .where(Profile.id.in_(candidate_ids), Profile.id != viewer_id)
        .where(Account.suspended_at.is_(None))
        .order_by(rank, func.length(Profile.search_text), Profile.handle)
        .limit(RESULT_COUNT)
    )
    return list(user_ids)
