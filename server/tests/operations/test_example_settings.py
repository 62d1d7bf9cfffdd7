import re

from mudarraj.core.settings import Settings
from tests.support.processes import SERVER_DIRECTORY


def test_example_file_lists_every_setting():
    text = (SERVER_DIRECTORY / "deploy/mudarraj.env.example").read_text()
    names = re.findall(r"^#?MUDARRAJ_(\w+)=", text, re.MULTILINE)
    assert {name.lower() for name in names} == set(Settings.model_fields)
