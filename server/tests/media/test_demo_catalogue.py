from dev.demo.decks import LECTURES_DIRECTORY, read_decks
from dev.demo.loader import load_demo_data
from tests.support.videos import probe_file


def test_demo_lecture_streams(client, context, student):
    context.database.write(load_demo_data, context)

    url = student.get("/lectures/human-anatomy-1-01/media").json()["url"]

    assert client.get(url).text.startswith("#EXTM3U")


def test_committed_videos_last_as_long_as_their_decks():
    expected = {name: deck.duration_sec for name, deck in read_decks().items()}

    actual = {
        path.parents[1].name: round(float(probe_file(path)["format"]["duration"]))
        for path in LECTURES_DIRECTORY.glob("*/renditions/sd.mp4")
    }

    assert actual == expected


def test_committed_videos_total_under_10_mb():
    assert sum(path.stat().st_size for path in LECTURES_DIRECTORY.rglob("*.*")) < 10_000_000
