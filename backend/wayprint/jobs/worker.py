import logging

from celery import Celery
from celery.signals import after_setup_logger

from wayprint.app import create_app
from wayprint.log_redaction import redact_logger

celery: Celery = create_app().extensions["celery"]


@after_setup_logger.connect
def redact_celery_logger(logger: logging.Logger, **_signal_arguments: object) -> None:
    redact_logger(logger)
