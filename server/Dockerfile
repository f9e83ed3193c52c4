FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/server ./cmd/server && mkdir /output/media

FROM scratch
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /output/server /server
COPY --from=build --chown=65532:65532 /output/media /media
USER 65532:65532
ENV MEDIA_DIR=/media
VOLUME /media
EXPOSE 8080
ENTRYPOINT ["/server"]
