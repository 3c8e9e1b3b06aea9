"""The data that each row of the access tables runs against."""

from dataclasses import dataclass, field
from uuid import UUID, uuid4

from murmo.editions.building import build_editions
from murmo.editions.weeks import Week
from tests.support.calls import connect_phone
from tests.support.people import send_request, upload_avatar

ROLES = ("anonymous", "stranger", "removed", "member", "owner")
OUTSIDERS = ("anonymous", "stranger", "removed")
PRIVATE_WORD = "pineapple"


@dataclass
class Scenario:
    """A group in which the owner said `PRIVATE_WORD`, and then removed one member.

    `values` fills the `{placeholders}` of the tables. A row's `prepare` function may add more.
    """

    server: object
    users: dict
    values: dict = field(default_factory=dict)

    def fill(self, template, role):
        if isinstance(template, dict):
            return {key: self.fill(value, role) for key, value in template.items()}
        if isinstance(template, list):
            return [self.fill(value, role) for value in template]
        if not isinstance(template, str):
            return template
        return template.format(role=role, new_id=uuid4(), **self.values)


async def create_scenario(server):
    owner, stranger = await server.create_user(), await server.create_user()
    member, removed = await server.create_friend(owner), await server.create_friend(owner)
    group_id = await server.create_group(owner, member, removed)
    message = await owner.send_text(group_id, f"Bring the {PRIVATE_WORD}")
    await owner.call("DELETE", f"/conversations/{group_id}/members/{removed.id}")
    users = {"stranger": stranger, "removed": removed, "member": member, "owner": owner}
    values = {f"{role}_id": user.id for role, user in users.items()}
    values |= {"group_id": group_id, "message_id": message["id"], "owner_handle": owner.handle}
    return Scenario(server, users, values)


async def add_recording(scenario):
    scenario.server.inference.transcript = f"I bought a {PRIVATE_WORD}"
    message = await scenario.users["owner"].send_voice(scenario.values["group_id"])
    await scenario.server.wait_for_jobs()
    scenario.values["recording_id"] = message["id"]


async def add_history(scenario):
    for day in range(1, 21):
        text = f"We will pick up the {PRIVATE_WORD} on day {day} at noon"
        await scenario.users["owner"].send_text(scenario.values["group_id"], text)


async def add_avatar(scenario):
    scenario.values["avatar_path"] = await upload_avatar(scenario.users["owner"])


async def add_other_user(scenario):
    scenario.values["other_id"] = (await scenario.server.create_user()).id


async def add_friend_of_owner(scenario):
    scenario.values["other_id"] = (await scenario.server.create_friend(scenario.users["owner"])).id


async def add_request_to_owner(scenario):
    request = await send_request(await scenario.server.create_user(), scenario.users["owner"])
    scenario.values["friendship_id"] = request["id"]


async def add_request_from_owner(scenario):
    request = await send_request(scenario.users["owner"], await scenario.server.create_user())
    scenario.values["friendship_id"] = request["id"]


async def add_friendship_of_owner(scenario):
    await add_request_to_owner(scenario)
    path = f"/friendships/{scenario.values['friendship_id']}/accept"
    await scenario.users["owner"].call("POST", path)


async def add_other_member(scenario):
    await add_friend_of_owner(scenario)
    path = f"/conversations/{scenario.values['group_id']}/members"
    await scenario.users["owner"].call("POST", path, {"userId": scenario.values["other_id"]})


async def build_edition(scenario, role="owner"):
    async with scenario.server.context.begin() as transaction:
        week = Week.containing(transaction.get_time(), "UTC")
        await build_editions(transaction, [UUID(scenario.users[role].id)], week)


async def add_editions(scenario):
    for role in scenario.users:
        await build_edition(scenario, role)
    [edition] = (await scenario.users["owner"].call("GET", "/editions"))["items"]
    scenario.values["edition_id"] = edition["id"]


async def add_call(scenario):
    """A call in the group, which a further member started."""
    caller = await scenario.server.create_friend(scenario.users["owner"])
    path = f"/conversations/{scenario.values['group_id']}/members"
    await scenario.users["owner"].call("POST", path, {"userId": caller.id})
    phone = await connect_phone(caller)
    call = await phone.start(scenario.values["group_id"])
    scenario.values |= {"call_id": call["id"], "caller_peer_id": phone.peer_id}


async def exchange_signals(scenario):
    """The owner and the member signal each other from further devices."""
    owner, member = [await connect_phone(scenario.users[role]) for role in ("owner", "member")]
    call = await member.join(await owner.start(scenario.values["group_id"]))
    signal = {"callId": call["id"], "toPeerId": member.peer_id, "sdp": "v=0"}
    for event_name in ("call:offer", "call:answer", "call:ice"):
        await owner.device.call(event_name, signal | {"candidate": "", "sdpMLineIndex": 0})
        await member.device.wait_for_event(event_name)
