import sys
from typing import Annotated, Literal, Self, cast

import limits
from flask import current_app
from pydantic import (
    AfterValidator,
    HttpUrl,
    NonNegativeFloat,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
# gunicorn shuts down when a worker exits with this status. After any other, it starts a new worker.
BOOT_ERROR_EXIT_STATUS = 3


def validate_rate_limit(value: str) -> str:
    # Flask-Limiter only logs a malformed limit and then applies none.
    limits.parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    secret_key: SecretStr
    redis_url: str | None = None
    trusted_proxy_count: NonNegativeInt = 0
    max_sockets_per_worker: PositiveInt = 5_000
    max_records_per_account: PositiveInt = 1_000_000

    rate_limit_signup: RateLimit = "20/hour"
    rate_limit_login: RateLimit = "30/minute"
    rate_limit_failed_login: RateLimit = "10/15 minutes"
    rate_limit_redeem: RateLimit = "20/hour"
    rate_limit_feedback: RateLimit = "20/hour"
    rate_limit_place: RateLimit = "60/minute"
    rate_limit_weather: RateLimit = "120/minute"

    mail_server: str | None = None
    mail_port: PositiveInt = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str | None = None
    mail_timeout_seconds: PositiveFloat = 15
    feedback_recipient: str | None = None

    upstream_contact: str | None = None
    upstream_timeout_seconds: PositiveFloat = 3
    nominatim_url: HttpUrl | None = None
    nominatim_interval_seconds: NonNegativeFloat = 1.1
    wikipedia_url: HttpUrl | None = None
    wikidata_url: HttpUrl | None = None
    wikimedia_interval_seconds: NonNegativeFloat = 0.35
    mangrove_url: HttpUrl | None = None
    mangrove_interval_seconds: NonNegativeFloat = 0.5
    open_meteo_url: HttpUrl | None = None
    open_meteo_api_key: SecretStr | None = None
    open_meteo_interval_seconds: NonNegativeFloat = 0.75

    @field_validator("database_url")
    @classmethod
    def select_psycopg2_driver(cls, value: str) -> str:
        # SQLAlchemy maps a plain postgresql:// URL to psycopg 3.
        scheme, _, remainder = value.partition("://")
        if scheme not in {"postgres", "postgresql", "postgresql+psycopg2"}:
            raise ValueError("must start with postgresql://")
        return f"postgresql+psycopg2://{remainder}"

    @field_validator("redis_url")
    @classmethod
    def require_redis_scheme(cls, value: str | None) -> str | None:
        if value and not value.startswith(("redis://", "rediss://")):
            raise ValueError("must start with redis:// or rediss://")
        return value

    @field_validator("upstream_contact")
    @classmethod
    def require_header_text(cls, value: str | None) -> str | None:
        if value and not (value.isascii() and value.isprintable()):
            raise ValueError("must be printable ASCII, because it is sent in an HTTP header")
        return value

    @field_validator("secret_key")
    @classmethod
    def require_strong_secret(cls, value: SecretStr) -> SecretStr:
        secret = value.get_secret_value()
        if (
            len(secret) < MIN_SECRET_KEY_LENGTH
            or len(set(secret)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must have at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return value

    @model_validator(mode="after")
    def require_dependent_settings(self) -> Self:
        if self.mail_server and not (self.mail_sender and self.feedback_recipient):
            raise ValueError("MAIL_SERVER requires MAIL_SENDER and FEEDBACK_RECIPIENT")
        is_contact_required = self.nominatim_url or self.wikipedia_url or self.wikidata_url
        if is_contact_required and not self.upstream_contact:
            raise ValueError(
                "NOMINATIM_URL, WIKIPEDIA_URL and WIKIDATA_URL require UPSTREAM_CONTACT"
            )
        return self


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            " ".join(["Invalid setting", *(str(name).upper() for name in detail["loc"])])
            + f": {detail['msg']}"
            for detail in error.errors()
        ]
        print(*lines, sep="\n", file=sys.stderr)
        sys.exit(BOOT_ERROR_EXIT_STATUS)


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
