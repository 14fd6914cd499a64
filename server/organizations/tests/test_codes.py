import re

from organizations.codes import CODE_ALPHABET, generate_organization_code, generate_team_code


def test_alphabet_has_no_ambiguous_character():
    assert set(CODE_ALPHABET).isdisjoint("0O1ILBGSUZ")


def test_organization_code_has_6_characters():
    assert re.fullmatch(f"[{CODE_ALPHABET}]{{6}}", generate_organization_code())


def test_team_code_has_8_characters():
    assert re.fullmatch(f"[{CODE_ALPHABET}]{{8}}", generate_team_code())
