FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
RUN CGO_ENABLED=0 go build -trimpath -ldflags="-s -w" -o /backsoon ./cmd/backsoon

# Has CA certificates, a writable /tmp for photo uploads, and no shell.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /backsoon /backsoon
# Only published ports leave the container, so metrics can listen on every interface.
ENV METRICS_HOST=0.0.0.0
EXPOSE 8080
ENTRYPOINT ["/backsoon"]
CMD ["serve"]
