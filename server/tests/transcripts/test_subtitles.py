import pytest

from mudarraj.transcripts.subtitles import MAX_FILE_SIZE, SubtitleError, parse_subtitles

WEBVTT = "WEBVTT\n\n00:01.000 --> 00:04.500\nمرحبًا\nبكم\n\n00:05.000 --> 00:06.000\nWelcome\n"
SRT = "1\n00:00:01,000 --> 00:00:04,500\nمرحبًا\nبكم\n\n2\n00:00:05,000 --> 00:00:06,000\nWelcome\n"
EXPECTED_CUES = [(1000, 4500, "مرحبًا\nبكم"), (5000, 6000, "Welcome")]

both_formats = pytest.mark.parametrize(
    ("text", "name"), [(WEBVTT, "a.vtt"), (SRT, "a.SRT")], ids=["webvtt", "srt"]
)


def parse_text(text, name):
    return [(cue.start_ms, cue.end_ms, cue.text) for cue in parse_subtitles(text.encode(), name)]


@both_formats
def test_cues_keep_their_times_and_lines(text, name):
    assert parse_text(text, name) == EXPECTED_CUES


@both_formats
def test_byte_order_mark_is_ignored(text, name):
    assert parse_text("\ufeff" + text, name) == EXPECTED_CUES


@both_formats
@pytest.mark.parametrize("line_ending", ["\r\n", "\r", " \n"], ids=repr)
def test_line_endings_give_the_same_cues(text, name, line_ending):
    assert parse_text(text.replace("\n", line_ending), name) == EXPECTED_CUES


@both_formats
def test_overlapping_cues_are_ordered_by_start(text, name):
    cues = parse_text(text.replace("00:05", "00:00"), name)

    assert [cue[:2] for cue in cues] == [(0, 6000), (1000, 4500)]


@both_formats
@pytest.mark.parametrize(
    "markup",
    ["if a < b and c > d", "<script>alert(1)</script>", "vector<int> & map", "a <b and c> d"],
)
def test_markup_stays_text(text, name, markup):
    assert parse_text(text.replace("Welcome", markup), name)[1][2] == markup


@both_formats
@pytest.mark.parametrize(
    "styled",
    [
        "<i>Welcome</i>",
        "<v Dr. Huda>Wel<00:05.500><c.loud>come</c>",
        '{\\an8}<font color="red">Welcome</font>',
    ],
)
def test_styling_tags_are_not_shown(text, name, styled):
    assert parse_text(text.replace("Welcome", styled), name) == EXPECTED_CUES


def test_webvtt_escapes_become_characters():
    cues = parse_text(WEBVTT.replace("Welcome", "&lt;b&gt; &amp;"), "a.vtt")

    assert cues[1][2] == "<b> &"


@both_formats
def test_reversed_times_name_the_cue(text, name):
    with pytest.raises(SubtitleError, match=r"line 7: Cue end time|Cue 2 ends at 2000 ms"):
        parse_text(text.replace("00:06", "00:02"), name)


@both_formats
@pytest.mark.parametrize("encoding", ["cp1256", "utf-16"])
def test_other_encodings_ask_for_utf8(text, name, encoding):
    with pytest.raises(SubtitleError, match="Save it as UTF-8"):
        parse_subtitles(text.encode(encoding), name)


@pytest.mark.parametrize(
    ("text", "name", "expected_message"),
    [
        (SRT, "a.vtt", "must be WEBVTT"),
        (SRT, "a.txt", "must end in .vtt or .srt"),
        (WEBVTT.replace("00:05.000", "00:5"), "a.vtt", "line 7"),
        (SRT.replace("00:00:05,000 --> 00:00:06,000\n", ""), "a.srt", "line 6"),
        (SRT.replace("00:00:05,000 -->", "five -->"), "a.srt", "line 6"),
        ("Lecture one\n\n" + SRT, "a.srt", "line 1.*Lecture one"),
        (SRT.replace("00:00:06", "999:00:06"), "a.srt", "out of range"),
        (SRT.replace("00:00:06", "9" * 30 + ":00:06"), "a.srt", "out of range"),
        (SRT.replace("Welcome", "word " * 500), "a.srt", "longer than 2000"),
        ("\n" * 100_000 + "x", "a.srt", "line 1"),
        ("WEBVTT\n", "a.vtt", "no cues"),
        ("", "a.srt", "no cues"),
        ("x" * (MAX_FILE_SIZE + 1), "a.srt", "larger than 2 MiB"),
    ],
    ids=lambda value: ascii(value[-24:]),
)
def test_malformed_file_names_the_cause(text, name, expected_message):
    with pytest.raises(SubtitleError, match=expected_message):
        parse_text(text, name)
