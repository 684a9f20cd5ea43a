paths:
  /teams/{teamId}/rosters:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Rosters]
      operationId: listRosters
      summary: List rosters by start date
      description: Managers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Rosters]
      operationId: createRoster
      summary: Create a roster
      description: Managers only. 409 `roster_overlap`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterCreation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/rosters/{rosterId}:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/rosterIdParameter' }
    delete:
      tags: [Rosters]
      operationId: deleteRoster
      summary: Delete a roster that was never published
      description: Managers only. 409 `roster_already_published`.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /rosters/{rosterId}:
    parameters:
      - { $ref: '#/components/parameters/rosterIdParameter' }
    get:
      tags: [Rosters]
      operationId: getRoster
      summary: Get a roster's working copy
      description: Managers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterDetail' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /rosters/{rosterId}/assignments:
    parameters:
      - { $ref: '#/components/parameters/rosterIdParameter' }
    get:
      tags: [Rosters]
      operationId: listAssignments
      summary: List the working copy's assignments
      description: Managers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    patch:
      tags: [Rosters]
      operationId: updateAssignments
      summary: Apply an atomic compare-and-set batch
      description: Managers only. A cell that already holds `shiftTypeId` is a no-op. 409
        `double_booking`, `stale_assignment`, `leave_conflict` or `inactive_member`; 422 for a
        repeated cell or a date outside the roster.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EditResult' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /rosters/{rosterId}/day-notes/{date}:
    parameters:
      - { $ref: '#/components/parameters/rosterIdParameter' }
      - { $ref: '#/components/parameters/dateParameter' }
    put:
      tags: [Rosters]
      operationId: setDayNote
      summary: Set or delete a day's note
      description: Managers only. 409 `stale_day_note`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DayNoteUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EditResult' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /rosters/{rosterId}/changes:
    parameters:
      - { $ref: '#/components/parameters/rosterIdParameter' }
    get:
      tags: [Rosters]
      operationId: getRosterChanges
      summary: Compare the working copy with the latest publication
      description: Managers only. Empty before the first publish.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterChanges' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /rosters/{rosterId}/history:
    parameters:
      - { $ref: '#/components/parameters/rosterIdParameter' }
    get:
      tags: [Rosters]
      operationId: getRosterHistory
      summary: Get the latest snapshots of the 12 weeks before a roster
      description: Managers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterHistory' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    RosterStatus:
      type: string
      enum: [draft, published]
    Roster:
      type: object
      required:
        - id
        - teamId
        - startDate
        - endDate
        - weeks
        - status
        - version
        - revision
        - publishedAt
        - publicationId
        - acknowledgedCount
        - recipientCount
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, description: Inclusive. }
        weeks: { type: integer }
        status: { $ref: '#/components/schemas/RosterStatus' }
        version: { type: integer, description: 0 until the first publish. }
        revision: { type: integer, description: Rises by 1 with each edit. }
        publishedAt: { type: string, format: date-time, nullable: true }
        publicationId:
          type: string
          format: uuid
          nullable: true
          description: The latest publication.
        acknowledgedCount: { type: integer }
        recipientCount:
          type: integer
          description: Active staff who have an account.
    RosterList:
      type: object
      required: [rosters]
      properties:
        rosters:
          type: array
          items: { $ref: '#/components/schemas/Roster' }
    RosterCreation:
      type: object
      required: [startDate, weeks]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        startDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        weeks:
          type: integer
          minimum: 1
          maximum: 4
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=4' }
    RosterDetail:
      allOf:
        - { $ref: '#/components/schemas/Roster' }
        - type: object
          required: [changeCount, assignments, boundaryAssignments, dayNotes]
          properties:
            changeCount: { type: integer }
            assignments:
              type: array
              items: { $ref: '#/components/schemas/Assignment' }
            boundaryAssignments:
              type: array
              items: { $ref: '#/components/schemas/Assignment' }
              description: The 7 days before and after this roster, from the working copies of other rosters.
            dayNotes:
              type: array
              items: { $ref: '#/components/schemas/DayNote' }
    RosterState:
      type: object
      required: [revision, status, changeCount]
      properties:
        revision: { type: integer }
        status: { $ref: '#/components/schemas/RosterStatus' }
        changeCount:
          type: integer
          description: Differences from the latest publication; 0 before the first.
    EditResult:
      allOf:
        - { $ref: '#/components/schemas/RosterState' }
        - type: object
          required: [previousRevision]
          properties:
            previousRevision:
              type: integer
              description: The revision that the request found. Equals `revision` after a no-op.
    Assignment:
      type: object
      required: [membershipId, date, shiftTypeId]
      properties:
        membershipId: { type: string, format: uuid }
        date: { type: string, format: date }
        shiftTypeId: { type: string, format: uuid }
    AssignmentList:
      type: object
      required: [assignments]
      properties:
        assignments:
          type: array
          items: { $ref: '#/components/schemas/Assignment' }
    AssignmentChange:
      type: object
      description: A compare-and-set on one cell. Null is an empty cell.
      required: [membershipId, date, expectedShiftTypeId, shiftTypeId]
      properties:
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        date:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        expectedShiftTypeId: { type: string, format: uuid, nullable: true }
        shiftTypeId: { type: string, format: uuid, nullable: true }
    AssignmentBatch:
      type: object
      required: [changes]
      properties:
        changes:
          type: array
          minItems: 1
          maxItems: 5600
          items: { $ref: '#/components/schemas/AssignmentChange' }
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=5600,dive' }
    DayNote:
      type: object
      required: [date, text]
      properties:
        date: { type: string, format: date }
        text: { type: string }
    DayNoteUpdate:
      type: object
      required: [text]
      properties:
        text:
          type: string
          maxLength: 200
          description: Empty text deletes the note.
          x-oapi-codegen-extra-tags: { binding: 'max=200,nonul' }
        expectedText:
          type: string
          description: Refuses the update if the note holds neither this nor `text`.
