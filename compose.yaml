# Not yet run: see docs/operating.md. Settings, POSTGRES_PASSWORD among them, come from .env.
x-server: &server
  build: .
  env_file: .env
  environment:
    HOST: 0.0.0.0
    PORT: 4600
    DATA_DIR: /data
    DATABASE_URL: postgres://local_seo:${POSTGRES_PASSWORD:?set it in .env}@database/local_seo
  depends_on:
    database: { condition: service_healthy }
  restart: unless-stopped
  stop_grace_period: 40s

services:
  api:
    <<: *server
    command: [serve, --role, api]
    # For a proxy on this host, which provides TLS.
    ports: ['127.0.0.1:4600:4600']
  worker:
    <<: *server
    command: [serve, --role, worker]
  database:
    image: postgres:17
    environment:
      POSTGRES_USER: local_seo
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, local_seo]
      interval: 5s
    restart: unless-stopped

volumes:
  database:
