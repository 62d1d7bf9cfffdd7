"""Draws the slides of a demo deck with the app's own typeface and icons."""

import json
import math
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from dev.demo.decks import Deck, Slide

NODE_MODULES = Path(__file__).parents[3] / "node_modules"
TYPEFACE_DIRECTORY = NODE_MODULES / "@expo-google-fonts/ibm-plex-sans-arabic"
ICON_DIRECTORY = NODE_MODULES / "@expo/vector-icons/build/vendor/react-native-vector-icons"

WIDTH, HEIGHT = 1280, 720
# Pillow does not antialias shapes, so slides are drawn larger and then reduced.
SUPERSAMPLING = 2
MARGIN = 88
TEXT_END = 820
EMBLEM_CENTRE = (1050, 340)
BACKGROUND, PANEL, FOREGROUND, MUTED = "#161A2B", "#232945", "#F5F5F5", "#B4BAD3"


def draw_slide(deck: Deck, index: int) -> Image.Image:
    image = Image.new("RGB", (WIDTH * SUPERSAMPLING, HEIGHT * SUPERSAMPLING), BACKGROUND)
    canvas = ImageDraw.Draw(image)
    _draw_emblem(canvas, deck.slides[index].icon, deck.accent)
    _draw_text(canvas, deck.slides[index], deck.accent)
    for step in range(len(deck.slides)):
        start = MARGIN + step * 44
        colour = deck.accent if step <= index else PANEL
        canvas.rounded_rectangle(
            (_scale_point(start, 96), _scale_point(start + 34, 104)), radius=8, fill=colour
        )
    return image.reduce(SUPERSAMPLING)


def _draw_text(canvas: ImageDraw.ImageDraw, slide: Slide, accent: str) -> None:
    title_font, summary_font = _load_font("700Bold", 52), _load_font("400Regular", 32)
    canvas.text(_scale_point(MARGIN, 230), slide.title.en, FOREGROUND, title_font, anchor="ls")
    canvas.text(_scale_point(MARGIN, 288), slide.summary.en, MUTED, summary_font, anchor="ls")
    canvas.rectangle((_scale_point(MARGIN, 342), _scale_point(TEXT_END, 344)), fill=PANEL)
    canvas.text(_scale_point(TEXT_END, 432), slide.title.ar, accent, title_font, anchor="rs")
    canvas.text(_scale_point(TEXT_END, 498), slide.summary.ar, MUTED, summary_font, anchor="rs")


def _draw_emblem(canvas: ImageDraw.ImageDraw, icon: str, accent: str) -> None:
    x, y = _scale_point(*EMBLEM_CENTRE)
    for rotation in (0, 45):
        radius = 120 * math.sqrt(2) * SUPERSAMPLING
        canvas.regular_polygon((x, y, radius), n_sides=4, rotation=rotation, fill=PANEL)
    glyphs = json.loads((ICON_DIRECTORY / "glyphmaps/MaterialCommunityIcons.json").read_bytes())
    font_path = ICON_DIRECTORY / "Fonts/MaterialCommunityIcons.ttf"
    font = ImageFont.truetype(font_path, 150 * SUPERSAMPLING)
    canvas.text((x, y), chr(glyphs[icon]), accent, font, anchor="mm")


def _load_font(weight: str, size: int) -> ImageFont.FreeTypeFont:
    path = TYPEFACE_DIRECTORY / weight / f"IBMPlexSansArabic_{weight}.ttf"
    return ImageFont.truetype(path, size * SUPERSAMPLING)


def _scale_point(x: int, y: int) -> tuple[int, int]:
    return x * SUPERSAMPLING, y * SUPERSAMPLING
