import asyncio

from murmo.media.images import MAX_IMAGE_BYTES
from tests.support.clients import get_error
from tests.support.people import create_png, put_avatar, upload_avatar


async def test_avatar_is_served_without_a_token(server, ana):
    response = await server.http.get(await upload_avatar(ana))

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


async def test_replaced_avatar_is_no_longer_served(server, ana):
    first_path = await upload_avatar(ana)

    await upload_avatar(ana)

    assert get_error(await server.http.get(first_path)) == (404, "not_found")


async def test_concurrent_uploads_leave_one_file(server, ana):
    earlier_files = server.list_files()

    await asyncio.gather(*(upload_avatar(ana) for _ in range(3)))

    [file] = server.list_files() - earlier_files
    assert (await ana.call("GET", "/profile"))["avatarUrl"] == f"/avatars/{file.name}"


async def test_removal_deletes_the_file(server, ana):
    earlier_files = server.list_files()
    await upload_avatar(ana)

    profile = await ana.call("DELETE", "/profile/avatar")

    assert profile["avatarUrl"] is None
    assert server.list_files() == earlier_files


async def test_unreadable_upload_keeps_the_current_avatar(ana):
    path = await upload_avatar(ana)

    response = await put_avatar(ana, b"not an image")

    assert get_error(response) == (422, "unreadable_image")
    assert (await ana.call("GET", "/profile"))["avatarUrl"] == path


async def test_upload_may_exceed_the_json_body_limit(ana):
    assert (await put_avatar(ana, create_png() + bytes(2**20))).status_code == 200


async def test_oversized_upload_is_refused(ana):
    assert get_error(await put_avatar(ana, bytes(MAX_IMAGE_BYTES))) == (413, "body_too_large")


async def test_upload_without_a_file_is_refused(ana):
    response = await ana.request("PUT", "/profile/avatar", json={"image": "photo.png"})

    assert get_error(response) == (422, "invalid_input")
