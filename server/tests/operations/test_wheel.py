import subprocess
from zipfile import ZipFile

import httpx2

from tests.support.processes import CLI_COMMAND, SERVER_DIRECTORY, build_environment, run_server


def test_wheel_migrates_and_serves_outside_the_checkout(settings, tmp_path):
    build_command = ["poetry", "build", "--format=wheel", f"--output={tmp_path}"]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True, capture_output=True)
    # The working directory comes first on the module path, before the checkout.
    installation = tmp_path / "installation"
    ZipFile(next(tmp_path.glob("*.whl"))).extractall(installation)
    settings = settings.model_copy(update={"data_directory": tmp_path / "empty"})

    subprocess.run(
        [*CLI_COMMAND, "migrate"],
        cwd=installation,
        env=build_environment(settings),
        check=True,
    )
    with run_server(settings, working_directory=installation) as server:
        statuses = [
            httpx2.get(server.url + path).status_code for path in ("/ready", "/admin/login")
        ]

    assert statuses == [200, 200]
