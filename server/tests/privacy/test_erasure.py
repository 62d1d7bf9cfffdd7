from datetime import timedelta

import pytest

from mudarraj.accounts.models import User
from mudarraj.payments.models import Payment
from mudarraj.privacy.erasure import ERASURE_DELAY, erase_user_if_due
from mudarraj.privacy.jobs import erase_due_users
from mudarraj.questions.models import Question
from tests.support.payments import list_rows
from tests.support.personal_data import ROLES, Person, add_sign_in_code, find_columns_containing


@pytest.fixture
def erase_person(context, client, factory, clock):
    """Runs the erasure job alone, so that another job's clean-up cannot hide a gap."""

    def erase_person(person):
        person.user.delete("/me").raise_for_status()
        clock.advance(ERASURE_DELAY)
        add_sign_in_code(factory, person)
        client.portal.call(erase_due_users, context)

    return erase_person


@pytest.mark.parametrize("role", ROLES)
def test_no_table_identifies_an_erased_user(context, people, erase_person, role):
    erase_person(people[role])
    assert find_columns_containing(context, people[role].identifiers) == set()


def test_upload_directory_has_no_file_of_an_erased_user(settings, people, erase_person):
    def count_files():
        return sum(path.is_file() for path in settings.upload_directory.rglob("*"))

    count_before = count_files()
    erase_person(people["student"])
    assert (count_before, count_files()) == (1, 0)


def test_other_users_keep_their_records(people, erase_person):
    staff = people["staff"].user
    notes = staff.get("/notes").json()["items"]
    erase_person(people["student"])
    assert staff.get("/notes").json()["items"] == notes != []


def test_payments_remain_without_identity(context, people, erase_person):
    erase_person(people["student"])
    payments = {(row.user_id, row.amount_minor) for row in list_rows(context, Payment)}
    assert payments == {(None, 5000), (None, 20_000)}


def test_staff_reply_remains_without_an_author(context, people, erase_person):
    erase_person(people["staff"])
    [question] = list_rows(context, Question)
    reply = people["student"].user.get(f"/questions/{question.id}").json()["replies"][0]
    assert (reply["authorName"], reply["staffRole"]) == (None, "lecturer")


def test_name_of_a_second_lecturer_is_erased(context, factory, erase_person):
    course = factory.create_course(lecturer_name_en="Dr Haddad and Dr Qasimi")
    erase_person(Person(factory.create_staff(course), "qasimi"))
    assert find_columns_containing(context, ["qasimi"]) == set()


def test_course_remains_searchable_by_title_after_its_lecturers_erasure(people, erase_person):
    erase_person(people["staff"])
    assert len(people["student"].user.get("/courses?query=anatomy").json()["items"]) == 1


@pytest.mark.parametrize(
    ("elapsed", "user_count"), [(timedelta(days=14, seconds=-1), 1), (timedelta(days=14), 0)]
)
def test_erasure_runs_after_14_days(context, student, clock, run_due_jobs, elapsed, user_count):
    student.delete("/me")
    clock.advance(elapsed)
    run_due_jobs()
    assert len(list_rows(context, User)) == user_count


def test_user_who_withdrew_after_being_listed_is_kept(context, student, clock):
    context.database.write(erase_user_if_due, student.id, clock.now())
    assert student.get("/me").is_success
