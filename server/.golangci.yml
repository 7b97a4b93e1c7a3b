version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - nilerr
    - unconvert
    - usestdlibvars
  exclusions:
    presets:
      - common-false-positives
      - std-error-handling
  settings:
    depguard:
      rules:
        model:
          files: ['**/internal/model/**', '!$test']
          deny:
            - { pkg: backsoon/server, desc: model imports no other package of the server }
            - { pkg: net/http, desc: model does no I/O }
        database:
          files:
            ['**/internal/**', '!**/internal/storage/**', '!**/internal/testserver/**', '!$test']
          deny:
            - { pkg: gorm.io, desc: all GORM and SQL lives in storage }
            - { pkg: github.com/jackc/pgx, desc: all GORM and SQL lives in storage }
        storage:
          files: ['**/internal/storage/**', '!$test']
          deny:
            - { pkg: backsoon/server/internal/service, desc: service imports storage }
        transport:
          files: ['**/internal/storage/**', '**/internal/service/**', '!$test']
          deny:
            - { pkg: backsoon/server/internal/api, desc: api imports service }
            - { pkg: backsoon/server/internal/card, desc: card imports service }
            - { pkg: github.com/labstack/echo, desc: HTTP lives in api and card }
        handlers:
          files: ['**/internal/api/**', '**/internal/card/**', '!$test']
          deny:
            - {
                pkg: backsoon/server/internal/storage,
                desc: handlers reach storage through service,
              }
        jobs:
          files: ['$all', '!**/internal/worker/**']
          deny:
            - { pkg: github.com/hibiken/asynq, desc: only worker knows the job queue }
        release:
          files: ['**/cmd/**', '**/internal/**', '!**/internal/testserver/**', '!$test']
          deny:
            - { pkg: backsoon/server/dev, desc: the release must build without dev }
            - { pkg: backsoon/server/internal/testserver, desc: testserver is for tests }
            - { pkg: github.com/alicebob/miniredis, desc: stand-ins live in dev }
            - { pkg: github.com/johannesboyne/gofakes3, desc: stand-ins live in dev }

formatters:
  enable:
    - gofmt
