"""Replaces the characters that PDF's standard fonts would print as black boxes."""

import unicodedata
from functools import lru_cache

from reportlab.pdfbase.pdfmetrics import getFont
from text_unidecode import unidecode

# ReportLab takes what Helvetica or Courier lacks, such as Ω, from Symbol.
FONT_ENCODINGS = [getFont(name).encName for name in ("Helvetica", "Symbol")]


@lru_cache
def transliterate_character(character: str) -> str:
    has_glyph = any(character.encode(encoding, "ignore") for encoding in FONT_ENCODINGS)
    return character if has_glyph else unidecode(character)


def transliterate_text(text: str) -> str:
    return "".join(map(transliterate_character, unicodedata.normalize("NFC", text)))
