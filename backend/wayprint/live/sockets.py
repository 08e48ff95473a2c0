import logging
from uuid import UUID

from flask import Flask, request
from flask_socketio import SocketIO, disconnect, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import array

from wayprint.accounts.models import AuthSession
from wayprint.accounts.tokens import find_session
from wayprint.config import Settings
from wayprint.database import db
from wayprint.errors import ErrorCode
from wayprint.live.capacity import SocketCapacityMiddleware

RECORDS_CHANGED_EVENT = "recordsChanged"
MAX_CLIENT_MESSAGE_BYTES = 4096
MAX_SOCKET_IDS_PER_SESSION = 20

socketio = SocketIO()


def register_socket(session: AuthSession, socket_id: str) -> None:
    """Store `socket_id`, so that any worker can disconnect it when the session is revoked."""
    socket_ids = (array([socket_id]) + AuthSession.socket_ids).self_group()
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.id == session.id)
        .values(socket_ids=socket_ids[1:MAX_SOCKET_IDS_PER_SESSION])
    )
    db.session.commit()


@socketio.on("connect")
def accept_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session(token) if isinstance(token, str) and token.isascii() else None
    if session is None:
        raise SocketRefusedError(ErrorCode.UNAUTHORIZED.value)
    register_socket(session, request.sid)  # type: ignore[attr-defined]
    join_room(str(session.account_id))


def emit_records_changed(account_id: UUID, device_id: str) -> None:
    socketio.emit(RECORDS_CHANGED_EVENT, {"deviceId": device_id}, to=str(account_id))


def disconnect_sockets(socket_ids: list[str]) -> None:
    for socket_id in socket_ids:
        disconnect(socket_id, namespace="/")


def init_sockets(app: Flask, settings: Settings) -> None:
    # A child of the app's logger is redacted. Below ERROR, the libraries log whole packets.
    library_logger = app.logger.getChild("socketio")
    library_logger.setLevel(logging.ERROR)
    # Without long polling, a client needs no sticky session to one worker.
    socketio.init_app(  # type: ignore[call-arg]  # The type stubs lack `transports`.
        app,
        async_mode="gevent",
        transports=["websocket"],
        message_queue=settings.redis_url,
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        logger=library_logger,
        engineio_logger=library_logger,
    )
    app.wsgi_app = SocketCapacityMiddleware(  # type: ignore[method-assign]
        app.wsgi_app, settings.max_sockets_per_worker
    )
