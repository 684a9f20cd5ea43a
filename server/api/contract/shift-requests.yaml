paths:
  /teams/{teamId}/shift-requests:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Shift requests]
      operationId: listShiftRequests
      summary: List pending requests, then those closed in the last 14 days, each newest first
      description: Staff see requests that involve them, and colleagues' open offers.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequestOverview' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Shift requests]
      operationId: createShiftRequest
      summary: Offer a shift, propose a swap or claim an open shift
      description: Checked against the published version. 409 `shift_unavailable`,
        `duplicate_shift_request`, `double_booking`, `account_required`, or `leave_conflict` for the
        caller's own leave. 429 once the caller has made or accepted 30 requests in an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftRequestCreation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequest' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /rosters/{rosterId}/lapsing-shift-requests:
    parameters:
      - { $ref: '#/components/parameters/rosterIdParameter' }
    get:
      tags: [Shift requests]
      operationId: listLapsingShiftRequests
      summary: List the requests that publishing a working copy would lapse
      description: Managers only. Each request is shown as that publish would leave it.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequestList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/shift-requests/approve:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    post:
      tags: [Shift requests]
      operationId: approveShiftRequests
      summary: Approve several requests of one roster and publish them as one version
      description: As `approveShiftRequest`, for all of the requests or none. It counts as one publish.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftRequestApprovalBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequestList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/shift-requests/{shiftRequestId}/accept:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/shiftRequestIdParameter' }
    post:
      tags: [Shift requests]
      operationId: acceptShiftRequest
      summary: Take an offer or agree to a swap
      description:
        A repeat changes nothing. 409 `double_booking`, `leave_conflict` for the caller's own
        leave, or `duplicate_shift_request` when the caller has another pending request on that
        date. 409 `shift_request_closed` when the status does not allow it. 429 as for
        `createShiftRequest`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequest' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/shift-requests/{shiftRequestId}/approve:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/shiftRequestIdParameter' }
    post:
      tags: [Shift requests]
      operationId: approveShiftRequest
      summary: Approve an accepted request and publish its change
      description:
        Managers only. Stores the latest version plus this change as the next version, and applies the
        change to the working copy, whose other edits stay unpublished. A repeat changes nothing. 402
        `quota_exceeded` and 409 `leave_conflict` as for a publish. 409 `stale_assignment`,
        `double_booking` or `shift_unavailable` when the working copy holds something else in the
        request's cells. 409 `shift_request_closed` when the status does not allow it.
      parameters:
        - name: expectedColleagueId
          in: query
          description: The `colleague` that the caller saw. 409 `shift_request_closed` if it has changed.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequest' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/shift-requests/{shiftRequestId}/decline:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/shiftRequestIdParameter' }
    post:
      tags: [Shift requests]
      operationId: declineShiftRequest
      summary: Decline a request
      description: For a manager, or the colleague of a swap. A repeat changes nothing. 409
        `shift_request_closed` when the status does not allow it.
      parameters:
        - name: expectedColleagueId
          in: query
          description: The `colleague` that the caller saw. 409 `shift_request_closed` if it has changed.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequest' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/shift-requests/{shiftRequestId}/reopen:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/shiftRequestIdParameter' }
    post:
      tags: [Shift requests]
      operationId: reopenShiftRequest
      summary: Back out of a taken offer, which opens it to colleagues again
      description:
        For the taker, before approval. A repeat changes nothing. 409 `shift_request_closed` when the
        status does not allow it, or someone else is the taker.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequest' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/shift-requests/{shiftRequestId}/withdraw:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/shiftRequestIdParameter' }
    post:
      tags: [Shift requests]
      operationId: withdrawShiftRequest
      summary: Withdraw a request before approval
      description:
        For the requester. A repeat changes nothing. 409 `shift_request_closed` when the status
        does not allow it.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequest' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ShiftRequestKind:
      type: string
      enum: [offer, swap, claim]
    ShiftRequestStatus:
      type: string
      enum: [open, accepted, completed, declined, withdrawn, lapsed]
    LapseReason:
      type: string
      description: '`lapseMember` got the shift (`shift_reassigned`), got another shift on that date
        (`member_double_booked`), left the team (`member_left`) or was unlinked from their account
        (`member_unlinked`). `shift_not_needed` follows a change to Setup.'
      enum:
        - shift_started
        - shift_reassigned
        - shift_removed
        - shift_retimed
        - shift_not_needed
        - member_double_booked
        - member_left
        - member_unlinked
    ShiftRequest:
      type: object
      description:
        '`open` waits for a colleague and `accepted` for a manager, whose approval publishes the change
        and makes it `completed`. A claim starts as `accepted`. `colleague` is the other side of a swap
        or the taker of an offer. `holder` and `swapHolder` hold `shift` and `swapShift`, or held them
        when the request closed. A request that lapsed before reasons were stored has no `lapseReason`
        and no holders.'
      required:
        - id
        - teamId
        - rosterId
        - kind
        - status
        - requester
        - date
        - shift
        - isNobodyFree
        - changes
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        rosterId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ShiftRequestKind' }
        status: { $ref: '#/components/schemas/ShiftRequestStatus' }
        requester: { $ref: '#/components/schemas/SnapshotMember' }
        colleague: { $ref: '#/components/schemas/SnapshotMember' }
        date: { type: string, format: date }
        shift: { $ref: '#/components/schemas/ShiftSummary' }
        swapDate: { type: string, format: date }
        swapShift: { $ref: '#/components/schemas/ShiftSummary' }
        holder: { $ref: '#/components/schemas/SnapshotMember' }
        swapHolder: { $ref: '#/components/schemas/SnapshotMember' }
        lapseReason: { $ref: '#/components/schemas/LapseReason' }
        lapseMember: { $ref: '#/components/schemas/SnapshotMember' }
        isNobodyFree:
          type: boolean
          description: No colleague could take the offer when it last opened, so managers were told.
        changes:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/AssignmentChange' }
          description:
            The batch that approval applies, derived from the published version; empty unless
            `accepted`.
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ShiftRequestList:
      type: object
      required: [shiftRequests]
      properties:
        shiftRequests:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/ShiftRequest' }
    ShiftRequestOverview:
      type: object
      required: [shiftRequests, shiftTypes]
      properties:
        shiftRequests:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/ShiftRequest' }
        shiftTypes:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/ShiftType' }
          description:
            As Setup has them now. A shift can be claimed while the published version has fewer people
            on it than these require, or lacks a skill that the claimant has.
        skillIds:
          type: array
          maxItems: 20
          items: { type: string, format: uuid }
          description: The caller's skills. Omitted when empty.
          x-go-name: SkillIDs
          x-go-type-skip-optional-pointer: true
        excludedShiftTypeIds:
          type: array
          maxItems: 1000
          items: { type: string, format: uuid }
          description: The caller cannot take a shift of these types. Omitted when empty.
          x-go-name: ExcludedShiftTypeIDs
          x-go-type-skip-optional-pointer: true
        excludedDates:
          type: array
          maxItems: 1000
          items: { type: string, format: date }
          description: The caller cannot take a shift on these published dates. Omitted when empty.
          x-go-type-skip-optional-pointer: true
    ShiftRequestApproval:
      type: object
      required: [id]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required }
        expectedColleagueId: { type: string, format: uuid }
    ShiftRequestApprovalBatch:
      type: object
      required: [approvals]
      properties:
        approvals:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/ShiftRequestApproval' }
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=100,unique=ID,dive' }
    ShiftRequestCreation:
      type: object
      required: [kind, date, shiftTypeId]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        kind:
          allOf:
            - { $ref: '#/components/schemas/ShiftRequestKind' }
          x-go-type: ShiftRequestKind
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=offer swap claim' }
        date:
          type: string
          format: date
          x-oapi-codegen-extra-tags: { binding: required }
        shiftTypeId:
          type: string
          format: uuid
          description: The caller's published shift on `date`, or the open shift that they claim.
          x-oapi-codegen-extra-tags: { binding: required }
        colleagueId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: required_if=Kind swap }
        swapDate:
          type: string
          format: date
          description: The date of the colleague's shift, in the same roster.
          x-oapi-codegen-extra-tags: { binding: required_if=Kind swap }
