paths:
  /teams/{teamId}/rules:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    patch:
      tags: [Setup]
      operationId: updateWorkingRules
      summary: Change working rules, which are read as `Team.rules`
      description: Managers only. `expected` and `current` hold rules by name. The server checks no roster against them.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkingRulesUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkingRules' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    WorkingRules:
      type: object
      description: A rule that is null is off.
      required:
        - minRestHours
        - minRestHoursAfterNights
        - maxConsecutiveDays
        - maxConsecutiveNights
        - maxHoursInSevenDays
        - maxShiftHours
        - maxWeekendsInFour
        - minConsecutiveDays
        - minConsecutiveDaysOff
      properties:
        minRestHours:
          type: number
          format: double
          nullable: true
          description: Between two shifts.
        minRestHoursAfterNights:
          type: number
          format: double
          nullable: true
          description: From two or more nights in a row to the next shift that is not a night.
        maxConsecutiveDays: { type: integer, nullable: true }
        maxConsecutiveNights: { type: integer, nullable: true }
        maxHoursInSevenDays:
          type: number
          format: double
          nullable: true
          description: Paid hours of the shifts that start on any seven consecutive dates.
        maxShiftHours:
          type: number
          format: double
          nullable: true
          description: Paid hours of one shift.
        maxWeekendsInFour:
          type: integer
          nullable: true
          description: Weekends with a shift, in any four.
        minConsecutiveDays: { type: integer, nullable: true }
        minConsecutiveDaysOff: { type: integer, nullable: true }
    WorkingRuleOverrides:
      type: object
      description: Replaces the `WorkingRules` that are present, one by one. Null turns a rule off.
      properties:
        minRestHours:
          type: number
          nullable: true
          minimum: 1
          maximum: 48
          x-go-type: nullable.Nullable[float64]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=48' }
        minRestHoursAfterNights:
          type: number
          nullable: true
          minimum: 1
          maximum: 168
          x-go-type: nullable.Nullable[float64]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=168' }
        maxConsecutiveDays:
          type: integer
          nullable: true
          minimum: 1
          maximum: 28
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=28' }
        maxConsecutiveNights:
          type: integer
          nullable: true
          minimum: 1
          maximum: 28
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=28' }
        maxHoursInSevenDays:
          type: number
          nullable: true
          minimum: 1
          maximum: 168
          x-go-type: nullable.Nullable[float64]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=168' }
        maxShiftHours:
          type: number
          nullable: true
          minimum: 1
          maximum: 24
          x-go-type: nullable.Nullable[float64]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=24' }
        maxWeekendsInFour:
          type: integer
          nullable: true
          minimum: 0
          maximum: 4
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=4' }
        minConsecutiveDays:
          type: integer
          nullable: true
          minimum: 1
          maximum: 7
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=7' }
        minConsecutiveDaysOff:
          type: integer
          nullable: true
          minimum: 1
          maximum: 7
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=7' }
    WorkingRulesUpdate:
      type: object
      required: [rules]
      properties:
        rules: { $ref: '#/components/schemas/WorkingRuleOverrides' }
        expected: { $ref: '#/components/schemas/FieldValues' }
