"""Sends seeded requests, valid and invalid, that Schemathesis generates from openapi.yaml."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.files.storage import storages
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    negative_data_rejection,
    response_schema_conformance,
    status_code_conformance,
    unsupported_method,
)

from config.wsgi import application
from submissions.catalog import WORKING_CONDITION_SCALES
from testing.intake import create_company_payload

# At the start of a WSGI request, Django closes a connection that is inside a transaction.
pytestmark = pytest.mark.django_db(transaction=True)

RESPONSE_CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
    unsupported_method,
]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = application
schema.config.seed = 0
schema.config.generation.update(modes=list(schemathesis.GenerationMode))

limit_examples = hypothesis.settings(
    max_examples=100,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture(autouse=True)
def _allow_client_host(settings):
    settings.ALLOWED_HOSTS = ["localhost"]


@schema.parametrize()
@limit_examples
def test_request_gets_a_documented_response(case):
    case.call_and_validate(checks=[*RESPONSE_CHECKS, negative_data_rejection])


@schema.include(operation_id="getClip").parametrize()
@limit_examples
def test_request_for_an_existing_clip_gets_a_documented_response(case):
    _, media_refs = storages["clips"].listdir("")
    case.path_parameters = {"mediaRef": min(media_refs)}

    case.call_and_validate(checks=RESPONSE_CHECKS)


@hypothesis.given(case=schema["/submissions"]["POST"].as_strategy())
@hypothesis.seed(0)
@limit_examples
def test_valid_company_submission_is_accepted(team_code, case):
    # The schema cannot express existing codes, the latest month, or the scales of one target.
    case.body = create_company_payload(
        team_code,
        submissionId=case.body["submissionId"],
        blockIds=case.body["blockIds"],
        scaleMeans={
            scale.id: case.body["scaleMeans"][scale.id] for scale in WORKING_CONDITION_SCALES
        },
    )

    assert case.call_and_validate(checks=RESPONSE_CHECKS).status_code == 201
