import re

from django.utils.crypto import get_random_string

# Omits 0, 1, I, L and O, and the letters B, G, S, U and Z, which resemble 8, 6, 5, V and 2.
CODE_ALPHABET = "23456789ACDEFHJKMNPQRTVWXY"
ORGANIZATION_CODE_LENGTH = 6
TEAM_CODE_LENGTH = 8

# Phone keyboards replace a hyphen with other dashes, and pasted text has invisible separators.
_SEPARATOR_PATTERN = re.compile(r"[\s\-\u00ad\u200b\u2010-\u2015\u2212]")
_CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]+")


def generate_organization_code() -> str:
    return get_random_string(ORGANIZATION_CODE_LENGTH, CODE_ALPHABET)


def generate_team_code() -> str:
    return get_random_string(TEAM_CODE_LENGTH, CODE_ALPHABET)


def normalize_code(typed_code: str) -> str | None:
    """Return typed_code in its stored form, or None if no generated code can match it."""
    code = _SEPARATOR_PATTERN.sub("", typed_code).upper()
    return code if _CODE_PATTERN.fullmatch(code) else None
