"""Steps that the tests of accounts, profiles and friendships share."""

from io import BytesIO

from PIL import Image

from tests.support.clients import parse_response


def create_png():
    output = BytesIO()
    Image.new("RGB", (40, 30), "teal").save(output, "PNG")
    return output.getvalue()


async def put_avatar(user, content):
    return await user.request("PUT", "/profile/avatar", files={"image": ("photo", content)})


async def upload_avatar(user):
    """Return the avatar's path."""
    return parse_response(await put_avatar(user, create_png()))["avatarUrl"]


async def request_code(server, email, **fields):
    parse_response(await server.http.post("/auth/code", json={"email": email, **fields}))
    return server.mailbox.codes_by_email[email.strip().lower()]


async def submit_code(server, email, code):
    return await server.http.post("/auth/signin", json={"email": email, "code": code})


async def sign_in(server, email):
    """Return the response to a correct code."""
    return await submit_code(server, email, await request_code(server, email))


async def send_request(sender, recipient):
    return await sender.call("POST", "/friendships", {"toId": recipient.id})


async def change_request(user, friendship, action):
    return await user.call("POST", f"/friendships/{friendship['id']}/{action}")


async def get_relation(viewer, user):
    return (await viewer.call("GET", f"/users/{user.id}"))["relation"]


async def list_requests(user):
    """Return the relation and user id of each request."""
    items = (await user.call("GET", "/friendships"))["items"]
    return [(item["person"]["relation"], item["person"]["id"]) for item in items]


async def list_friend_ids(user):
    return [friend["id"] for friend in (await user.call("GET", "/friends"))["items"]]
