name: lentur

x-lentur: &lentur
  build: ../server
  restart: unless-stopped
  env_file: .env
  environment:
    DATABASE_URL: postgresql://lentur:${POSTGRES_PASSWORD:?}@postgres/lentur
    REDIS_URL: redis://redis
    PUBLIC_URL: https://${DOMAIN:?}
    # Only the proxy publishes a port, and it replaces X-Forwarded-For.
    FORWARDED_ALLOW_IPS: '*'
  volumes:
    - media:/var/lib/lentur/media
    - ./secrets:/run/secrets:ro
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?}
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  api:
    <<: *lentur
    stop_grace_period: 30s

  worker:
    <<: *lentur
    command: worker --queue default

  media-worker:
    <<: *lentur
    command: worker --queue media --concurrency 1

  scheduler:
    <<: *lentur
    command: scheduler

  migrate:
    <<: *lentur
    command: migrate
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: lentur
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username lentur
      interval: 2s
      retries: 30
    volumes:
      - database:/var/lib/postgresql/data

  # It holds nothing that must survive a restart.
  redis:
    image: redis:7
    restart: unless-stopped
    command: ['redis-server', '--save', '']

volumes:
  certificates:
  database:
  media:
