from celery import Celery

from wayprint.app import create_app

celery: Celery = create_app().extensions["celery"]
