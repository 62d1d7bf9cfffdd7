import shutil

import pytest

from dev.demo.catalogue_media import copy_deck_media
from dev.demo.decks import read_decks
from mudarraj.core.models import generate_id
from mudarraj.media.assets import publish_media
from mudarraj.media.queue import enqueue_video
from mudarraj.media.storage import get_incoming_directory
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
def incoming_directory(settings):
    directory = get_incoming_directory(settings)
    directory.mkdir()
    return directory


@pytest.fixture
def upload_video(context, incoming_directory):
    def upload_video(lecture, source_path):
        upload_id, now = generate_id(), context.clock.now()
        shutil.copy(source_path, incoming_directory / upload_id)
        context.database.write(enqueue_video, lecture.id, upload_id, "week 1.mp4", now)

    return upload_video
