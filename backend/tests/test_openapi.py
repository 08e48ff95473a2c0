import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from tests.support.servers import BACKEND_DIRECTORY
from tests.support.upstream_replies import ARCHIVE_URL, set_place_replies, set_reply
from wayprint.config import Settings

schema = schemathesis.openapi.from_path(BACKEND_DIRECTORY / "openapi.json")


@pytest.fixture(autouse=True)
def _raise_rate_limits(settings):
    for name in Settings.model_fields:
        if name.startswith("rate_limit_"):
            setattr(settings, name, "100000/second")


@pytest.fixture(autouse=True)
def _set_default_replies(upstream):
    set_place_replies(upstream)
    set_reply(upstream, ARCHIVE_URL, {"daily": {"time": []}})


@schema.parametrize()
@hypothesis.settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, app, pro_user):
    case.call_and_validate(
        app=app,
        headers={"Authorization": f"Bearer {pro_user.token}"},
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
