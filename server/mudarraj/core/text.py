import unicodedata

DIGIT_TABLE = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "0123456789" * 2)
# Hamza and madda on an alef are combining marks after NFKD, so they need no entry.
LETTER_TABLE = str.maketrans("ٱىیةک", "اييهك", "ـ")
IGNORED_CATEGORIES = {"Mn", "Cf"}
DEFINITE_ARTICLE = "ال"
MINIMUM_STEM_LENGTH = 2


def normalize_digits(text: str) -> str:
    return text.translate(DIGIT_TABLE)


def normalize_search_text(text: str) -> str:
    """Remove case, diacritics, tatweel and bidi marks, and fold Arabic letter and digit forms."""
    characters = (
        character
        for character in unicodedata.normalize("NFKD", text).casefold()
        if unicodedata.category(character) not in IGNORED_CATEGORIES
    )
    return " ".join(normalize_digits("".join(characters)).translate(LETTER_TABLE).split())


def split_search_terms(query: str) -> list[str]:
    """Return the substrings that a normalised text must all contain to match `query`."""
    return [remove_definite_article(word) for word in normalize_search_text(query).split()]


def remove_definite_article(word: str) -> str:
    stem = word.removeprefix(DEFINITE_ARTICLE)
    return stem if len(stem) >= MINIMUM_STEM_LENGTH else word
