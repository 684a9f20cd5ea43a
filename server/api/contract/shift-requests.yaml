paths:
  /teams/{teamId}/shift-requests:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Shift requests]
      operationId: listShiftRequests
      summary: List pending requests and those closed in the last 14 days, newest first
      description: Staff see requests that involve them, and colleagues' open offers.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftRequestList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Shift requests]
      operationId: createShiftRequest
      summary: Offer a shift, propose a swap or claim an open shift
      description: Checked against the published version. 409 `shift_unavailable`,
        `duplicate_shift_request`, `double_booking`, `account_required`, or `leave_conflict` for the
        caller's own leave.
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
        date. 409 `shift_request_closed` when the status does not allow it.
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
      summary: Apply an accepted request to the working copy
      description:
        Managers only. A repeat changes nothing. Refused with the assignment batch's errors, or
        409 `shift_unavailable` when the working copy has no open slot left for a claim. 409
        `shift_request_closed` when the status does not allow it.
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
      description:
        For a manager, or the colleague of an open swap. An `approved` request can be declined
        once its change is out of the working copy again. A repeat changes nothing. 409
        `shift_request_closed` when the status does not allow it.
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
      enum: [open, accepted, approved, completed, declined, withdrawn, lapsed]
    ShiftRequest:
      type: object
      description:
        '`open` waits for a colleague, `accepted` for a manager and `approved` for the next
        publish, which makes it `completed`. A claim starts as `accepted`. `colleague` is the other
        side of a swap or the taker of an offer. A shift changes hands only at `completed`. A
        request is `lapsed` once its shift starts, a party leaves, or a publish changes its shifts in
        another way or omits its approved change.'
      required:
        - id
        - teamId
        - rosterId
        - kind
        - status
        - requester
        - date
        - shift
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
        changes:
          type: array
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
          items: { $ref: '#/components/schemas/ShiftRequest' }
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
