paths:
  /teams/{teamId}/availability:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Availability]
      operationId: listAvailability
      summary: List weekly availability ranges
      description: Staff reach only their own entries.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AvailabilityList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Availability]
      operationId: createAvailability
      summary: Create an availability range
      description: Staff reach only their own entries. 409 `inactive_member`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityCreation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/availability/batch:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    post:
      tags: [Availability]
      operationId: createAvailabilityRanges
      summary: Create several availability ranges, all or none
      description: The rules are those of `createAvailability`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityCreationBatch' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AvailabilityList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/availability/{availabilityId}:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/availabilityIdParameter' }
    patch:
      tags: [Availability]
      operationId: updateAvailability
      summary: Update an availability range
      description: Staff reach only their own entries.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Availability]
      operationId: deleteAvailability
      summary: Delete an availability range
      description: Staff reach only their own entries.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/leave:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Availability]
      operationId: listLeave
      summary: List leave by start date
      description:
        Staff reach only their own entries. `startDate` and `endDate` select the entries that
        overlap them. A `requested` entry is listed whatever its dates.
      parameters:
        - { name: membershipId, in: query, schema: { type: string, format: uuid } }
        - { name: startDate, in: query, schema: { type: string, format: date } }
        - { name: endDate, in: query, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Availability]
      operationId: createLeave
      summary: Record or request leave
      description:
        Staff reach only their own entries. 409 `inactive_member`. 409 `leave_overlap` if the member has
        requested or approved leave on one of the dates, unless exactly one of the two is sick leave.
        The error's `leave` is that entry.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveCreation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leave' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/leave/{leaveId}:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/leaveIdParameter' }
    patch:
      tags: [Availability]
      operationId: updateLeave
      summary: Approve, decline or edit leave
      description: Managers only. 409 `leave_overlap` only for an overlap that the update adds.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leave' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Availability]
      operationId: deleteLeave
      summary: Delete leave
      description: Staff may only withdraw their own `requested` leave.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    AvailabilityKind:
      type: string
      enum: [unavailable, preferred]
    LeaveType:
      type: string
      enum: [annual, sick, other]
    LeaveStatus:
      type: string
      enum: [requested, approved, declined]
    Availability:
      type: object
      required: [id, membershipId, weekday, from, to, kind, startDate, endDate]
      properties:
        id: { type: string, format: uuid }
        membershipId: { type: string, format: uuid }
        weekday: { type: integer, minimum: 0, maximum: 6 }
        from: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        to:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: '`to <= from` runs past midnight, so 00:00 to 00:00 is the whole day.'
        kind: { $ref: '#/components/schemas/AvailabilityKind' }
        startDate:
          type: string
          format: date
          nullable: true
          description: The first date on which the range applies. Null is no limit.
        endDate: { type: string, format: date, nullable: true, description: Inclusive. }
    AvailabilityList:
      type: object
      required: [availability]
      properties:
        availability:
          type: array
          maxItems: 100000
          items: { $ref: '#/components/schemas/Availability' }
    AvailabilityCreation:
      type: object
      required: [membershipId, weekday, from, to, kind]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          x-oapi-codegen-extra-tags: { binding: 'min=0,max=6' }
        from:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'required,clocktime' }
        to:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'required,clocktime' }
        kind:
          allOf:
            - { $ref: '#/components/schemas/AvailabilityKind' }
          x-go-type: AvailabilityKind
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=unavailable preferred' }
        startDate: { type: string, format: date, nullable: true }
        endDate: { type: string, format: date, nullable: true }
    AvailabilityCreationBatch:
      type: object
      required: [availability]
      properties:
        availability:
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/AvailabilityCreation' }
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=50,dive' }
    AvailabilityUpdate:
      type: object
      properties:
        expected: { $ref: '#/components/schemas/FieldValues' }
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=6' }
        from:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'omitnil,clocktime' }
        to:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'omitnil,clocktime' }
        kind:
          allOf:
            - { $ref: '#/components/schemas/AvailabilityKind' }
          x-go-type: AvailabilityKind
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=unavailable preferred' }
        startDate:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[civil.Date]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        endDate:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[civil.Date]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    Leave:
      type: object
      required: [id, membershipId, startDate, endDate, type, status, hours, hasCustomHours]
      properties:
        id: { type: string, format: uuid }
        membershipId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, description: Inclusive. }
        type: { $ref: '#/components/schemas/LeaveType' }
        status: { $ref: '#/components/schemas/LeaveStatus' }
        hours:
          type: number
          format: double
          description:
            By default, what the member's contract gave for these dates when they were set. Leave of
            a member without an hours target has 0 until they get one.
        hasCustomHours:
          type: boolean
          description: True if a manager set `hours`, which then do not follow a change of dates.
    LeaveList:
      type: object
      required: [leave]
      properties:
        leave:
          type: array
          maxItems: 10000
          items: { $ref: '#/components/schemas/Leave' }
          description: A filter that matches more entries gets `limit_exceeded`.
    LeaveCreation:
      type: object
      description:
        A manager's entry is `approved` by default. Staff create only `requested` leave, for
        themselves.
      required: [membershipId, startDate, endDate, type]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        startDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        endDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        type:
          allOf:
            - { $ref: '#/components/schemas/LeaveType' }
          x-go-type: LeaveType
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=annual sick other' }
        status:
          allOf:
            - { $ref: '#/components/schemas/LeaveStatus' }
          x-go-type: LeaveStatus
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=requested approved declined' }
        hours:
          type: number
          format: double
          minimum: 0
          description: Managers only. At most 24 for each day of the leave.
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0' }
    LeaveUpdate:
      type: object
      properties:
        expected: { $ref: '#/components/schemas/FieldValues' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        type:
          allOf:
            - { $ref: '#/components/schemas/LeaveType' }
          x-go-type: LeaveType
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=annual sick other' }
        status:
          allOf:
            - { $ref: '#/components/schemas/LeaveStatus' }
          x-go-type: LeaveStatus
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=requested approved declined' }
        hours:
          type: number
          format: double
          minimum: 0
          description: Managers only. At most 24 for each day of the leave.
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0' }
        hasCustomHours:
          { type: boolean, description: 'Without `hours`, false restores the default.' }
