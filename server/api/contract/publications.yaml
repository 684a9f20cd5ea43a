paths:
  /rosters/{rosterId}/publish:
    parameters:
      - { $ref: '#/components/parameters/rosterIdParameter' }
    post:
      tags: [Publications]
      operationId: publishRoster
      summary: Publish the reviewed revision
      description: Managers only. The revision of the latest version returns that version. 402
        `quota_exceeded`; 409 `stale_revision`, `leave_conflict`, or `empty_roster` for a first version
        without shifts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PublishRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishResult' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/publication/latest:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Publications]
      operationId: listLatestPublications
      summary: List the latest version of each current roster
      description:
        Covers each published roster that ended yesterday or later, in date order, or else the
        last one. The response has an `ETag`.
      parameters:
        - { $ref: '#/components/parameters/ifNoneMatchParameter' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicationList' }
        '304': { description: Not modified }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /publications/{publicationId}:
    parameters:
      - { $ref: '#/components/parameters/publicationIdParameter' }
    get:
      tags: [Publications]
      operationId: getPublication
      summary: Get a publication
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Publication' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /publications/{publicationId}/ack:
    parameters:
      - { $ref: '#/components/parameters/publicationIdParameter' }
    post:
      tags: [Publications]
      operationId: acknowledgePublication
      summary: Acknowledge a publication
      description: A repeat keeps the first time. 409 `outdated_publication`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Acknowledgment' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /publications/{publicationId}/acknowledgments:
    parameters:
      - { $ref: '#/components/parameters/publicationIdParameter' }
    get:
      tags: [Publications]
      operationId: getAcknowledgmentReport
      summary: List who has acknowledged
      description: Managers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AcknowledgmentReport' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /publications/{publicationId}/reminders:
    parameters:
      - { $ref: '#/components/parameters/publicationIdParameter' }
    post:
      tags: [Publications]
      operationId: sendReminders
      summary: Remind pending staff
      description: 'Managers only. Once in 10 minutes: 429 `rate_limited`. 409 `outdated_publication`.'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReminderResult' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ShiftSummary:
      type: object
      description: A shift's times and break, with `details` already applied.
      required: [shiftTypeId, name, start, end, breakMinutes, breakStart]
      properties:
        shiftTypeId: { type: string, format: uuid }
        name: { type: string }
        start: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        end: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        breakMinutes: { type: integer }
        breakStart: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', nullable: true }
        details:
          type: object
          allOf:
            - { $ref: '#/components/schemas/ShiftDetails' }
          nullable: true
          x-go-type: ShiftDetails
          x-omitempty: false
    ShiftChangeKind:
      type: string
      description:
        A `retimed` shift keeps its name, and a `replaced` one has another. `redefined` has a new
        name and new times that the name does not imply. The last two keep their name and times.
      enum: [added, removed, retimed, redefined, replaced, break_changed, note_changed]
    ShiftChange:
      type: object
      description:
        '`before` is absent for an added shift and `after` for a removed one. A renamed or
        retimed shift has one `shiftTypeId` on both sides.'
      required: [kind, membershipId, date]
      properties:
        kind: { $ref: '#/components/schemas/ShiftChangeKind' }
        membershipId: { type: string, format: uuid }
        date: { type: string, format: date }
        before: { $ref: '#/components/schemas/ShiftSummary' }
        after: { $ref: '#/components/schemas/ShiftSummary' }
    DayNoteChange:
      type: object
      description: An empty string is no note.
      required: [date, before, after]
      properties:
        date: { type: string, format: date }
        before: { type: string }
        after: { type: string }
    RosterChanges:
      type: object
      required: [revision, shiftChanges, dayNoteChanges, timeZoneChanged]
      properties:
        revision: { type: integer }
        shiftChanges:
          type: array
          maxItems: 56000
          items: { $ref: '#/components/schemas/ShiftChange' }
        dayNoteChanges:
          type: array
          maxItems: 28
          items: { $ref: '#/components/schemas/DayNoteChange' }
        timeZoneChanged: { type: boolean }
    RosterHistory:
      type: object
      required: [startDate, endDate, snapshots]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        snapshots:
          type: array
          maxItems: 12
          items: { $ref: '#/components/schemas/Snapshot' }
          description: In date order. The first may start before `startDate`.
        holidayCounts:
          type: array
          maxItems: 10000
          items: { $ref: '#/components/schemas/HolidayCount' }
          description: For each member who had a published shift on a public holiday in the 365 days
            before the roster. Omitted when empty.
          x-go-type-skip-optional-pointer: true
    HolidayCount:
      type: object
      required: [membershipId, count]
      properties:
        membershipId: { type: string, format: uuid }
        count: { type: integer }
    SnapshotMember:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        skillIds:
          type: array
          maxItems: 20
          items: { type: string, format: uuid }
          description: In a snapshot, the member's present skills. Omitted when empty.
          x-go-name: SkillIDs
    Snapshot:
      type: object
      description: A self-contained copy of a roster, which never changes.
      required:
        - startDate
        - endDate
        - weeks
        - timeZone
        - members
        - shiftTypes
        - assignments
        - dayNotes
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        weeks: { type: integer }
        timeZone: { type: string }
        members:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/SnapshotMember' }
          description: Everyone who was active or had a shift.
        shiftTypes:
          type: array
          maxItems: 5630
          items: { $ref: '#/components/schemas/ShiftType' }
        assignments:
          type: array
          maxItems: 56000
          items: { $ref: '#/components/schemas/Assignment' }
        dayNotes:
          type: array
          maxItems: 28
          items: { $ref: '#/components/schemas/DayNote' }
        frozenShifts:
          type: array
          maxItems: 28000
          items: { $ref: '#/components/schemas/FrozenShift' }
        skills:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/Skill' }
          description: The team's present skills. Omitted when empty.
        specialDates:
          type: array
          maxItems: 28
          items: { $ref: '#/components/schemas/SpecialDate' }
          description: The present special dates within the roster. Omitted when empty.
    Publication:
      type: object
      required:
        - id
        - rosterId
        - teamId
        - version
        - publishedAt
        - publishedBy
        - snapshot
        - acknowledgedAt
        - acknowledgedVersion
        - ownChanges
        - ownNoteChanges
        - ownLeave
      properties:
        id: { type: string, format: uuid }
        rosterId: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        version: { type: integer }
        publishedAt: { type: string, format: date-time }
        publishedBy:
          type: string
          format: uuid
          nullable: true
          description: Null once that user deleted their account.
        snapshot: { $ref: '#/components/schemas/Snapshot' }
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
          description: When the caller acknowledged this version.
        acknowledgedVersion:
          type: integer
          nullable: true
          description: The last version of this roster that the caller acknowledged.
        ownChanges:
          type: array
          maxItems: 28
          items: { $ref: '#/components/schemas/ShiftChange' }
          description:
            Each date on which the caller's shift differs from `acknowledgedVersion` (or else
            version 1) or from one of the last three versions since. Empty for a manager.
        ownNoteChanges:
          type: array
          maxItems: 28
          items: { $ref: '#/components/schemas/DayNoteChange' }
          description: The same for the notes of the dates that the caller works.
        ownLeave:
          type: array
          maxItems: 28
          items: { $ref: '#/components/schemas/Leave' }
          description: The caller's approved leave in the roster's dates, at most one entry for each date.
        timeZoneChanged:
          type: boolean
          description: True if the time zone differs from that of one of those versions, else absent.
          x-go-type-skip-optional-pointer: true
    PublicationList:
      type: object
      required: [publications]
      properties:
        publications:
          type: array
          maxItems: 12000
          items: { $ref: '#/components/schemas/Publication' }
    PublishRequest:
      type: object
      required: [expectedRevision]
      properties:
        expectedRevision:
          type: integer
          minimum: 0
          maximum: 2147483647
          x-oapi-codegen-extra-tags: { binding: 'min=0,max=2147483647' }
    PublishResult:
      allOf:
        - { $ref: '#/components/schemas/Publication' }
        - type: object
          required: [pushFailed]
          properties:
            pushFailed:
              type: boolean
              description: The messages are stored, but their push failed and will be retried.
    Acknowledgment:
      type: object
      required: [publicationId, membershipId, acknowledgedAt]
      properties:
        publicationId: { type: string, format: uuid }
        membershipId: { type: string, format: uuid }
        acknowledgedAt: { type: string, format: date-time }
    MemberAcknowledgment:
      type: object
      required: [membershipId, displayName, hasAccount, acknowledgedAt]
      properties:
        membershipId: { type: string, format: uuid }
        displayName: { type: string }
        hasAccount: { type: boolean }
        acknowledgedAt: { type: string, format: date-time, nullable: true }
        changedShiftCount:
          type: integer
          description: The member's shifts that differ from the last earlier version that they
            acknowledged, or else from the first. Without an account, from the previous version.
            Omitted when 0.
          x-go-type-skip-optional-pointer: true
    AcknowledgmentReport:
      type: object
      required:
        - publicationId
        - rosterId
        - version
        - publishedAt
        - startDate
        - endDate
        - acknowledgedCount
        - recipientCount
        - nextReminderAt
        - members
      properties:
        publicationId: { type: string, format: uuid }
        rosterId: { type: string, format: uuid }
        version: { type: integer }
        publishedAt: { type: string, format: date-time }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        acknowledgedCount: { type: integer }
        recipientCount: { type: integer }
        nextReminderAt:
          type: string
          format: date-time
          nullable: true
          description: Null when a reminder can be sent now.
        members:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/MemberAcknowledgment' }
          description: All active staff. The counts cover those who have an account.
    ReminderResult:
      type: object
      required: [recipientCount, pushFailed, nextReminderAt]
      properties:
        recipientCount: { type: integer }
        pushFailed: { type: boolean }
        nextReminderAt: { type: string, format: date-time, nullable: true }
