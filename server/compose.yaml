name: fogline

services:
  server:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://fogline@database:5432/fogline
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      PHOTO_DIRECTORY: /data/photos
      PORT: 4000
    ports:
      # A reverse proxy on the host terminates TLS.
      - 127.0.0.1:${PORT:-4000}:4000
    volumes:
      - photos:/data/photos
    depends_on:
      database:
        condition: service_healthy
    init: true
    restart: unless-stopped
    # Longer than OPEN311_TIMEOUT_MS, so that a POST to the city can finish.
    stop_grace_period: 60s

  database:
    image: postgres:15
    # The default verbosity logs the values of a rejected row.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: fogline
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username fogline
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  database:
  photos:
