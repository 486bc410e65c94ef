FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.5,<3"
WORKDIR /source
COPY pyproject.toml poetry.lock poetry.toml ./
COPY lentur lentur
# Poetry installs the locked dependencies into the active environment, and the wheel follows them.
RUN python -m venv /opt/lentur \
  && VIRTUAL_ENV=/opt/lentur poetry install --only main --no-root --compile \
  && poetry build --format wheel \
  && /opt/lentur/bin/pip install --no-deps dist/*.whl

FROM python:3.11-slim
RUN useradd --system --uid 10001 lentur && install --directory --owner lentur /var/lib/lentur/media
COPY --from=build /opt/lentur /opt/lentur
ENV PATH=/opt/lentur/bin:$PATH MEDIA_DIRECTORY=/var/lib/lentur/media
USER lentur
EXPOSE 8000
ENTRYPOINT ["lentur"]
CMD ["serve", "--host", "0.0.0.0"]
