import pytest

from tests.support.backoffice import ADMINISTRATOR_EMAIL, AdminBrowser, create_administrator


@pytest.fixture
def browser(context, client, mailer):
    """A browser that is not signed in. The administrator exists."""
    create_administrator(context)
    return AdminBrowser(client, mailer)


@pytest.fixture
def admin(browser):
    browser.sign_in(ADMINISTRATOR_EMAIL).raise_for_status()
    return browser
