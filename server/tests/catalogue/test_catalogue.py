from sqlalchemy import update

from mudarraj.catalogue.models import Course
from tests.support.assertions import assert_error


def test_major_counts_its_published_courses(factory, student):
    major = factory.create_major()
    factory.create_course(major)
    factory.create_course(major, published=False)
    assert student.get("/catalogue").json()["majors"][0]["courseCount"] == 1


def test_unchanged_catalogue_returns_304(student):
    etag = student.get("/catalogue").headers["ETag"]
    assert student.get("/catalogue", headers={"If-None-Match": etag}).status_code == 304


def test_changed_catalogue_is_sent_again(factory, student):
    etag = student.get("/catalogue").headers["ETag"]
    university = factory.create_university()
    response = student.get("/catalogue", headers={"If-None-Match": etag})
    assert response.json()["universities"][0]["id"] == university.id


def test_cover_is_served(client, settings):
    settings.cover_directory.mkdir()
    (settings.cover_directory / "anatomy.jpg").write_bytes(b"image")
    assert client.get("/covers/anatomy").content == b"image"


def test_unknown_cover_returns_404(client):
    assert_error(client.get("/covers/anatomy"), 404, "cover_not_found")


def test_course_count_follows_a_bulk_update(factory, student, context):
    factory.create_course()
    student.get("/catalogue")
    context.database.write(lambda session: session.execute(update(Course).values(published=False)))
    assert student.get("/catalogue").json()["majors"][0]["courseCount"] == 0


def test_deleted_university_leaves_the_catalogue(factory, student, context):
    university = factory.create_university()
    student.get("/catalogue")
    context.database.write(lambda session: session.delete(session.merge(university)))
    assert student.get("/catalogue").json()["universities"] == []
