from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from wayprint.accounts.routes import blueprint as accounts_blueprint
from wayprint.config import Settings, load_settings
from wayprint.database import init_database
from wayprint.error_handlers import init_error_handlers
from wayprint.feedback.mail import init_mail
from wayprint.feedback.routes import blueprint as feedback_blueprint
from wayprint.health.routes import blueprint as health_blueprint
from wayprint.jobs.queue import init_celery
from wayprint.live.sockets import init_sockets
from wayprint.openapi import init_openapi
from wayprint.places.routes import blueprint as places_blueprint
from wayprint.pro.commands import pro_commands
from wayprint.pro.routes import blueprint as pro_blueprint
from wayprint.rate_limits import init_rate_limits
from wayprint.request_logging import init_logging
from wayprint.sync.routes import blueprint as sync_blueprint
from wayprint.weather.routes import blueprint as weather_blueprint

DEFAULT_MAX_BODY_BYTES = 16 * 1024
BLUEPRINTS = [
    accounts_blueprint,
    feedback_blueprint,
    health_blueprint,
    places_blueprint,
    pro_blueprint,
    sync_blueprint,
    weather_blueprint,
]


def disable_caching(response: Response) -> Response:
    """Otherwise a phone's HTTP cache may keep account data on disk, and reuse a stale reply."""
    response.cache_control.no_store = True
    return response


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or load_settings()
    app = APIFlask("wayprint", title="Wayprint API", version="1.0.0", docs_path=None)
    app.config.update(SETTINGS=settings, MAX_CONTENT_LENGTH=DEFAULT_MAX_BODY_BYTES)

    init_logging(app)
    init_error_handlers(app)
    init_openapi(app)
    init_database(app, settings)
    init_rate_limits(app, settings)
    init_mail(app, settings)
    init_celery(app, settings)
    init_sockets(app, settings)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.after_request(disable_caching)
    app.cli.add_command(pro_commands)

    # Outermost, so that the Socket.IO origin check also sees the public scheme and host.
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count, x_host=proxy_count
    )
    return app
