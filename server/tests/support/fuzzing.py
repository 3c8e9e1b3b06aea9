"""What the property tests of routes and socket events share."""

from hypothesis import HealthCheck, settings

from tests.access.scenario import create_scenario

AWKWARD_TEXTS = ["", " ", "a\x00b", "a\ud800b", "%", "_%\\", "' OR ''='", "a:* & !(", "\r\nBcc: a"]
AWKWARD_VALUES = [*AWKWARD_TEXTS, "\u0301" * 5000, None, -1, 2**31, 2**64, 1e308, [], {"": None}]


def create_seeded_settings(example_count):
    return settings(
        max_examples=example_count,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )


async def prepare_scenario(server, rule):
    """Return the data with which the owner's request of an access rule is valid."""
    scenario = await create_scenario(server)
    if rule.prepare:
        await rule.prepare(scenario)
    return scenario
