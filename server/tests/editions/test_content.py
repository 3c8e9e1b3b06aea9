import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import text

from murmo.profiles.models import Profile
from tests.editions.times import NEXT_MONDAY, WEDNESDAY, build_at, list_editions, set_time
from tests.support.waiting import TIMEOUT_SECONDS


async def send_with_emotion(user, conversation_id, emotion):
    message = await user.send_text(conversation_id)
    await user.call("PUT", f"/messages/{message['id']}/emotion", {"emotion": emotion})


async def test_totals_leave_out_system_and_deleted_messages(ana, ben, group_id):
    await ana.send_text(group_id)
    await ben.send_voice(group_id)
    await ben.send_voice(group_id)
    await ana.call("DELETE", f"/messages/{(await ana.send_text(group_id))['id']}")

    [edition] = await build_at(ana)

    assert (edition["messageCount"], edition["voiceCount"], edition["voiceSeconds"]) == (3, 2, 3)


async def test_totals_leave_out_messages_from_before_joining(server, ana, group_id):
    await ana.send_text(group_id)
    newcomer = await server.create_friend(ana)
    await ana.call("POST", f"/conversations/{group_id}/members", {"userId": newcomer.id})
    await ana.send_text(group_id)

    [edition] = await build_at(newcomer)

    assert edition["messageCount"] == 1


async def test_top_moments_rank_by_replies_and_later_wins_ties(ana, ben, direct_id):
    recordings = [await ben.send_voice(direct_id) for _ in range(6)]
    await ana.send_text(direct_id, parentId=recordings[0]["id"])

    [edition] = await build_at(ana)

    moments = [(item["message"]["sequence"], item["replyCount"]) for item in edition["topMoments"]]
    assert moments == [(1, 1), (6, 0), (5, 0), (4, 0), (3, 0)]


async def test_top_participants_are_the_three_busiest_other_people(server, ana):
    friends = [await server.create_friend(ana) for _ in range(4)]
    group_id = await server.create_group(ana, *friends)
    for message_count, user in enumerate([*friends, ana], start=1):
        for _ in range(message_count):
            await user.send_text(group_id)

    [edition] = await build_at(ana)

    assert edition["topParticipants"] == [
        {"userId": friends[index].id, "count": index + 1} for index in (3, 2, 1)
    ]


async def test_emotion_shares_cover_own_messages(ana, ben, direct_id):
    for emotion in ("joy", "joy", "calm"):
        await send_with_emotion(ana, direct_id, emotion)
    await send_with_emotion(ben, direct_id, "anger")

    [edition] = await build_at(ana)

    assert edition["emotionShares"] == pytest.approx({"joy": 2 / 3, "calm": 1 / 3})


async def test_a_week_without_own_messages_is_all_neutral(ana, ben, direct_id):
    await send_with_emotion(ben, direct_id, "joy")

    [edition] = await build_at(ana)

    assert (edition["emotionShares"], edition["emotionTimeline"]) == ({"neutral": 1}, [])


async def test_the_timeline_follows_local_days(server, ana, direct_id):
    await ana.call("PUT", "/profile", {"timeZone": "Asia/Kolkata"})
    for time, emotion in [("06T23:50", "joy"), ("07T00:10", "calm"), ("07T09:00", "anger")]:
        set_time(server, f"2027-01-{time}+05:30")
        await send_with_emotion(ana, direct_id, emotion)

    [edition] = await build_at(ana)

    assert edition["emotionTimeline"] == [
        {"day": "2027-01-06", "emotion": "joy", "share": 1},
        {"day": "2027-01-07", "emotion": "anger", "share": 0.5},
        {"day": "2027-01-07", "emotion": "calm", "share": 0.5},
    ]


async def test_news_is_highlighted_and_small_talk_is_not(ana, ben, group_id):
    news = await ben.send_text(group_id, "We are getting married on Saturday in Porto!")
    for _ in range(4):
        await ben.send_text(group_id, "ok")

    [edition] = await build_at(ana)

    assert edition["highlights"] == [{"message": news, "groupName": "Lisbon trip"}]


async def test_reading_queues_highlights_for_the_viewers_language(server, ana, ben, direct_id):
    message = await ben.send_text(direct_id, "We are getting married on Saturday in Porto!")
    await ana.call("PUT", "/profile", {"language": "de"})

    await build_at(ana)

    statement = text(
        "SELECT args->'languages' FROM procrastinate_jobs WHERE args->>'message_id' = :id"
    )
    assert await server.query_scalar(statement.bindparams(id=message["id"])) == ["de"]


async def test_a_deleted_message_drops_out(ana, ben, direct_id):
    message = await ben.send_text(direct_id, "We land on Friday", synthesized=True)
    await build_at(ana)

    await ben.call("DELETE", f"/messages/{message['id']}")

    [edition] = await list_editions(ana)
    assert edition["topMoments"] == edition["highlights"] == []


async def test_the_messages_of_a_group_that_was_left_drop_out(ana, ben, group_id):
    await ana.send_text(group_id, "We land on Friday", synthesized=True)
    await build_at(ben)

    await ben.call("DELETE", f"/conversations/{group_id}/members/{ben.id}")

    [edition] = await list_editions(ben)
    assert edition["topMoments"] == edition["highlights"] == []


async def test_an_edition_is_new_until_it_is_opened(ana, direct_id):
    await ana.send_text(direct_id)
    [edition] = await build_at(ana)

    await ana.call("PUT", f"/editions/{edition['id']}/opened")

    assert (edition["isNew"], (await list_editions(ana))[0]["isNew"]) == (True, False)


async def test_editions_are_paged_newest_first(server, ana, direct_id):
    for week_index in range(2):
        server.clock.set_time(WEDNESDAY + timedelta(weeks=week_index))
        await ana.send_text(direct_id)
    await build_at(ana, NEXT_MONDAY + timedelta(weeks=1))

    first = await ana.call("GET", "/editions", limit=1)
    second = await ana.call("GET", "/editions", limit=1, cursor=first["nextCursor"])

    assert [page["items"][0]["weekStart"] for page in (first, second)] == [
        "2027-01-11",
        "2027-01-04",
    ]
    assert second["nextCursor"] is None


async def test_a_deleted_message_leaves_no_emotion(ana, direct_id):
    await send_with_emotion(ana, direct_id, "joy")
    await send_with_emotion(ana, direct_id, "anger")
    await build_at(ana)

    await ana.call("DELETE", f"/messages/{(await ana.list_messages(direct_id))[-1]['id']}")

    [edition] = await list_editions(ana)
    assert (edition["emotionShares"], edition["ownMessageCount"]) == ({"joy": 1}, 1)
    assert edition["emotionTimeline"] == [{"day": "2027-01-06", "emotion": "joy", "share": 1}]


async def test_a_changed_emotion_replaces_the_earlier_one(ana, direct_id):
    message = await ana.send_text(direct_id)
    await build_at(ana)

    await ana.call("PUT", f"/messages/{message['id']}/emotion", {"emotion": "calm"})

    assert (await list_editions(ana))[0]["emotionShares"] == {"calm": 1}


async def test_a_participant_who_was_since_blocked_drops_out(ana, ben, direct_id):
    await ben.send_text(direct_id)
    await build_at(ana)

    await ana.call("PUT", f"/blocks/{ben.id}")

    assert (await list_editions(ana))[0]["topParticipants"] == []


async def test_a_highlight_that_lost_its_words_drops_out(ana, ben, direct_id):
    path = f"/messages/{(await ben.send_voice(direct_id))['id']}"
    await ben.call("PUT", f"{path}/transcript", {"transcript": "We are getting married!"})
    assert (await build_at(ana))[0]["highlights"]

    await ben.call("POST", f"{path}/transcription", {"language": "pt"})

    assert (await list_editions(ana))[0]["highlights"] == []


async def test_the_sweep_skips_a_user_who_is_being_deleted(server, ana, ben, direct_id):
    await ben.send_text(direct_id)

    async with server.context.begin() as deletion:
        await deletion.session.get(Profile, UUID(ben.id), with_for_update=True)
        editions = await asyncio.wait_for(build_at(ana), TIMEOUT_SECONDS)

    assert len(editions) == 1
