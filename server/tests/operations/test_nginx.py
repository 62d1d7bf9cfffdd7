"""Runs deploy/nginx.conf, with its addresses and paths replaced, before the production entry."""

import getpass
import json
import ssl
import subprocess
from contextlib import suppress

import httpx2
import pytest
from sqlalchemy import select
from websockets.sync.client import connect

from mudarraj.auth.models import SignInCode
from mudarraj.core.clock import SystemClock
from tests.support.assertions import assert_error
from tests.support.processes import SERVER_DIRECTORY, find_free_port, run_server, wait_until
from tests.support.smtp import run_smtp_server

MAIN_CONFIGURATION = """
daemon off; pid nginx.pid; user {user}; events {{}}
http {{
    access_log off;
    client_body_temp_path body; proxy_temp_path proxy; fastcgi_temp_path fastcgi;
    uwsgi_temp_path uwsgi; scgi_temp_path scgi;
    {site}
}}
"""


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def tls_context(tmp_path):
    options = "-x509 -newkey ed25519 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    command = f"openssl req {options} -keyout key.pem -out certificate.pem"
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    return ssl.create_default_context(cafile=tmp_path / "certificate.pem")


@pytest.fixture
def upstream(settings):
    with (
        run_smtp_server() as inbox,
        run_server(
            settings, smtp_port=inbox.port, media_accel_prefix="/protected-media/"
        ) as server,
    ):
        yield server


@pytest.fixture
def proxy(settings, upstream, tls_context, tmp_path):
    """A client of nginx. It connects from 127.0.0.2, which differs from nginx's own address."""
    address = f"127.0.0.1:{find_free_port()}"
    site = (
        (SERVER_DIRECTORY / "deploy/nginx.conf")
        .read_text()
        .replace("127.0.0.1:8000", upstream.url.removeprefix("http://"))
        .replace("listen 443", f"listen {address}")
        .replace("/etc/ssl/mudarraj", str(tmp_path))
        .replace("/var/lib/mudarraj", str(settings.data_directory))
    )
    (tmp_path / "nginx.conf").write_text(
        MAIN_CONFIGURATION.format(user=getpass.getuser(), site=site)
    )
    transport = httpx2.HTTPTransport(verify=tls_context, local_address="127.0.0.2")

    with (
        subprocess.Popen(["nginx", "-p", tmp_path, "-c", "nginx.conf", "-e", "stderr"]) as nginx,
        httpx2.Client(base_url=f"https://{address}", transport=transport, timeout=60) as client,
    ):

        def is_ready():
            assert nginx.poll() is None, "nginx refused the configuration"
            with suppress(httpx2.TransportError):
                return client.get("/ready").is_success

        try:
            wait_until(is_ready)
            yield client
        finally:
            nginx.terminate()


def test_nginx_serves_a_range_of_a_signed_video(proxy, factory, settings, student):
    lecture = factory.create_lecture(factory.create_course())
    video_path = settings.media_directory / lecture.media_id / "sd-0.m4s"
    video_path.parent.mkdir(parents=True)
    video_path.write_bytes(b"0123456789")
    media = proxy.get(f"/lectures/{lecture.id}/media?quality=sd", headers=student.headers).json()

    response = proxy.get(
        media["url"].replace("sd.m3u8", "sd-0.m4s"), headers={"Range": "bytes=2-4"}
    )

    assert (response.status_code, response.content) == (206, b"234")


def test_media_location_is_not_public(proxy, settings):
    settings.media_directory.mkdir()
    (settings.media_directory / "sd-0.m4s").write_bytes(b"video")
    assert proxy.get("/protected-media/sd-0.m4s").status_code == 404


def test_nginx_refuses_an_oversized_body_in_the_error_format(proxy):
    assert_error(proxy.post("/uploads", content=bytes(7 * 2**20)), 413, "payload_too_large")


def test_server_sees_the_client_address_and_not_a_forged_one(proxy, context):
    body = {"email": "layla@university.example"}
    proxy.post("/auth/code", json=body, headers={"X-Forwarded-For": "127.0.0.9"})
    address = context.database.read(
        lambda session: session.scalar(select(SignInCode.client_address))
    )
    assert address == "127.0.0.2"


def test_notification_socket_passes_through(proxy, tls_context, student):
    url = f"wss://{proxy.base_url.netloc.decode()}/notifications/socket"
    with connect(url, ssl=tls_context, open_timeout=60) as socket:
        socket.send(json.dumps({"accessToken": student.access_token}))
        assert json.loads(socket.recv(timeout=60))["type"] == "ready"
