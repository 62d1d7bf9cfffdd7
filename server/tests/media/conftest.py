import shutil

import pytest

from dev.demo.catalogue_media import copy_deck_media
from dev.demo.decks import read_decks
from mudarraj.core.models import generate_id
from mudarraj.media.assets import publish_media
from mudarraj.media.queue import create_upload_path, enqueue_video
from tests.support.videos import create_video


@pytest.fixture(scope="session")
def video_path(tmp_path_factory):
    return create_video(tmp_path_factory.mktemp("video") / "lecture.mp4")


@pytest.fixture
def course(factory):
    return factory.create_course(price_minor=12_500)


@pytest.fixture
def enrolled_student(factory, course):
    return factory.create_enrolled_student(course)


@pytest.fixture
def publish_demo_video(context):
    """Give a lecture real files without running ffmpeg, and return the media id."""

    def publish_demo_video(lecture):
        media_id = generate_id()
        directory = context.settings.media_directory / media_id
        package = copy_deck_media("medicine", read_decks()["medicine"], directory)
        context.database.write(publish_media, lecture.id, media_id, package, context.clock.now())
        return media_id

    return publish_demo_video


@pytest.fixture
def hidden_lecture(factory, course):
    return factory.create_lecture(course, media_id=None, duration_sec=0)


@pytest.fixture
def lecture(factory, course, publish_demo_video):
    lecture = factory.create_lecture(course, media_id=None)
    lecture.media_id = publish_demo_video(lecture)
    return lecture


@pytest.fixture
def upload_video(context):
    def upload_video(lecture, source_path):
        path = shutil.copy(source_path, create_upload_path(context.settings))
        context.database.write(enqueue_video, lecture.id, path, "week 1.mp4", context.clock.now())

    return upload_video
