from typing import Self
from uuid import UUID

from pydantic import Field

from wayprint.accounts.models import Account
from wayprint.schemas import Instant, RequestSchema, ResponseSchema, StorableText


class SignupRequest(RequestSchema):
    username: str = Field(
        min_length=3,
        max_length=30,
        pattern=r"^[\p{L}\p{M}\p{N}._-]+$",
        description="Letters, digits, dots, underscores and hyphens. Unique ignoring case.",
    )
    password: StorableText = Field(min_length=8, max_length=128)


class LoginRequest(RequestSchema):
    username: StorableText = Field(min_length=1, max_length=128)
    password: StorableText = Field(min_length=1, max_length=128)


class AccountResponse(ResponseSchema):
    user_id: UUID
    username: str
    pro_until: Instant | None
    last_sync_at: Instant | None

    @classmethod
    def from_account(cls, account: Account) -> Self:
        return cls(
            user_id=account.id,
            username=account.username,
            pro_until=account.pro_until,
            last_sync_at=account.last_sync_at,
        )


class SessionResponse(ResponseSchema):
    token: str
    account: AccountResponse
