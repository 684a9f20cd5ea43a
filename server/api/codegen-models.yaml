package: model
output: ../internal/model/model.gen.go
generate:
  models: true
additional-imports:
  - { package: github.com/google/uuid }
compatibility:
  # Makes allOf an embedded struct, so that a TeamDetail contains a Team.
  schema-merging-behavior: v1
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-enum-validate: true
  prefer-skip-optional-pointer-on-container-types: true
  type-mapping:
    string:
      formats:
        date: { type: civil.Date, import: evenrota/internal/civil }
        uuid: { type: uuid.UUID, import: github.com/google/uuid }
