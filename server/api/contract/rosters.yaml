paths:
  /teams/{teamId}/rosters:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Rosters]
      operationId: listRosters
      summary: List rosters by start date
      description:
        Managers only. With `startDate`, the list begins with the last roster that ends before
        that date, if there is one.
      parameters:
        - { name: startDate, in: query, schema: { type: string, format: date } }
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
      x-max-body-bytes: 2097152
      summary: Apply one edit to the working copy, whole or not at all
      description: Managers only. Every expected value must match, unless the whole edit is already
        in place, which is a no-op. 409 `double_booking`, `stale_assignment`, `leave_conflict`,
        `inactive_member`, `archived_shift_type`, `stale_day_note`, `stale_sick_leave` or
        `outdated_publication`; 422 for an empty edit, a repeated cell or note, or a date outside
        the roster.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterEdit' }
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
      description: Managers only. The response has an `ETag`.
      parameters:
        - { $ref: '#/components/parameters/ifNoneMatchParameter' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterHistory' }
        '304': { description: Not modified }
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
          maxItems: 12000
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
              maxItems: 11200
              items: { $ref: '#/components/schemas/Assignment' }
            boundaryAssignments:
              type: array
              maxItems: 22400
              items: { $ref: '#/components/schemas/Assignment' }
              description: The 28 days before and after this roster, from the working copies of other rosters.
            dayNotes:
              type: array
              maxItems: 28
              items: { $ref: '#/components/schemas/DayNote' }
            frozenShifts:
              type: array
              maxItems: 28000
              items: { $ref: '#/components/schemas/FrozenShift' }
              description: Those of this roster, and of the roster in the week before it.
    FrozenShift:
      type: object
      description:
        A shift type on one date, as it was published when it started. These values replace
        those of the shift type and the time zone, which Setup has changed since.
      required: [date, shiftTypeId, name, start, end, breakMinutes, breakStart, category, timeZone]
      properties:
        date: { type: string, format: date }
        shiftTypeId: { type: string, format: uuid }
        name: { type: string }
        start: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        end: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        breakMinutes: { type: integer }
        breakStart: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', nullable: true }
        category: { $ref: '#/components/schemas/ShiftCategory' }
        timeZone: { type: string }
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
          required: [previousRevision, shiftCounts]
          properties:
            previousRevision:
              type: integer
              description: The revision that the request found. Equals `revision` after a no-op.
            shiftCounts:
              type: array
              maxItems: 5600
              items: { $ref: '#/components/schemas/ShiftCount' }
              description: How many people now work each shift that the edit assigns.
    ShiftCount:
      type: object
      required: [date, shiftTypeId, assignedCount]
      properties:
        date: { type: string, format: date }
        shiftTypeId: { type: string, format: uuid }
        assignedCount: { type: integer }
    Assignment:
      type: object
      required: [membershipId, date, shiftTypeId]
      properties:
        membershipId: { type: string, format: uuid }
        date: { type: string, format: date }
        shiftTypeId: { type: string, format: uuid }
        details:
          type: object
          allOf:
            - { $ref: '#/components/schemas/ShiftDetails' }
          nullable: true
          x-go-type: ShiftDetails
          x-omitempty: false
    ShiftDetails:
      type: object
      nullable: true
      description: What one shift has in place of its shift type's values.
      properties:
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'omitnil,clocktime' }
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags: { binding: 'omitnil,clocktime' }
        breakMinutes:
          type: integer
          minimum: 0
          maximum: 1439
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=1439' }
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          description: Null joins the parts of a split shift type.
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,clocktime' }
        note:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { binding: 'omitempty,max=200,singleline' }
    AssignmentList:
      type: object
      required: [assignments]
      properties:
        assignments:
          type: array
          maxItems: 11200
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
        details:
          type: object
          allOf:
            - { $ref: '#/components/schemas/ShiftDetails' }
          nullable: true
          description: Absent or null for a shift with its shift type's values.
          x-go-type: ShiftDetails
          x-omitempty: false
        expectedDetails:
          type: object
          allOf:
            - { $ref: '#/components/schemas/ShiftDetails' }
          nullable: true
          description: Not compared if absent.
          x-go-type: nullable.Nullable[ShiftDetails]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: omitnil }
    RosterEdit:
      type: object
      properties:
        changes:
          type: array
          maxItems: 5600
          items: { $ref: '#/components/schemas/AssignmentChange' }
          x-oapi-codegen-extra-tags: { binding: 'max=5600,dive' }
        noteChanges:
          type: array
          maxItems: 28
          items: { $ref: '#/components/schemas/NoteChange' }
          x-oapi-codegen-extra-tags: { binding: 'max=28,dive' }
        addedLeave: { $ref: '#/components/schemas/SickLeave' }
        removedLeave: { $ref: '#/components/schemas/SickLeave' }
        expectedVersion:
          type: integer
          description: Refuses the edit if the roster's `version` differs. Undo and Discard send it.
        allowArchivedShiftTypes:
          type: boolean
          description: For an edit that moves a shift or puts one back.
    NoteChange:
      type: object
      description: A compare-and-set on one day's note. Empty text is no note.
      required: [date, expectedText, text]
      properties:
        date:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        expectedText: { type: string }
        text:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { binding: 'max=200,nonul' }
    SickLeave:
      type: object
      description: Approved sick leave. Adding it expects no other approved sick leave on its dates,
        and removing it expects the entry to be unchanged.
      required: [id, membershipId, startDate, endDate]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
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
        hours:
          type: number
          format: double
          minimum: 0
          description: The hours of the shifts missed. Without it, the entry has the default hours.
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0' }
    DayNote:
      type: object
      required: [date, text]
      properties:
        date: { type: string, format: date }
        text: { type: string }
