"""Each request is left unfinished, so a response proves that the server did not wait for it."""

from contextlib import closing
from http.client import HTTPConnection

import pytest

from mudarraj.app import MAX_BODY_SIZE
from mudarraj.questions.uploads import MAX_UPLOAD_BYTES

pytestmark = pytest.mark.parametrize("template_storage", ["sqlite"], indirect=True)

RESPONSE_TIMEOUT_SEC = 60
EXCESS_SIZE = 8192
FILE_PART = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
ROUTES = [
    ("POST", "/auth/code", "application/json", b"", MAX_BODY_SIZE),
    ("PUT", "/progress", "application/json", b"", MAX_BODY_SIZE),
    ("POST", "/uploads", "multipart/form-data; boundary=b", FILE_PART, MAX_UPLOAD_BYTES),
    ("POST", "/admin/login", "multipart/form-data; boundary=b", FILE_PART, MAX_BODY_SIZE),
]


@pytest.fixture
def send_unfinished_request(server, settings, student):
    def send(method, path, headers, content):
        connection = HTTPConnection("127.0.0.1", settings.port, timeout=RESPONSE_TIMEOUT_SEC)
        with closing(connection):
            connection.putrequest(method, path)
            for name, value in {**student.headers, "Origin": server.url, **headers}.items():
                connection.putheader(name, value)
            connection.endheaders(content)
            return connection.getresponse().status

    return send


def test_declared_size_is_refused_before_the_body_is_sent(send_unfinished_request, subtests):
    for method, path, content_type, _, max_size in ROUTES:
        headers = {"Content-Type": content_type, "Content-Length": max_size + EXCESS_SIZE}
        with subtests.test(path=path):
            assert send_unfinished_request(method, path, headers, b"") == 413


def test_chunked_body_is_refused_when_it_passes_the_limit(send_unfinished_request, subtests):
    for method, path, content_type, prefix, max_size in ROUTES:
        headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
        chunk = prefix + b" " * (max_size + EXCESS_SIZE)
        content = b"%x\r\n%b\r\n" % (len(chunk), chunk)
        with subtests.test(path=path):
            assert send_unfinished_request(method, path, headers, content) == 413
