paths:
  /teams/{teamId}/shift-types:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Setup]
      operationId: listShiftTypes
      summary: List shift types by start time, archived ones included
      description: Managers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftTypeList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Setup]
      operationId: createShiftType
      summary: Create a shift type
      description: Managers only. `end` differs from `start`, and the name is unique among those not archived.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftTypeCreation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftType' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/shift-types/batch:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    post:
      tags: [Setup]
      operationId: createShiftTypes
      summary: Create several shift types, all or none
      description: Managers only. The rules are those of `createShiftType`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftTypeCreationBatch' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftTypeList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/required-counts:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    patch:
      tags: [Setup]
      operationId: updateRequiredCounts
      summary: Set the people and skills needed for several shift types, all or none
      description: Managers only. `expected` and `current` hold the other fields of a change, by `shiftTypeId`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequiredCountsUpdate' }
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/shift-types/{shiftTypeId}:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/shiftTypeIdParameter' }
    patch:
      tags: [Setup]
      operationId: updateShiftType
      summary: Update a shift type
      description: Managers only. An archived shift type gets 404 `not_found`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftTypeUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftType' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Setup]
      operationId: deleteShiftType
      summary: Archive a shift type
      description: Managers only. 409 `shift_type_in_use` names the patterns that use it.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/patterns:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Setup]
      operationId: listPatterns
      summary: List duty patterns
      description: Managers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PatternList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Setup]
      operationId: createPattern
      summary: Create a duty pattern
      description: Managers only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PatternCreation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pattern' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/patterns/{patternId}:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/patternIdParameter' }
    patch:
      tags: [Setup]
      operationId: updatePattern
      summary: Update a duty pattern
      description: Managers only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PatternUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pattern' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Setup]
      operationId: deletePattern
      summary: Delete a duty pattern and take it off its members
      description: Managers only.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/member-patterns:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    patch:
      tags: [Setup]
      operationId: updateMemberPatterns
      x-max-body-bytes: 65536
      summary: Set the duty patterns of several members, all or none
      description:
        Managers only. A member whose pattern changes gets `patternOffsetDays` 0, unless the change has
        `offsetDays`. `expected` and `current` hold `patternId` by membership id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberPatternsUpdate' }
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ShiftCategory:
      type: string
      enum: [morning, evening, night, other]
    ShiftColour:
      type: string
      enum: [amber, teal, indigo, pink, sky, green, violet, coral]
    ShiftType:
      type: object
      required:
        - id
        - teamId
        - name
        - label
        - start
        - end
        - breakMinutes
        - breakStart
        - colour
        - unpopular
        - category
        - requiredCounts
        - requiredSkillId
        - skillMinimums
        - archived
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        name: { type: string }
        start: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: An end before the start means overnight.
        label: { type: string, description: The 1 to 3 characters on its chips. }
        breakMinutes: { type: integer, description: Unpaid. }
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          description: Set for a split shift, whose second part starts `breakMinutes` later.
        colour: { $ref: '#/components/schemas/ShiftColour' }
        unpopular: { type: boolean }
        category: { $ref: '#/components/schemas/ShiftCategory' }
        requiredCounts:
          type: array
          maxItems: 7
          items: { type: integer }
          description: People required on each weekday, from Sunday.
        requiredSkillId:
          type: string
          format: uuid
          nullable: true
          description: The skill that everyone on the shift needs.
        skillMinimums:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/SkillMinimum' }
        archived: { type: boolean }
    SkillMinimum:
      type: object
      description: At least `count` of the people on a shift have the skill.
      required: [skillId, count]
      properties:
        skillId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        count:
          type: integer
          minimum: 1
          maximum: 200
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=200' }
    ShiftTypeList:
      type: object
      required: [shiftTypes]
      properties:
        shiftTypes:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/ShiftType' }
    ShiftTypeCreation:
      type: object
      required: [name, start, end, colour, unpopular, category]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=60,singleline' }
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'required,clocktime' }
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'required,clocktime' }
        colour:
          allOf:
            - { $ref: '#/components/schemas/ShiftColour' }
          x-go-type: ShiftColour
          x-oapi-codegen-extra-tags:
            binding: required,oneof=amber teal indigo pink sky green violet coral
        unpopular: { type: boolean }
        category:
          allOf:
            - { $ref: '#/components/schemas/ShiftCategory' }
          x-go-type: ShiftCategory
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=morning evening night other' }
        requiredCounts:
          type: array
          minItems: 7
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 200 }
          x-oapi-codegen-extra-tags: { binding: 'omitnil,len=7,dive,min=0,max=200' }
        label:
          type: string
          minLength: 1
          description: 1 to 3 characters, not counting combining marks. Suggested from the name if absent.
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=12,singleline' }
        breakMinutes:
          type: integer
          minimum: 0
          maximum: 1439
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=1439' }
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,clocktime' }
        requiredSkillId:
          type: string
          format: uuid
          nullable: true
        skillMinimums:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/SkillMinimum' }
          x-oapi-codegen-extra-tags: { binding: 'omitnil,max=20,unique=SkillID,dive' }
    ShiftTypeCreationBatch:
      type: object
      required: [shiftTypes]
      properties:
        shiftTypes:
          type: array
          minItems: 1
          maxItems: 30
          items: { $ref: '#/components/schemas/ShiftTypeCreation' }
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=30,dive' }
    ShiftTypeUpdate:
      type: object
      properties:
        expected: { $ref: '#/components/schemas/FieldValues' }
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=60,singleline' }
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'omitnil,clocktime' }
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'omitnil,clocktime' }
        colour:
          allOf:
            - { $ref: '#/components/schemas/ShiftColour' }
          x-go-type: ShiftColour
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=amber teal indigo pink sky green violet coral
        unpopular: { type: boolean }
        category:
          allOf:
            - { $ref: '#/components/schemas/ShiftCategory' }
          x-go-type: ShiftCategory
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=morning evening night other' }
        requiredCounts:
          type: array
          minItems: 7
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 200 }
          x-oapi-codegen-extra-tags: { binding: 'omitnil,len=7,dive,min=0,max=200' }
        label:
          type: string
          minLength: 1
          description: 1 to 3 characters, not counting combining marks.
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=12,singleline' }
        breakMinutes:
          type: integer
          minimum: 0
          maximum: 1439
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=1439' }
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,clocktime' }
        requiredSkillId:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[uuid.UUID]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        skillMinimums:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/SkillMinimum' }
          x-oapi-codegen-extra-tags: { binding: 'omitnil,max=20,unique=SkillID,dive' }
    RequiredCountsUpdate:
      type: object
      required: [changes]
      properties:
        changes:
          type: array
          minItems: 1
          maxItems: 30
          items: { $ref: '#/components/schemas/RequiredCountsChange' }
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=30,unique=ShiftTypeID,dive' }
        expected: { $ref: '#/components/schemas/FieldValues' }
    RequiredCountsChange:
      type: object
      required: [shiftTypeId, requiredCounts, requiredSkillId, skillMinimums]
      properties:
        shiftTypeId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        requiredCounts:
          type: array
          minItems: 7
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 200 }
          x-oapi-codegen-extra-tags: { binding: 'required,len=7,dive,min=0,max=200' }
        requiredSkillId: { type: string, format: uuid, nullable: true }
        skillMinimums:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/SkillMinimum' }
          x-oapi-codegen-extra-tags: { binding: 'unique=SkillID,dive' }
    Pattern:
      type: object
      required: [id, teamId, name, cycle, anchorDate]
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        name: { type: string }
        cycle:
          type: array
          maxItems: 84
          items: { type: string, format: uuid, nullable: true }
          description: A shift type id for each day; null is a day off.
        anchorDate: { type: string, format: date }
    PatternList:
      type: object
      required: [patterns]
      properties:
        patterns:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/Pattern' }
    PatternCreation:
      type: object
      required: [name, cycle, anchorDate]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=60,singleline' }
        cycle:
          type: array
          minItems: 1
          maxItems: 84
          items: { type: string, format: uuid, nullable: true }
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=84' }
        anchorDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
    PatternUpdate:
      type: object
      properties:
        expected: { $ref: '#/components/schemas/FieldValues' }
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=60,singleline' }
        cycle:
          type: array
          minItems: 1
          maxItems: 84
          items: { type: string, format: uuid, nullable: true }
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=84' }
        anchorDate: { type: string, format: date }
    MemberPatternsUpdate:
      type: object
      required: [changes]
      properties:
        changes:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: '#/components/schemas/MemberPatternChange' }
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=200,unique=MembershipID,dive' }
        expected: { $ref: '#/components/schemas/FieldValues' }
    MemberPatternChange:
      type: object
      required: [membershipId, patternId]
      properties:
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        patternId:
          type: string
          format: uuid
          nullable: true
          description: Null removes the pattern.
        offsetDays:
          type: integer
          minimum: 0
          maximum: 83
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=83' }
