package: httpapi
output: ../internal/httpapi/server.gen.go
generate:
  gin-server: true
additional-imports:
  - { package: evenrota/internal/model, alias: . }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
