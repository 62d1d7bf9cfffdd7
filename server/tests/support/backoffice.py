import html
import re

from fastapi.testclient import TestClient
from sqlalchemy import select

from mudarraj.backoffice.administrators import add_administrator
from mudarraj.backoffice.audit import Editor

ORIGIN = "https://testserver"
ADMINISTRATOR_EMAIL = "admin@university.example"


class AdminBrowser(TestClient):
    """Sends the Origin header, as a browser does, and shares the API client's event loop."""

    def __init__(self, client, mailer):
        super().__init__(client.app, base_url=f"{ORIGIN}/admin", headers={"Origin": ORIGIN})
        self.portal = client.portal
        self._mailer = mailer

    def request_code(self, email):
        return self.post("/login", data={"email": email})

    def read_code(self):
        return re.search(r"\d{6}", self._mailer.messages[-1].body)[0]

    def sign_in(self, email):
        self.request_code(email)
        return self.post("/login", data={"email": email, "code": self.read_code()})


def create_administrator(context, email=ADMINISTRATOR_EMAIL):
    return context.database.write(add_administrator, Editor(None, context.clock.now()), email)


def read_text(response):
    """Return the text of a page, without its markup."""
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def find_row(context, model, **values):
    return context.database.read(lambda session: session.scalar(select(model).filter_by(**values)))
