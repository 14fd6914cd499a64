"""Checks the compiled German catalog against the source. dev/server/translate.sh updates it."""

import io
import re

import pytest
from babel.messages.extract import extract
from babel.messages.mofile import read_mo
from babel.messages.pofile import read_po
from django.conf import settings
from django.utils.translation import templatize

CATALOG_DIRECTORY = settings.BASE_DIR / "locale" / "de" / "LC_MESSAGES"
KEYWORDS = {"_": None, "gettext": None, "ngettext": (1, 2), "npgettext": ((1, "c"), 2, 3)}


def read_catalog(read, filename):
    with (CATALOG_DIRECTORY / filename).open("rb") as file:
        return [message for message in read(file) if message.id]


def get_translations(messages):
    return {get_forms(message.id): get_forms(message.string) for message in messages}


def get_forms(text):
    """Return text as a tuple of its singular and, if it has one, its plural."""
    return (text,) if isinstance(text, str) else tuple(text)


def read_sources():
    """Yield the Python code of every module, and the gettext calls of every template."""
    for package_marker in settings.BASE_DIR.glob("*/__init__.py"):
        for path in package_marker.parent.rglob("*.py"):
            yield path.read_text()
        for path in package_marker.parent.glob("templates/**/*.*"):
            # Python's tokenizer would reject the indentation of the markup.
            yield re.sub(r"(?m)^ +", "", templatize(path.read_text()))


@pytest.fixture(scope="module")
def translations():
    return get_translations(read_catalog(read_mo, "django.mo"))


@pytest.fixture(scope="module")
def source_messages():
    return {
        get_forms(message)
        for source in read_sources()
        for _, message, _, _ in extract("python", io.BytesIO(source.encode()), KEYWORDS)
    }


def test_every_message_has_a_translation(source_messages, translations):
    assert source_messages - translations.keys() == set()


def test_every_translation_is_used(source_messages, translations):
    assert translations.keys() - source_messages == set()


def test_compiled_catalog_is_up_to_date(translations):
    assert get_translations(read_catalog(read_po, "django.po")) == translations


def test_translations_keep_their_placeholders(translations):
    def find_placeholders(forms):
        return set(re.findall(r"%\(\w+\)s", " ".join(forms)))

    for message, translation in translations.items():
        assert find_placeholders(translation) == find_placeholders(message)
