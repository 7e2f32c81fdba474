# Not yet built: see docs/operating.md.
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm pack --pack-destination /tmp

FROM node:24-slim
COPY --from=build /tmp/local-seo-*.tgz /tmp/
RUN npm install --global /tmp/local-seo-*.tgz && rm /tmp/local-seo-*.tgz \
  && install -d -o node -g node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4600
HEALTHCHECK --start-period=60s \
  CMD node -e "fetch('http://127.0.0.1:4600/readyz').then((r) => process.exit(r.ok ? 0 : 1))"
ENTRYPOINT ["local-seo"]
CMD ["serve"]
