# One image for `murmo serve`, `murmo worker` and the other commands. See docs/deployment.md.
FROM python:3.11-slim-bookworm AS build
RUN python -m venv /opt/poetry && /opt/poetry/bin/pip install --no-cache-dir 'poetry>=2.5,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN /opt/poetry/bin/poetry sync --only main --no-root --compile
COPY alembic.ini ./
COPY migrations migrations
COPY src src
RUN /opt/poetry/bin/poetry install --only-root && python -m compileall -q src

FROM python:3.11-slim-bookworm
RUN useradd --create-home --uid 1000 murmo && install --directory --owner murmo /data
COPY --from=build /app /app
USER murmo
ENV PATH=/app/.venv/bin:$PATH \
    HOST=0.0.0.0 \
    MURMO_FILE_DIRECTORY=/data/files \
    MURMO_MODEL_DIRECTORY=/data/models
VOLUME /data
EXPOSE 8000
ENTRYPOINT ["murmo"]
CMD ["serve"]
