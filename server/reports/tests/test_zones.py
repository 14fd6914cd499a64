import json
from decimal import Decimal
from pathlib import Path

import pytest

from reports.zones import calculate_priority, classify_zone

CASES = json.loads(
    Path(__file__).with_name("zone_cases.json").read_bytes(), parse_float=Decimal, parse_int=Decimal
)


@pytest.mark.parametrize("case", CASES)
def test_zone_matches_the_shared_case(case):
    assert classify_zone(case["kind"], case["mean"]) == case["zone"]


@pytest.mark.parametrize("case", CASES)
def test_priority_matches_the_shared_case(case):
    assert calculate_priority(case["kind"], case["mean"]) == case["priority"]
