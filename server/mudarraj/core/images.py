"""Re-encodes an untrusted image, such as a question's photo or a course's cover."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from mudarraj.core.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SIDE_PX = 8192
MAX_PIXEL_COUNT = 25_000_000
STORED_SIDE_PX = 2048
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    width: int
    height: int


class ImageDimensionsError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(
            "image_dimensions_exceeded",
            f"the image exceeds {MAX_SIDE_PX} px a side or {MAX_PIXEL_COUNT} pixels",
        )


def convert_to_upright_rgba(image: Image.Image) -> Image.Image:
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    if image.mode == "I;16":
        # convert clips 16-bit greyscale, as in a radiograph, to white instead of scaling it.
        image = image.point(lambda value: value / 256)
    image = image.convert("RGBA")
    # exif_transpose serialises the other tags again, and raises on one with the wrong type.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def decode_image(source: BinaryIO) -> Image.Image:
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if max(image.size) > MAX_SIDE_PX or image.width * image.height > MAX_PIXEL_COUNT:
                raise ImageDimensionsError
            return convert_to_upright_rgba(image)
    except Image.DecompressionBombError:
        raise ImageDimensionsError from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError(
            "image_invalid", f"the file is not a valid image in {', '.join(ACCEPTED_FORMATS)}"
        ) from None


def reencode_image(source: BinaryIO) -> EncodedImage:
    """Return an upright JPEG of the pixels in `source`, without any of its metadata."""
    image = decode_image(source)
    image.thumbnail((STORED_SIDE_PX, STORED_SIDE_PX))
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), canvas.width, canvas.height)
