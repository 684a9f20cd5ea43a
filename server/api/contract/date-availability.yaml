paths:
  /teams/{teamId}/date-availability:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Availability]
      operationId: listDateAvailability
      summary: List availability by date
      description: Staff reach only their own entries. The dates span at most 366 days.
      parameters:
        - { name: startDate, in: query, required: true, schema: { type: string, format: date } }
        - { name: endDate, in: query, required: true, schema: { type: string, format: date } }
        - { name: membershipId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DateAvailabilityList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    patch:
      tags: [Availability]
      operationId: updateDateAvailability
      summary: Set or clear a member's availability on several dates, all or none
      description:
        Staff reach only their own entries. A member has at most 400 entries from today on. 409
        `inactive_member`. 409 `stale_record` if a date holds neither its `expectedValue` nor `value`.
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DateAvailabilityUpdate' }
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    DateAvailabilityKind:
      type: string
      enum: [unavailable, undesired, preferred]
    DateAvailability:
      type: object
      description: Applies to the shifts that start on `date`. A member has one entry a date.
      required: [membershipId, date, kind, shiftTypeIds]
      properties:
        membershipId: { type: string, format: uuid }
        date: { type: string, format: date }
        kind: { $ref: '#/components/schemas/DateAvailabilityKind' }
        shiftTypeIds:
          type: array
          maxItems: 30
          items: { type: string, format: uuid }
          description: Empty means any shift.
          x-go-name: ShiftTypeIDs
    DateAvailabilityList:
      type: object
      required: [dateAvailability]
      properties:
        dateAvailability:
          type: array
          maxItems: 732000
          items: { $ref: '#/components/schemas/DateAvailability' }
    DateAvailabilityValue:
      type: object
      required: [kind, shiftTypeIds]
      properties:
        kind:
          allOf:
            - { $ref: '#/components/schemas/DateAvailabilityKind' }
          x-go-type: DateAvailabilityKind
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=unavailable undesired preferred' }
        shiftTypeIds:
          type: array
          maxItems: 30
          uniqueItems: true
          items: { type: string, format: uuid }
          x-go-name: ShiftTypeIDs
          x-oapi-codegen-extra-tags: { binding: 'max=30,unique' }
    DateAvailabilityChange:
      type: object
      description: Without `expectedValue`, the date is expected to have no entry.
      required: [date]
      properties:
        date:
          type: string
          format: date
          description: Today or later.
          x-oapi-codegen-extra-tags: { binding: required }
        expectedValue: { $ref: '#/components/schemas/DateAvailabilityValue' }
    DateAvailabilityUpdate:
      type: object
      description: Without `value`, the dates are cleared.
      required: [membershipId, dates]
      properties:
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        value: { $ref: '#/components/schemas/DateAvailabilityValue' }
        dates:
          type: array
          minItems: 1
          maxItems: 400
          items: { $ref: '#/components/schemas/DateAvailabilityChange' }
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=400,dive' }
