openapi: 3.0.3
info:
  title: Evenrota API
  version: 2.0.0
  description: A date is `YYYY-MM-DD` and a time is `HH:mm`, both in the team's time zone. Weekday 0
    is Sunday. Surrounding white space in a string is ignored, and lengths count characters. A
    non-member gets 404 `not_found` and the wrong role 403 `forbidden`. Unreadable input gets 400
    `malformed_request`, a body over the operation's `x-max-body-bytes` (by default 32 KiB) 413 `body_too_large`, and invalid input 422
    `validation_failed` or `limit_exceeded`. A request that changes a team can carry an `Idempotency-Key`
    header of up to 64 letters, digits, `_`, `:` and `-`. Once it has succeeded, a request with the
    same key in that session changes nothing and gets 409 `already_applied`. A write that waits too long
    for another write to its team changes nothing and gets 503 `team_busy`. A read
    or a large body that waits too long for its turn gets 429 `rate_limited`.
servers:
  - { url: / }
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      tags: [Operations]
      operationId: getHealth
      summary: Check that the server reaches its database
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    teamIdParameter:
      name: teamId
      in: path
      required: true
      schema: { type: string, format: uuid }
    membershipIdParameter:
      name: membershipId
      in: path
      required: true
      schema: { type: string, format: uuid }
    shiftTypeIdParameter:
      name: shiftTypeId
      in: path
      required: true
      schema: { type: string, format: uuid }
    patternIdParameter:
      name: patternId
      in: path
      required: true
      schema: { type: string, format: uuid }
    skillIdParameter:
      name: skillId
      in: path
      required: true
      schema: { type: string, format: uuid }
    dateParameter:
      name: date
      in: path
      required: true
      schema: { type: string, format: date }
    availabilityIdParameter:
      name: availabilityId
      in: path
      required: true
      schema: { type: string, format: uuid }
    leaveIdParameter:
      name: leaveId
      in: path
      required: true
      schema: { type: string, format: uuid }
    ifNoneMatchParameter:
      name: If-None-Match
      in: header
      description: The `ETag` of an earlier response. If it is still current, the status is 304.
      schema: { type: string }
    rosterIdParameter:
      name: rosterId
      in: path
      required: true
      schema: { type: string, format: uuid }
    publicationIdParameter:
      name: publicationId
      in: path
      required: true
      schema: { type: string, format: uuid }
    shiftRequestIdParameter:
      name: shiftRequestId
      in: path
      required: true
      schema: { type: string, format: uuid }
    feedTokenParameter:
      name: feedToken
      in: path
      required: true
      schema: { type: string }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    ErrorCode:
      type: string
      enum:
        - malformed_request
        - validation_failed
        - limit_exceeded
        - body_too_large
        - unauthenticated
        - invalid_code
        - forbidden
        - not_found
        - rate_limited
        - team_busy
        - mail_unavailable
        - internal_error
        - id_conflict
        - already_applied
        - stale_record
        - invalid_invite_code
        - removed_from_team
        - last_manager
        - account_required
        - inactive_member
        - member_in_use
        - invalid_link
        - link_conflict
        - shift_type_in_use
        - roster_overlap
        - roster_already_published
        - double_booking
        - stale_assignment
        - stale_day_note
        - stale_sick_leave
        - archived_shift_type
        - leave_conflict
        - leave_overlap
        - stale_revision
        - empty_roster
        - quota_exceeded
        - outdated_publication
        - invalid_receipt
        - expired_receipt
        - receipt_in_use
        - store_unavailable
        - shift_unavailable
        - duplicate_shift_request
        - shift_request_closed
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorBody' }
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English. The app maps `code` to the user's words.
        fieldErrors:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/FieldError' }
        retryAfterSeconds: { type: integer, description: With `rate_limited`. }
        current: { $ref: '#/components/schemas/FieldValues' }
        limit: { $ref: '#/components/schemas/ExceededLimit' }
        leave: { $ref: '#/components/schemas/Leave' }
        patternNames:
          type: array
          maxItems: 50
          items: { type: string }
          description: With `shift_type_in_use`.
        cells:
          type: array
          maxItems: 56000
          items: { $ref: '#/components/schemas/ConflictingCell' }
          description:
            With `double_booking`, `stale_assignment`, `leave_conflict`, `inactive_member`,
            `archived_shift_type` and `link_conflict`.
    FieldValues:
      type: object
      additionalProperties: true
      x-go-type-skip-optional-pointer: true
      description:
        Properties of a record. An update's `expected` holds the values that its sender last
        saw, and a property that it omits is not compared. If a stored value differs from both the
        expected and the new one, the update gets 409 `stale_record` with the stored record as
        `current`. An update that is already in place succeeds.
    FieldError:
      type: object
      required: [field, rule]
      properties:
        field:
          type: string
          description: The JSON path, such as `members[2].displayName`.
        rule:
          type: string
          description: |
            The failed rule:
            - `required`, `required_if`: absent, null or blank.
            - `format`: the wrong JSON type, or not a date or UUID.
            - `min`, `max`, `len`: the number, or the count of characters or items, against `parameter`.
            - `oneof`: not one of the values in `parameter`.
            - `email`, `clocktime`, `timezone`: not an e-mail address, an `HH:mm` time or an IANA zone.
            - `singleline`, `nonul`, `printascii`: holds a character that the field does not allow.
            - `not_before`, `not_after`: a date beyond `parameter`, which is a date or another field.
            - `within_roster`: a date outside the roster.
            - `within_shift`: a break that does not fit inside its shift.
            - `different`: equal to the field that `parameter` names.
            - `unique`: a repeated item or cell, or a name in use.
            - `unknown_id`: not a usable id in this team.
            - `read_only`: the caller cannot change the field.
            - `iso4217`: not a currency code.
            - `currency`: an amount that is not in the currency `parameter`.
            - `fraction_digits`: a stored amount needs more than `parameter` decimal places.
        parameter:
          type: string
          description: The rule's parameter, such as `60` for `max`.
    ExceededLimit:
      type: object
      description: With `limit_exceeded`.
      required: [name, maximum]
      properties:
        name:
          type: string
          enum:
            [
              members,
              shift_types,
              patterns,
              skills,
              special_dates,
              availability_ranges,
              availability_dates,
              leave_days,
              leave_entries,
              listed_leave_entries,
              roster_weeks,
              teams,
            ]
        maximum: { type: integer }
    ConflictingCell:
      type: object
      required: [membershipId, displayName, date]
      properties:
        membershipId: { type: string, format: uuid }
        displayName: { type: string }
        date: { type: string, format: date }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
