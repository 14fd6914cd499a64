"""The questionnaire's blocks and scales. A contract test holds the app to catalog.json."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

ScaleKind = Literal["resource", "demand"]


@dataclass(frozen=True)
class Scale:
    id: str
    block_id: str
    kind: ScaleKind
    is_personal: bool


_catalog = json.loads(Path(__file__).with_name("catalog.json").read_bytes())

BLOCK_IDS: tuple[str, ...] = tuple(_catalog["blockIds"])

SCALES = tuple(
    Scale(
        id=entry["id"], block_id=entry["blockId"], kind=entry["kind"], is_personal=entry["personal"]
    )
    for entry in _catalog["scales"]
)

# A risk assessment covers conditions, not people, so a company receives no personal scale.
WORKING_CONDITION_SCALES = tuple(scale for scale in SCALES if not scale.is_personal)

MIN_SCALE_MEAN = 1
MAX_SCALE_MEAN = 5
