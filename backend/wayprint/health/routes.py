from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from wayprint.database import db
from wayprint.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
@blueprint.doc(responses=[503])
def get_health() -> HealthResponse:
    """Check that the server reaches its database."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
