import pytest
from jinja2 import FileSystemBytecodeCache

from mudarraj.backoffice.views.catalogue import CourseView
from tests.support.backoffice import ADMINISTRATOR_EMAIL, AdminBrowser, create_administrator


@pytest.fixture(scope="session")
def template_cache(tmp_path_factory):
    """Spares each test's app the compilation of the templates."""
    return FileSystemBytecodeCache(tmp_path_factory.mktemp("templates"))


@pytest.fixture
def browser(context, client, mailer, template_cache):
    """A browser that is not signed in. The administrator exists."""
    CourseView.templates.env.bytecode_cache = template_cache
    create_administrator(context)
    return AdminBrowser(client, mailer)


@pytest.fixture
def admin(browser):
    browser.sign_in(ADMINISTRATOR_EMAIL).raise_for_status()
    return browser
