FROM python:3.11-slim AS dependencies
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
ENV PATH=/app/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    FLASK_APP=wayprint.app \
    BIND_ADDRESS=0.0.0.0 \
    PORT=8000
RUN useradd --create-home wayprint
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY wayprint wayprint
USER wayprint
EXPOSE 8000
CMD ["gunicorn"]
