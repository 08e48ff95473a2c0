from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from wayprint.config import Settings

TASK_TIME_LIMIT_SECONDS = 300
BEAT_SCHEDULE = {
    "refresh-stale-places": {
        "task": "wayprint.places.tasks.refresh_stale_places",
        "schedule": crontab(),
        # Runs that queued up during a worker outage would together exceed the upstream limits.
        "options": {"expires": 30},
    },
    "resend-unsent-feedback": {
        "task": "wayprint.feedback.tasks.resend_unsent_feedback",
        "schedule": crontab(minute="*/15"),
    },
    "delete-expired-rows": {
        "task": "wayprint.jobs.cleanup.delete_expired_rows",
        "schedule": crontab(minute="40"),
    },
}


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or f"sqla+{settings.database_url}",
        beat_schedule=BEAT_SCHEDULE,
        imports=["wayprint.feedback.tasks", "wayprint.jobs.cleanup", "wayprint.places.tasks"],
        task_ignore_result=True,
        # A request must not wait for a broker outage; beat enqueues the task again later.
        task_publish_retry=False,
        broker_transport_options={"max_retries": 0},
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
    )
    celery.set_default()
    app.extensions["celery"] = celery
