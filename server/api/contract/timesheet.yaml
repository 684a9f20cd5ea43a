paths:
  /teams/{teamId}/published-shifts:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Publications]
      operationId: listPublishedShifts
      summary: List the published shifts of up to 366 days
      description:
        Reads the latest version of each roster. Staff must give their own `membershipId`. While
        `nextStartDate` is not null, repeat the request with it as `startDate`.
      parameters:
        - { name: startDate, in: query, required: true, schema: { type: string, format: date } }
        - { name: endDate, in: query, required: true, schema: { type: string, format: date } }
        - { name: membershipId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishedShiftPage' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ShiftGroup:
      type: object
      description: The members who have the same shift, with its details and frozen values applied.
      required:
        - date
        - timeZone
        - name
        - label
        - colour
        - category
        - start
        - end
        - breakMinutes
        - breakStart
        - note
        - isPublicHoliday
        - membershipIds
      properties:
        date: { type: string, format: date }
        timeZone: { type: string }
        name: { type: string }
        label: { type: string }
        colour: { $ref: '#/components/schemas/ShiftColour' }
        category: { $ref: '#/components/schemas/ShiftCategory' }
        start: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        end: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        breakMinutes: { type: integer }
        breakStart: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', nullable: true }
        note: { type: string }
        isPublicHoliday: { type: boolean, description: By the team's present special dates. }
        membershipIds:
          type: array
          maxItems: 2000
          items: { type: string, format: uuid }
          x-go-name: MembershipIDs
    RosterPeriod:
      type: object
      description: The part of a roster that lies in the requested dates.
      required: [rosterId, startDate, endDate, isPublished, unpublishedChangeCount]
      properties:
        rosterId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        isPublished: { type: boolean, description: Whether the roster has any version. }
        unpublishedChangeCount:
          type: integer
          description: The shifts on these dates that a publish would add, change or remove.
    PublishedShiftPage:
      type: object
      required: [shiftGroups, rosterPeriods, nextStartDate]
      properties:
        shiftGroups:
          type: array
          maxItems: 61000
          items: { $ref: '#/components/schemas/ShiftGroup' }
          description: In date order.
        rosterPeriods:
          type: array
          maxItems: 54
          items: { $ref: '#/components/schemas/RosterPeriod' }
          description: In date order. Empty if `membershipId` is given.
        nextStartDate: { type: string, format: date, nullable: true }
