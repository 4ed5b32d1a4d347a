FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY .npmrc package.json package-lock.json ./
RUN npm ci
COPY tsconfig.json tsconfig.build.json ./
COPY src src
RUN npm run build && npm prune --omit=dev

FROM node:20-bookworm-slim
WORKDIR /app
ENV NODE_ENV=production PORT=4000 PHOTO_DIRECTORY=/data/photos
RUN install -d -o node -g node "$PHOTO_DIRECTORY"
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
COPY package.json ./
COPY assets assets
COPY drizzle drizzle
# Written by `npm run data:import`.
COPY city-data city-data
USER node
EXPOSE 4000
HEALTHCHECK --start-period=30s \
  CMD node -e "fetch('http://127.0.0.1:$PORT/health').then(({ ok }) => process.exit(ok ? 0 : 1))"
CMD ["node", "--enable-source-maps", "dist/main.js"]
