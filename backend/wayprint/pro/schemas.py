from pydantic import Field

from wayprint.schemas import Instant, RequestSchema, ResponseSchema, StorableText


class RedeemRequest(RequestSchema):
    code: StorableText = Field(
        max_length=64,
        description="8 to 16 letters or digits. Case, spaces and hyphens are ignored.",
    )


class RedeemResponse(ResponseSchema):
    pro_until: Instant
