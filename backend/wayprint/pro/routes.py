from apiflask import APIBlueprint

from wayprint.accounts.authentication import (
    OPTIONAL_TOKEN_SECURITY,
    allow_guests,
    find_current_account,
)
from wayprint.config import get_settings
from wayprint.errors import ApiError, ErrorCode
from wayprint.pro.schemas import RedeemRequest, RedeemResponse
from wayprint.pro.services import redeem_pro_code
from wayprint.rate_limits import limiter

blueprint = APIBlueprint("pro", __name__)


@blueprint.post("/pro/redeem")
@allow_guests
@limiter.limit(lambda: get_settings().rate_limit_redeem)
@blueprint.input(RedeemRequest, arg_name="body")
@blueprint.output(RedeemResponse)
@blueprint.doc(responses=[403, 404, 409, 429], security=OPTIONAL_TOKEN_SECURITY)
def redeem_code(body: RedeemRequest) -> RedeemResponse:
    """Redeem a single-use Pro code."""
    account = find_current_account()
    if account is None:
        raise ApiError(403, ErrorCode.SIGN_IN_REQUIRED, "Sign in first")
    return RedeemResponse(pro_until=redeem_pro_code(account.id, body.code))
