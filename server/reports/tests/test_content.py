import pytest
from django.utils import translation

from reports.labels import SCALE_LABELS
from reports.recommendations import RECOMMENDATIONS
from reports.zones import Zone
from submissions.catalog import WORKING_CONDITION_SCALES
from testing.pages import read_app_asset


@pytest.mark.parametrize("language", ["en", "de"])
def test_scale_labels_equal_the_apps(language):
    app_scales = read_app_asset(f"content/{language}/questionnaire.json")["scales"]
    expected_labels = {
        scale_id: (scale["name"], scale["developmentLabel"], scale["bufferLabel"])
        for scale_id, scale in app_scales.items()
    }

    with translation.override(language):
        assert {
            scale_id: (labels.name, labels.development, labels.buffer)
            for scale_id, labels in SCALE_LABELS.items()
        } == expected_labels


@pytest.mark.parametrize("language", ["en", "de"])
def test_zone_labels_equal_the_apps(language):
    with translation.override(language):
        assert dict(Zone.choices) == read_app_asset(f"strings/{language}.json")["zone"]


def test_each_working_condition_scale_has_three_recommendations():
    counts = {scale_id: len(texts) for scale_id, texts in RECOMMENDATIONS.items()}

    assert counts == {scale.id: 3 for scale in WORKING_CONDITION_SCALES}
