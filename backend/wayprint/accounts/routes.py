from apiflask import APIBlueprint, EmptySchema
from flask import Response, request, stream_with_context
from flask_limiter.util import get_remote_address

from wayprint.accounts import services
from wayprint.accounts.authentication import get_current_account, get_current_session, token_auth
from wayprint.accounts.export import AccountExport, stream_account_export
from wayprint.accounts.models import Account
from wayprint.accounts.schemas import AccountResponse, LoginRequest, SessionResponse, SignupRequest
from wayprint.accounts.tokens import issue_token
from wayprint.config import get_settings
from wayprint.rate_limits import limiter

blueprint = APIBlueprint("accounts", __name__)


def start_session(account: Account) -> SessionResponse:
    return SessionResponse(
        token=issue_token(account), account=AccountResponse.from_account(account)
    )


def get_login_attempt_key() -> str:
    """Include the address, so that nobody can lock another user out."""
    body = request.get_json(force=True, silent=True)
    username = str(body.get("username")) if isinstance(body, dict) else ""
    return f"{get_remote_address()}/{services.normalize_username(username)!a}"


@blueprint.post("/auth/signup")
@limiter.limit(lambda: get_settings().rate_limit_signup)
@blueprint.input(SignupRequest, arg_name="body")
@blueprint.output(SessionResponse, status_code=201)
@blueprint.doc(responses=[409, 429])
def sign_up(body: SignupRequest) -> SessionResponse:
    """Create an account and sign in."""
    return start_session(services.create_account(body.username, body.password))


@blueprint.post("/auth/login")
@limiter.limit(lambda: get_settings().rate_limit_login)
@limiter.limit(
    lambda: get_settings().rate_limit_failed_login,
    key_func=get_login_attempt_key,
    deduct_when=lambda response: response.status_code == 401,
)
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SessionResponse)
@blueprint.doc(responses=[401, 429])
def log_in(body: LoginRequest) -> SessionResponse:
    """Sign in."""
    return start_session(services.verify_credentials(body.username, body.password))


@blueprint.post("/auth/logout")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def log_out() -> str:
    """Revoke the token of this request."""
    services.revoke_session(get_current_session().id)
    return ""


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    """Get the signed-in account and its Pro status."""
    return AccountResponse.from_account(get_current_account())


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> str:
    """Delete the account with its records, feedback and sessions."""
    services.delete_account_data(get_current_account().id)
    return ""


@blueprint.get("/account/export")
@blueprint.auth_required(token_auth)
@blueprint.output(AccountExport)
def export_account() -> Response:
    """Download all data of the account."""
    chunks = stream_with_context(stream_account_export(get_current_account()))
    response = Response(chunks, mimetype="application/json")
    response.headers.set("Content-Disposition", "attachment", filename="wayprint-account.json")
    return response
