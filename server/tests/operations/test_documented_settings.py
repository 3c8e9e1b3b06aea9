import re
from pathlib import Path

import pytest

from murmo.core.mail import MailSettings
from murmo.core.settings import RateLimits, Settings
from murmo.notifications.gateway import PushSettings

DOCUMENT = (Path(__file__).parents[3] / "docs" / "configuration.md").read_text(encoding="utf-8")


@pytest.mark.parametrize("settings_type", [Settings, MailSettings, PushSettings])
def test_every_setting_is_documented(settings_type):
    for name, field in settings_type.model_fields.items():
        variable = field.validation_alias or settings_type.model_config["env_prefix"] + name
        assert f"`{variable.upper()}" in DOCUMENT


def test_every_rate_is_documented_with_its_default():
    rows = re.findall(r"`(\w+_PER_\w+)` +\| (\S+)", DOCUMENT)

    assert {name.lower(): rate for name, rate in rows} == RateLimits().model_dump()
