paths:
  /teams/{teamId}/special-dates:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Setup]
      operationId: listSpecialDates
      summary: List special dates in date order
      parameters:
        - { name: startDate, in: query, schema: { type: string, format: date } }
        - { name: endDate, in: query, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpecialDateList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/special-dates/{date}:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/dateParameter' }
    patch:
      tags: [Setup]
      operationId: updateSpecialDate
      summary: Create or update a special date
      description: Managers only. An ordinary date counts as one with no name and no counts that is not a holiday.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SpecialDateUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpecialDate' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Setup]
      operationId: deleteSpecialDate
      summary: Make a date ordinary again
      description: Managers only.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    SpecialDate:
      type: object
      required: [date, name, isPublicHoliday, requiredCounts]
      properties:
        date: { type: string, format: date }
        name: { type: string, description: May be empty. }
        isPublicHoliday: { type: boolean }
        requiredCounts:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/SpecialDateCount' }
          description: By `shiftTypeId`. A shift type that is not listed needs the people of that weekday.
    SpecialDateCount:
      type: object
      required: [shiftTypeId, count]
      properties:
        shiftTypeId: { type: string, format: uuid }
        count:
          type: integer
          minimum: 0
          maximum: 200
          description: 0 is closed.
          x-oapi-codegen-extra-tags: { binding: 'min=0,max=200' }
    SpecialDateList:
      type: object
      required: [specialDates]
      properties:
        specialDates:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/SpecialDate' }
    SpecialDateUpdate:
      type: object
      properties:
        expected: { $ref: '#/components/schemas/FieldValues' }
        name:
          type: string
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'omitnil,max=60,singleline' }
        isPublicHoliday: { type: boolean }
        requiredCounts:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/SpecialDateCount' }
          x-oapi-codegen-extra-tags: { binding: 'omitnil,unique=ShiftTypeID,dive' }
