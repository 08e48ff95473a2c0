from apiflask import APIBlueprint
from flask import Response, request

from wayprint.accounts.authentication import get_current_account, token_auth
from wayprint.sync.schemas import MAX_PAGE_BYTES, SyncRequest, SyncResponse
from wayprint.sync.services import exchange_records

blueprint = APIBlueprint("sync", __name__)


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = MAX_PAGE_BYTES


@blueprint.post("/sync")
@blueprint.auth_required(token_auth)
@blueprint.input(SyncRequest, arg_name="body")
@blueprint.output(SyncResponse)
@blueprint.doc(responses=[409])
def sync_records(body: SyncRequest) -> Response:
    """Push changed records and pull the next page of changes."""
    return Response(exchange_records(get_current_account().id, body), mimetype="application/json")
