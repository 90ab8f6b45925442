# This file has not been built by the project's checks; the tarball that it installs has.
FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-slim
COPY --from=build /tmp/flatmate-*.tgz /tmp/
RUN npm install --global /tmp/flatmate-*.tgz \
  && npm cache clean --force \
  && install --directory --owner=node --mode=700 /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data NODE_OPTIONS=--max-semi-space-size=8
VOLUME /data
EXPOSE 3000
CMD ["flatmate"]
