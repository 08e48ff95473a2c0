import pytest

from tests.support.upstream_replies import set_place_replies


@pytest.fixture(autouse=True)
def _set_default_replies(upstream):
    set_place_replies(upstream)
