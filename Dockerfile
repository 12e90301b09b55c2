FROM node:24-slim AS build
WORKDIR /coached
COPY . .
# npm keeps TypeScript, as an optional peer of i18next's.
RUN npm ci && npm run build && npm ci --omit=dev --ignore-scripts --workspace server && rm -r node_modules/typescript node_modules/@typescript

FROM node:24-slim
WORKDIR /coached
COPY --from=build /coached .
RUN mkdir /media/coached && chown node /media/coached
ENV HOST=0.0.0.0 MEDIA_FOLDER=/media/coached
VOLUME /media/coached
USER node
EXPOSE 3000
CMD ["node", "--max-semi-space-size=8", "server/src/main.ts"]
