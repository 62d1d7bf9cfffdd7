import json
import subprocess

from mudarraj.media.ffmpeg import run_ffmpeg


def create_video(path, *arguments, size="160x90", duration_sec=2, audio="sine"):
    """Write a test pattern to `path`. `arguments` are ffmpeg output options."""
    inputs = ["-f", "lavfi", "-i", f"testsrc=size={size}:rate=10:duration={duration_sec}"]
    if audio:
        inputs += ["-f", "lavfi", "-t", str(duration_sec), "-i", audio]
    run_ffmpeg([*inputs, *arguments, str(path)])
    return path


def probe_file(path):
    command = ["ffprobe", "-v", "error", "-show_streams", "-show_format", "-of", "json", path]
    return json.loads(subprocess.check_output(command))
