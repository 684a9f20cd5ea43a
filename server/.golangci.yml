version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - revive
    - sloglint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: evenrota/dev
              desc: the production binary builds without dev/
        features:
          files: ['**/internal/**', '!**/internal/httpapi/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only package httpapi handles HTTP requests
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [evenrota]
