# Generated from contract/ by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Evenrota API
  version: 2.0.0
  description: A date is `YYYY-MM-DD` and a time is `HH:mm`, both in the team's
    time zone. Weekday 0 is Sunday. Surrounding white space in a string is
    ignored, and lengths count characters. A non-member gets 404 `not_found` and
    the wrong role 403 `forbidden`. Unreadable input gets 400
    `malformed_request`, a body over the operation's `x-max-body-bytes` (by
    default 32 KiB) 413 `body_too_large`, and invalid input 422
    `validation_failed` or `limit_exceeded`. A request that changes a team can
    carry an `Idempotency-Key` header of up to 64 letters, digits, `_`, `:` and
    `-`. Once it has succeeded, a request with the same key in that session
    changes nothing and gets 409 `already_applied`. A write that waits too long
    for another write to its team changes nothing and gets 503 `team_busy`. A
    read or a large body that waits too long for its turn gets 429
    `rate_limited`.
servers:
  - url: /
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      tags:
        - Operations
      operationId: getHealth
      summary: Check that the server reaches its database
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /auth/request:
    post:
      tags:
        - Account
      operationId: requestSignInCode
      summary: E-mail a sign-in code
      description: 429 `rate_limited`; 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInCodeRequest"
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /auth/verify:
    post:
      tags:
        - Account
      operationId: verifySignInCode
      summary: Exchange a code for a session
      description: 401 `invalid_code` for a wrong, used or expired code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInVerification"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /auth/sign-out:
    post:
      tags:
        - Account
      operationId: signOut
      summary: Revoke the session and remove its push token
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /me:
    get:
      tags:
        - Account
      operationId: getUser
      summary: Get the caller
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    patch:
      tags:
        - Account
      operationId: updateUser
      summary: Update the caller
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Account
      operationId: deleteUser
      summary: Leave every team and erase the account
      description: 409 `last_manager`.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/availability:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Availability
      operationId: listAvailability
      summary: List weekly availability ranges
      description: Staff reach only their own entries.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AvailabilityList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Availability
      operationId: createAvailability
      summary: Create an availability range
      description: Staff reach only their own entries. 409 `inactive_member`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AvailabilityCreation"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Availability"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/availability/batch:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    post:
      tags:
        - Availability
      operationId: createAvailabilityRanges
      summary: Create several availability ranges, all or none
      description: The rules are those of `createAvailability`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AvailabilityCreationBatch"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AvailabilityList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/availability/{availabilityId}:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/availabilityIdParameter"
    patch:
      tags:
        - Availability
      operationId: updateAvailability
      summary: Update an availability range
      description: Staff reach only their own entries.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AvailabilityUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Availability"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Availability
      operationId: deleteAvailability
      summary: Delete an availability range
      description: Staff reach only their own entries.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/leave:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Availability
      operationId: listLeave
      summary: List leave by start date
      description: Staff reach only their own entries. `startDate` and `endDate`
        select the entries that overlap them. A `requested` entry is listed
        whatever its dates.
      parameters:
        - name: membershipId
          in: query
          schema:
            type: string
            format: uuid
        - name: startDate
          in: query
          schema:
            type: string
            format: date
        - name: endDate
          in: query
          schema:
            type: string
            format: date
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Availability
      operationId: createLeave
      summary: Record or request leave
      description: Staff reach only their own entries. 409 `inactive_member`. 409
        `leave_overlap` if the member has requested or approved leave on one of
        the dates, unless exactly one of the two is sick leave. The error's
        `leave` is that entry.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaveCreation"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leave"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/leave/{leaveId}:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/leaveIdParameter"
    patch:
      tags:
        - Availability
      operationId: updateLeave
      summary: Approve, decline or edit leave
      description: Managers only. 409 `leave_overlap` only for an overlap that the
        update adds.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaveUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leave"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Availability
      operationId: deleteLeave
      summary: Delete leave
      description: Staff may only withdraw their own `requested` leave.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /subscription-renewals:
    post:
      tags:
        - Teams
      operationId: submitRenewal
      summary: Update the plan of the team that a subscription already covers
      description: A receipt of an unknown subscription, or of a new purchase, changes
        nothing. 422 `invalid_receipt`; 503 `store_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Receipt"
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /app-store-notifications:
    post:
      tags:
        - Teams
      operationId: receiveAppStoreNotification
      x-max-body-bytes: 131072
      summary: Receive an App Store Server Notification, version 2
      description: Apple's signature authenticates the request. A repeated or late
        notification undoes no later one. 422 `invalid_receipt`; 503
        `store_unavailable` if the App Store is not configured.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AppStoreNotification"
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/calendar-feed:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    post:
      tags:
        - Calendar
      operationId: createCalendarFeed
      summary: Get the caller's secret feed address
      description: The address stays the same until it is revoked.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CalendarFeed"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Calendar
      operationId: revokeCalendarFeed
      summary: Revoke the caller's feed address
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /calendar-feeds/{feedToken}/shifts.ics:
    parameters:
      - $ref: "#/components/parameters/feedTokenParameter"
    get:
      tags:
        - Calendar
      operationId: getCalendar
      summary: Get a member's published shifts as iCalendar
      security: []
      responses:
        "200":
          description: OK
          content:
            text/calendar:
              schema:
                type: string
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/date-availability:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Availability
      operationId: listDateAvailability
      summary: List availability by date
      description: Staff reach only their own entries. The dates span at most 366 days.
      parameters:
        - name: startDate
          in: query
          required: true
          schema:
            type: string
            format: date
        - name: endDate
          in: query
          required: true
          schema:
            type: string
            format: date
        - name: membershipId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DateAvailabilityList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    patch:
      tags:
        - Availability
      operationId: updateDateAvailability
      summary: Set or clear a member's availability on several dates, all or none
      description: Staff reach only their own entries. A member has at most 400
        entries from today on. 409 `inactive_member`. 409 `stale_record` if a
        date holds neither its `expectedValue` nor `value`.
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DateAvailabilityUpdate"
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/membership:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    delete:
      tags:
        - Members
      operationId: leaveTeam
      summary: End the caller's membership
      description: 409 `last_manager`.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/colleagues:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Members
      operationId: listColleagues
      summary: List active members' names, roles and skills
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ColleagueList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/members:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Members
      operationId: listMembers
      summary: List members by name, former ones included
      description: Managers only.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Members
      operationId: createMembers
      x-max-body-bytes: 262144
      summary: Add staff by name
      description: Managers only. Returns the added members.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberCreationBatch"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/members/{membershipId}:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/membershipIdParameter"
    patch:
      tags:
        - Members
      operationId: updateMember
      summary: Update a member
      description: Managers only. 409 `stale_record`; 409 `last_manager`; 409
        `account_required` when promoting a member who has no account.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Members
      operationId: removeMember
      summary: Remove a member and their assignments that have not started
      description: Managers only. Replaces the team's invite code, and tells the
        member. Someone who had left can no longer rejoin. 409 `last_manager`.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/members/{membershipId}/entry:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/membershipIdParameter"
    delete:
      tags:
        - Members
      operationId: deleteMember
      summary: Erase a member with their draft assignments, leave and availability
      description: Managers only. 409 `member_in_use` unless the member is `deletable`.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/members/{membershipId}/restore:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/membershipIdParameter"
    post:
      tags:
        - Members
      operationId: restoreMember
      summary: Restore a former member as staff
      description: Managers only. Their cleared assignments that have not started
        return to each roster that has not been published since, as they do when
        someone who left rejoins. An `endDate` that has passed is removed.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/members/{membershipId}/link:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/membershipIdParameter"
    post:
      tags:
        - Members
      operationId: linkMember
      summary: Give a name-only member the account of someone who joined
      description: Managers only. The joiner's records move to this membership. 409
        `invalid_link`; 409 `link_conflict` names colliding assignments.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberLink"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Members
      operationId: unlinkMember
      summary: Move the linked account to a membership of its own
      description: Managers only. Returns the name-only member. The account gets its
        work settings back, and the leave, availability and shift requests that
        it brought or entered itself. 409 `invalid_link`.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/members/{membershipId}/assignments:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/membershipIdParameter"
    get:
      tags:
        - Members
      operationId: listMemberAssignments
      summary: List a member's working-copy assignments in a date range
      description: Managers only. Names the shifts that leave would affect.
      parameters:
        - name: startDate
          in: query
          required: true
          schema:
            type: string
            format: date
        - name: endDate
          in: query
          required: true
          schema:
            type: string
            format: date
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /me/push-token:
    put:
      tags:
        - Notifications
      operationId: registerPushToken
      summary: Register the device token
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushTokenUpdate"
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /me/notifications:
    get:
      tags:
        - Notifications
      operationId: listNotifications
      summary: List the latest 100 notifications, newest first
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /me/notifications/read:
    post:
      tags:
        - Notifications
      operationId: markNotificationsRead
      summary: Mark notifications as read
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NotificationSelection"
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /unsubscribe/{unsubscribeToken}:
    parameters:
      - name: unsubscribeToken
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      tags:
        - Notifications
      operationId: getUnsubscribePage
      summary: Get the page that an e-mail's unsubscribe link opens
      security: []
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Notifications
      operationId: unsubscribe
      summary: Turn off e-mails about unread messages
      description: The one-click request of RFC 8058. Its body is ignored.
      security: []
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /rosters/{rosterId}/publish:
    parameters:
      - $ref: "#/components/parameters/rosterIdParameter"
    post:
      tags:
        - Publications
      operationId: publishRoster
      summary: Publish the reviewed revision
      description: Managers only. The revision of the latest version returns that
        version. 402 `quota_exceeded`; 409 `stale_revision`, `leave_conflict`,
        or `empty_roster` for a first version without shifts.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PublishRequest"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PublishResult"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/publication/latest:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Publications
      operationId: listLatestPublications
      summary: List the latest version of each current roster
      description: Covers each published roster that ended yesterday or later, in date
        order, or else the last one. The response has an `ETag`.
      parameters:
        - $ref: "#/components/parameters/ifNoneMatchParameter"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PublicationList"
        "304":
          description: Not modified
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /publications/{publicationId}:
    parameters:
      - $ref: "#/components/parameters/publicationIdParameter"
    get:
      tags:
        - Publications
      operationId: getPublication
      summary: Get a publication
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Publication"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /publications/{publicationId}/ack:
    parameters:
      - $ref: "#/components/parameters/publicationIdParameter"
    post:
      tags:
        - Publications
      operationId: acknowledgePublication
      summary: Acknowledge a publication
      description: A repeat keeps the first time. 409 `outdated_publication`.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Acknowledgment"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /publications/{publicationId}/acknowledgments:
    parameters:
      - $ref: "#/components/parameters/publicationIdParameter"
    get:
      tags:
        - Publications
      operationId: getAcknowledgmentReport
      summary: List who has acknowledged
      description: Managers only.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AcknowledgmentReport"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /publications/{publicationId}/reminders:
    parameters:
      - $ref: "#/components/parameters/publicationIdParameter"
    post:
      tags:
        - Publications
      operationId: sendReminders
      summary: Remind pending staff
      description: "Managers only. Once in 10 minutes: 429 `rate_limited`. 409
        `outdated_publication`."
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReminderResult"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/rosters:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Rosters
      operationId: listRosters
      summary: List rosters by start date
      description: Managers only. With `startDate`, the list begins with the last
        roster that ends before that date, if there is one.
      parameters:
        - name: startDate
          in: query
          schema:
            type: string
            format: date
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Rosters
      operationId: createRoster
      summary: Create a roster
      description: Managers only. 409 `roster_overlap`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RosterCreation"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Roster"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/rosters/{rosterId}:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/rosterIdParameter"
    delete:
      tags:
        - Rosters
      operationId: deleteRoster
      summary: Delete a roster that was never published
      description: Managers only. 409 `roster_already_published`.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /rosters/{rosterId}:
    parameters:
      - $ref: "#/components/parameters/rosterIdParameter"
    get:
      tags:
        - Rosters
      operationId: getRoster
      summary: Get a roster's working copy
      description: Managers only.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterDetail"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /rosters/{rosterId}/assignments:
    parameters:
      - $ref: "#/components/parameters/rosterIdParameter"
    get:
      tags:
        - Rosters
      operationId: listAssignments
      summary: List the working copy's assignments
      description: Managers only.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    patch:
      tags:
        - Rosters
      operationId: updateAssignments
      x-max-body-bytes: 2097152
      summary: Apply one edit to the working copy, whole or not at all
      description: Managers only. Every expected value must match, unless the whole
        edit is already in place, which is a no-op. 409 `double_booking`,
        `stale_assignment`, `leave_conflict`, `inactive_member`,
        `archived_shift_type`, `stale_day_note`, `stale_sick_leave` or
        `outdated_publication`; 422 for an empty edit, a repeated cell or note,
        or a date outside the roster.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RosterEdit"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EditResult"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /rosters/{rosterId}/changes:
    parameters:
      - $ref: "#/components/parameters/rosterIdParameter"
    get:
      tags:
        - Rosters
      operationId: getRosterChanges
      summary: Compare the working copy with the latest publication
      description: Managers only. Empty before the first publish.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterChanges"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /rosters/{rosterId}/history:
    parameters:
      - $ref: "#/components/parameters/rosterIdParameter"
    get:
      tags:
        - Rosters
      operationId: getRosterHistory
      summary: Get the latest snapshots of the 12 weeks before a roster
      description: Managers only. The response has an `ETag`.
      parameters:
        - $ref: "#/components/parameters/ifNoneMatchParameter"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterHistory"
        "304":
          description: Not modified
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-types:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Setup
      operationId: listShiftTypes
      summary: List shift types by start time, archived ones included
      description: Managers only.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftTypeList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Setup
      operationId: createShiftType
      summary: Create a shift type
      description: Managers only. `end` differs from `start`, and the name is unique
        among those not archived.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftTypeCreation"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftType"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-types/batch:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    post:
      tags:
        - Setup
      operationId: createShiftTypes
      summary: Create several shift types, all or none
      description: Managers only. The rules are those of `createShiftType`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftTypeCreationBatch"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftTypeList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/required-counts:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    patch:
      tags:
        - Setup
      operationId: updateRequiredCounts
      summary: Set the people and skills needed for several shift types, all or none
      description: Managers only. `expected` and `current` hold the other fields of a
        change, by `shiftTypeId`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RequiredCountsUpdate"
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-types/{shiftTypeId}:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/shiftTypeIdParameter"
    patch:
      tags:
        - Setup
      operationId: updateShiftType
      summary: Update a shift type
      description: Managers only. An archived shift type gets 404 `not_found`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftTypeUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftType"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Setup
      operationId: deleteShiftType
      summary: Archive a shift type
      description: Managers only. 409 `shift_type_in_use` names the patterns that use it.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/patterns:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Setup
      operationId: listPatterns
      summary: List duty patterns
      description: Managers only.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PatternList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Setup
      operationId: createPattern
      summary: Create a duty pattern
      description: Managers only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PatternCreation"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Pattern"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/patterns/{patternId}:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/patternIdParameter"
    patch:
      tags:
        - Setup
      operationId: updatePattern
      summary: Update a duty pattern
      description: Managers only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PatternUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Pattern"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Setup
      operationId: deletePattern
      summary: Delete a duty pattern and take it off its members
      description: Managers only.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/member-patterns:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    patch:
      tags:
        - Setup
      operationId: updateMemberPatterns
      x-max-body-bytes: 65536
      summary: Set the duty patterns of several members, all or none
      description: Managers only. A member whose pattern changes gets
        `patternOffsetDays` 0, unless the change has `offsetDays`. `expected`
        and `current` hold `patternId` by membership id.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberPatternsUpdate"
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-requests:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Shift requests
      operationId: listShiftRequests
      summary: List pending requests, then those closed in the last 14 days, each
        newest first
      description: Staff see requests that involve them, and colleagues' open offers.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRequestOverview"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Shift requests
      operationId: createShiftRequest
      summary: Offer a shift, propose a swap or claim an open shift
      description: Checked against the published version. 409 `shift_unavailable`,
        `duplicate_shift_request`, `double_booking`, `account_required`, or
        `leave_conflict` for the caller's own leave. 429 once the caller has
        made or accepted 30 requests in an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftRequestCreation"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRequest"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /rosters/{rosterId}/lapsing-shift-requests:
    parameters:
      - $ref: "#/components/parameters/rosterIdParameter"
    get:
      tags:
        - Shift requests
      operationId: listLapsingShiftRequests
      summary: List the requests that publishing a working copy would lapse
      description: Managers only. Each request is shown as that publish would leave it.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRequestList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-requests/approve:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    post:
      tags:
        - Shift requests
      operationId: approveShiftRequests
      summary: Approve several requests of one roster and publish them as one version
      description: As `approveShiftRequest`, for all of the requests or none. It
        counts as one publish.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftRequestApprovalBatch"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRequestList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-requests/{shiftRequestId}/accept:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/shiftRequestIdParameter"
    post:
      tags:
        - Shift requests
      operationId: acceptShiftRequest
      summary: Take an offer or agree to a swap
      description: A repeat changes nothing. 409 `double_booking`, `leave_conflict`
        for the caller's own leave, or `duplicate_shift_request` when the caller
        has another pending request on that date. 409 `shift_request_closed`
        when the status does not allow it. 429 as for `createShiftRequest`.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRequest"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-requests/{shiftRequestId}/approve:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/shiftRequestIdParameter"
    post:
      tags:
        - Shift requests
      operationId: approveShiftRequest
      summary: Approve an accepted request and publish its change
      description: Managers only. Stores the latest version plus this change as the
        next version, and applies the change to the working copy, whose other
        edits stay unpublished. A repeat changes nothing. 402 `quota_exceeded`
        and 409 `leave_conflict` as for a publish. 409 `stale_assignment`,
        `double_booking` or `shift_unavailable` when the working copy holds
        something else in the request's cells. 409 `shift_request_closed` when
        the status does not allow it.
      parameters:
        - name: expectedColleagueId
          in: query
          description: The `colleague` that the caller saw. 409 `shift_request_closed` if
            it has changed.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRequest"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-requests/{shiftRequestId}/decline:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/shiftRequestIdParameter"
    post:
      tags:
        - Shift requests
      operationId: declineShiftRequest
      summary: Decline a request
      description: For a manager, or the colleague of a swap. A repeat changes
        nothing. 409 `shift_request_closed` when the status does not allow it.
      parameters:
        - name: expectedColleagueId
          in: query
          description: The `colleague` that the caller saw. 409 `shift_request_closed` if
            it has changed.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRequest"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-requests/{shiftRequestId}/reopen:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/shiftRequestIdParameter"
    post:
      tags:
        - Shift requests
      operationId: reopenShiftRequest
      summary: Back out of a taken offer, which opens it to colleagues again
      description: For the taker, before approval. A repeat changes nothing. 409
        `shift_request_closed` when the status does not allow it, or someone
        else is the taker.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRequest"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/shift-requests/{shiftRequestId}/withdraw:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/shiftRequestIdParameter"
    post:
      tags:
        - Shift requests
      operationId: withdrawShiftRequest
      summary: Withdraw a request before approval
      description: For the requester. A repeat changes nothing. 409
        `shift_request_closed` when the status does not allow it.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRequest"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/skills:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Setup
      operationId: listSkills
      summary: List skills in the team's order
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SkillList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Setup
      operationId: createSkill
      summary: Create a skill, last in the order
      description: Managers only. The name is unique, whatever its case.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SkillCreation"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Skill"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/skills/batch:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    post:
      tags:
        - Setup
      operationId: createSkills
      summary: Create the skills that the team lacks, all or none
      description: Managers only. Returns one skill for each name, which is the
        existing one if the name is in use.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SkillCreationBatch"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SkillList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/skills/{skillId}:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/skillIdParameter"
    patch:
      tags:
        - Setup
      operationId: updateSkill
      summary: Rename a skill, and give it to or take it from members, all or none
      description: Managers only. A member who is in neither list is unchanged.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SkillUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Skill"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Setup
      operationId: deleteSkill
      summary: Delete a skill, and take it off members and shift types
      description: Managers only.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/skill-order:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    put:
      tags:
        - Setup
      operationId: updateSkillOrder
      summary: Reorder skills
      description: Managers only. Skills that are not listed follow in their present
        order, and an unknown id is ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SkillOrder"
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/special-dates:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Setup
      operationId: listSpecialDates
      summary: List special dates in date order
      parameters:
        - name: startDate
          in: query
          schema:
            type: string
            format: date
        - name: endDate
          in: query
          schema:
            type: string
            format: date
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SpecialDateList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/special-dates/{date}:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
      - $ref: "#/components/parameters/dateParameter"
    patch:
      tags:
        - Setup
      operationId: updateSpecialDate
      summary: Create or update a special date
      description: Managers only. An ordinary date counts as one with no name and no
        counts that is not a holiday.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SpecialDateUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SpecialDate"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Setup
      operationId: deleteSpecialDate
      summary: Make a date ordinary again
      description: Managers only.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams:
    get:
      tags:
        - Teams
      operationId: listTeams
      summary: List the caller's teams
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamList"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    post:
      tags:
        - Teams
      operationId: createTeam
      summary: Create a team with the caller as manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TeamCreation"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamDetail"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/join:
    post:
      tags:
        - Teams
      operationId: joinTeam
      summary: Join a team by invite code
      description: The team's managers are told. 404 `invalid_invite_code`; 403
        `removed_from_team`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JoinRequest"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Teams
      operationId: getTeam
      summary: Get a team
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamDetail"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    patch:
      tags:
        - Teams
      operationId: updateTeam
      summary: Change a team's name, time zone, currency or budget
      description: Managers only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TeamUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamDetail"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
    delete:
      tags:
        - Teams
      operationId: deleteTeam
      summary: Delete a team and all its data
      description: Managers only.
      responses:
        "204":
          description: No content
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/invite-code:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    post:
      tags:
        - Teams
      operationId: regenerateInviteCode
      summary: Replace the invite code
      description: Managers only.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamDetail"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/receipts:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    post:
      tags:
        - Teams
      operationId: submitReceipt
      summary: Verify a store receipt and set the plan
      description: Managers only. 422 `invalid_receipt` or `expired_receipt`; 409
        `receipt_in_use`; 503 `store_unavailable`, also for a store that is not
        configured.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Receipt"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamDetail"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/published-shifts:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    get:
      tags:
        - Publications
      operationId: listPublishedShifts
      summary: List the published shifts of up to 366 days
      description: Reads the latest version of each roster. Staff must give their own
        `membershipId`. While `nextStartDate` is not null, repeat the request
        with it as `startDate`.
      parameters:
        - name: startDate
          in: query
          required: true
          schema:
            type: string
            format: date
        - name: endDate
          in: query
          required: true
          schema:
            type: string
            format: date
        - name: membershipId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PublishedShiftPage"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
  /teams/{teamId}/rules:
    parameters:
      - $ref: "#/components/parameters/teamIdParameter"
    patch:
      tags:
        - Setup
      operationId: updateWorkingRules
      summary: Change working rules, which are read as `Team.rules`
      description: Managers only. `expected` and `current` hold rules by name. The
        server checks no roster against them.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WorkingRulesUpdate"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkingRules"
        4XX:
          $ref: "#/components/responses/Failure"
        5XX:
          $ref: "#/components/responses/Failure"
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    teamIdParameter:
      name: teamId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    membershipIdParameter:
      name: membershipId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    shiftTypeIdParameter:
      name: shiftTypeId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    patternIdParameter:
      name: patternId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    skillIdParameter:
      name: skillId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    dateParameter:
      name: date
      in: path
      required: true
      schema:
        type: string
        format: date
    availabilityIdParameter:
      name: availabilityId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    leaveIdParameter:
      name: leaveId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ifNoneMatchParameter:
      name: If-None-Match
      in: header
      description: The `ETag` of an earlier response. If it is still current, the
        status is 304.
      schema:
        type: string
    rosterIdParameter:
      name: rosterId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    publicationIdParameter:
      name: publicationId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    shiftRequestIdParameter:
      name: shiftRequestId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    feedTokenParameter:
      name: feedToken
      in: path
      required: true
      schema:
        type: string
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ErrorResponse"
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
      required:
        - error
      properties:
        error:
          $ref: "#/components/schemas/ErrorBody"
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          $ref: "#/components/schemas/ErrorCode"
        message:
          type: string
          description: Technical English. The app maps `code` to the user's words.
        fieldErrors:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/FieldError"
        retryAfterSeconds:
          type: integer
          description: With `rate_limited`.
        current:
          $ref: "#/components/schemas/FieldValues"
        limit:
          $ref: "#/components/schemas/ExceededLimit"
        leave:
          $ref: "#/components/schemas/Leave"
        patternNames:
          type: array
          maxItems: 50
          items:
            type: string
          description: With `shift_type_in_use`.
        cells:
          type: array
          maxItems: 56000
          items:
            $ref: "#/components/schemas/ConflictingCell"
          description: With `double_booking`, `stale_assignment`, `leave_conflict`,
            `inactive_member`, `archived_shift_type` and `link_conflict`.
    FieldValues:
      type: object
      additionalProperties: true
      x-go-type-skip-optional-pointer: true
      description: Properties of a record. An update's `expected` holds the values
        that its sender last saw, and a property that it omits is not compared.
        If a stored value differs from both the expected and the new one, the
        update gets 409 `stale_record` with the stored record as `current`. An
        update that is already in place succeeds.
    FieldError:
      type: object
      required:
        - field
        - rule
      properties:
        field:
          type: string
          description: The JSON path, such as `members[2].displayName`.
        rule:
          type: string
          description: >
            The failed rule:

            - `required`, `required_if`: absent, null or blank.

            - `format`: the wrong JSON type, or not a date or UUID.

            - `min`, `max`, `len`: the number, or the count of characters or
            items, against `parameter`.

            - `oneof`: not one of the values in `parameter`.

            - `email`, `clocktime`, `timezone`: not an e-mail address, an
            `HH:mm` time or an IANA zone.

            - `singleline`, `nonul`, `printascii`: holds a character that the
            field does not allow.

            - `not_before`, `not_after`: a date beyond `parameter`, which is a
            date or another field.

            - `within_roster`: a date outside the roster.

            - `within_shift`: a break that does not fit inside its shift.

            - `different`: equal to the field that `parameter` names.

            - `unique`: a repeated item or cell, or a name in use.

            - `unknown_id`: not a usable id in this team.

            - `read_only`: the caller cannot change the field.

            - `iso4217`: not a currency code.

            - `currency`: an amount that is not in the currency `parameter`.

            - `fraction_digits`: a stored amount needs more than `parameter`
            decimal places.
        parameter:
          type: string
          description: The rule's parameter, such as `60` for `max`.
    ExceededLimit:
      type: object
      description: With `limit_exceeded`.
      required:
        - name
        - maximum
      properties:
        name:
          type: string
          enum:
            - members
            - shift_types
            - patterns
            - skills
            - special_dates
            - availability_ranges
            - availability_dates
            - leave_days
            - leave_entries
            - listed_leave_entries
            - roster_weeks
            - teams
        maximum:
          type: integer
    ConflictingCell:
      type: object
      required:
        - membershipId
        - displayName
        - date
      properties:
        membershipId:
          type: string
          format: uuid
        displayName:
          type: string
        date:
          type: string
          format: date
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
    SignInCodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags:
            binding: required,max=254,email
    SignInVerification:
      type: object
      required:
        - email
        - code
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags:
            binding: required,max=254,email
        code:
          type: string
          maxLength: 64
          description: Spaces are ignored.
          x-oapi-codegen-extra-tags:
            binding: required,max=64,nonul
    Session:
      type: object
      required:
        - token
        - user
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
    User:
      type: object
      required:
        - id
        - displayName
        - email
        - emailWhenUnread
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          description: Empty until the user enters a name.
        email:
          type: string
        uses12HourClock:
          type: boolean
          description: True if the user's messages give times as 7:30 pm, else absent.
          x-go-type-skip-optional-pointer: true
        emailWhenUnread:
          type: boolean
          description: Whether a notification that stays unread for 10 minutes is e-mailed.
        createdAt:
          type: string
          format: date-time
    UserUpdate:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=60,singleline
        emailWhenUnread:
          type: boolean
        uses12HourClock:
          type: boolean
    AvailabilityKind:
      type: string
      enum:
        - unavailable
        - preferred
    LeaveType:
      type: string
      enum:
        - annual
        - sick
        - other
    LeaveStatus:
      type: string
      enum:
        - requested
        - approved
        - declined
    Availability:
      type: object
      required:
        - id
        - membershipId
        - weekday
        - from
        - to
        - kind
        - startDate
        - endDate
      properties:
        id:
          type: string
          format: uuid
        membershipId:
          type: string
          format: uuid
        weekday:
          type: integer
          minimum: 0
          maximum: 6
        from:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        to:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: "`to <= from` runs past midnight, so 00:00 to 00:00 is the whole
            day."
        kind:
          $ref: "#/components/schemas/AvailabilityKind"
        startDate:
          type: string
          format: date
          nullable: true
          description: The first date on which the range applies. Null is no limit.
        endDate:
          type: string
          format: date
          nullable: true
          description: Inclusive.
    AvailabilityList:
      type: object
      required:
        - availability
      properties:
        availability:
          type: array
          maxItems: 100000
          items:
            $ref: "#/components/schemas/Availability"
    AvailabilityCreation:
      type: object
      required:
        - membershipId
        - weekday
        - from
        - to
        - kind
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          x-oapi-codegen-extra-tags:
            binding: min=0,max=6
        from:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags:
            binding: required,clocktime
        to:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags:
            binding: required,clocktime
        kind:
          allOf:
            - $ref: "#/components/schemas/AvailabilityKind"
          x-go-type: AvailabilityKind
          x-oapi-codegen-extra-tags:
            binding: required,oneof=unavailable preferred
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
    AvailabilityCreationBatch:
      type: object
      required:
        - availability
      properties:
        availability:
          type: array
          minItems: 1
          maxItems: 50
          items:
            $ref: "#/components/schemas/AvailabilityCreation"
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=50,dive
    AvailabilityUpdate:
      type: object
      properties:
        expected:
          $ref: "#/components/schemas/FieldValues"
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=6
        from:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags:
            binding: omitnil,clocktime
        to:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags:
            binding: omitnil,clocktime
        kind:
          allOf:
            - $ref: "#/components/schemas/AvailabilityKind"
          x-go-type: AvailabilityKind
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=unavailable preferred
        startDate:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[civil.Date]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        endDate:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[civil.Date]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    Leave:
      type: object
      required:
        - id
        - membershipId
        - startDate
        - endDate
        - type
        - status
        - hours
        - hasCustomHours
      properties:
        id:
          type: string
          format: uuid
        membershipId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        type:
          $ref: "#/components/schemas/LeaveType"
        status:
          $ref: "#/components/schemas/LeaveStatus"
        hours:
          type: number
          format: double
          description: By default, what the member's contract gave for these dates when
            they were set. Leave of a member without an hours target has 0 until
            they get one.
        hasCustomHours:
          type: boolean
          description: True if a manager set `hours`, which then do not follow a change of
            dates.
    LeaveList:
      type: object
      required:
        - leave
      properties:
        leave:
          type: array
          maxItems: 10000
          items:
            $ref: "#/components/schemas/Leave"
          description: A filter that matches more entries gets `limit_exceeded`.
    LeaveCreation:
      type: object
      description: A manager's entry is `approved` by default. Staff create only
        `requested` leave, for themselves.
      required:
        - membershipId
        - startDate
        - endDate
        - type
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        startDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            binding: required
        endDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            binding: required
        type:
          allOf:
            - $ref: "#/components/schemas/LeaveType"
          x-go-type: LeaveType
          x-oapi-codegen-extra-tags:
            binding: required,oneof=annual sick other
        status:
          allOf:
            - $ref: "#/components/schemas/LeaveStatus"
          x-go-type: LeaveStatus
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=requested approved declined
        hours:
          type: number
          format: double
          minimum: 0
          description: Managers only. At most 24 for each day of the leave.
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0
    LeaveUpdate:
      type: object
      properties:
        expected:
          $ref: "#/components/schemas/FieldValues"
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        type:
          allOf:
            - $ref: "#/components/schemas/LeaveType"
          x-go-type: LeaveType
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=annual sick other
        status:
          allOf:
            - $ref: "#/components/schemas/LeaveStatus"
          x-go-type: LeaveStatus
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=requested approved declined
        hours:
          type: number
          format: double
          minimum: 0
          description: Managers only. At most 24 for each day of the leave.
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0
        hasCustomHours:
          type: boolean
          description: Without `hours`, false restores the default.
    AppStoreNotification:
      type: object
      required:
        - signedPayload
      properties:
        signedPayload:
          type: string
          maxLength: 60000
          x-oapi-codegen-extra-tags:
            binding: required,max=60000,printascii
    CalendarFeed:
      type: object
      required:
        - url
      properties:
        url:
          type: string
    DateAvailabilityKind:
      type: string
      enum:
        - unavailable
        - undesired
        - preferred
    DateAvailability:
      type: object
      description: Applies to the shifts that start on `date`. A member has one entry
        a date.
      required:
        - membershipId
        - date
        - kind
        - shiftTypeIds
      properties:
        membershipId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        kind:
          $ref: "#/components/schemas/DateAvailabilityKind"
        shiftTypeIds:
          type: array
          maxItems: 30
          items:
            type: string
            format: uuid
          description: Empty means any shift.
          x-go-name: ShiftTypeIDs
    DateAvailabilityList:
      type: object
      required:
        - dateAvailability
      properties:
        dateAvailability:
          type: array
          maxItems: 732000
          items:
            $ref: "#/components/schemas/DateAvailability"
    DateAvailabilityValue:
      type: object
      required:
        - kind
        - shiftTypeIds
      properties:
        kind:
          allOf:
            - $ref: "#/components/schemas/DateAvailabilityKind"
          x-go-type: DateAvailabilityKind
          x-oapi-codegen-extra-tags:
            binding: required,oneof=unavailable undesired preferred
        shiftTypeIds:
          type: array
          maxItems: 30
          uniqueItems: true
          items:
            type: string
            format: uuid
          x-go-name: ShiftTypeIDs
          x-oapi-codegen-extra-tags:
            binding: max=30,unique
    DateAvailabilityChange:
      type: object
      description: Without `expectedValue`, the date is expected to have no entry.
      required:
        - date
      properties:
        date:
          type: string
          format: date
          description: Today or later.
          x-oapi-codegen-extra-tags:
            binding: required
        expectedValue:
          $ref: "#/components/schemas/DateAvailabilityValue"
    DateAvailabilityUpdate:
      type: object
      description: Without `value`, the dates are cleared.
      required:
        - membershipId
        - dates
      properties:
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        value:
          $ref: "#/components/schemas/DateAvailabilityValue"
        dates:
          type: array
          minItems: 1
          maxItems: 400
          items:
            $ref: "#/components/schemas/DateAvailabilityChange"
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=400,dive
    Contract:
      type: string
      enum:
        - full_time
        - part_time
        - casual
    MemberStatus:
      type: string
      description: Someone who `left` can rejoin by invite code, unless their
        `endDate` has passed. Someone who was `removed` must be restored.
      enum:
        - active
        - left
        - removed
    Member:
      type: object
      description: "`weeklyHoursTarget`, `fixedDays` and `hourlyRate` are the `terms`
        in effect today."
      required:
        - id
        - teamId
        - userId
        - displayName
        - email
        - role
        - contract
        - weeklyHoursTarget
        - fixedDays
        - hourlyRate
        - terms
        - skillIds
        - shiftLimits
        - rules
        - startDate
        - endDate
        - phone
        - patternId
        - patternOffsetDays
        - worksShifts
        - rowHidden
        - status
        - active
        - linked
        - deletable
        - joinedOn
        - leftOn
      properties:
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
          description: Null for a member who was added by name, or who deleted their
            account.
        displayName:
          type: string
        email:
          type: string
          nullable: true
        role:
          $ref: "#/components/schemas/Role"
        contract:
          $ref: "#/components/schemas/Contract"
        weeklyHoursTarget:
          type: number
          format: double
          description: 0 means no target.
        fixedDays:
          type: array
          maxItems: 7
          items:
            type: integer
            minimum: 0
            maximum: 6
          description: 0 is Sunday. Empty means any day.
        hourlyRate:
          type: integer
          nullable: true
          description: In the minor unit of the team's currency.
        terms:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/Terms"
          description: In date order. Each entry is in effect until the next.
        skillIds:
          type: array
          maxItems: 20
          items:
            type: string
            format: uuid
          description: Sorted by id.
          x-go-name: SkillIDs
        shiftLimits:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/ShiftLimit"
          description: Sorted by `shiftTypeId`.
        rules:
          $ref: "#/components/schemas/WorkingRuleOverrides"
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
          description: The last day of employment. After it, once their last published
            shift is over, `status` becomes `left`. The team's only manager
            stays until there is another.
        phone:
          type: string
          nullable: true
        patternId:
          type: string
          format: uuid
          nullable: true
        patternOffsetDays:
          type: integer
        worksShifts:
          type: boolean
          description: Always true for staff, and for a manager with an hours target.
        rowHidden:
          type: boolean
          description: Whether rosters in which they have no shift omit their row. Never
            true with `worksShifts`.
        status:
          $ref: "#/components/schemas/MemberStatus"
        active:
          type: boolean
          description: Whether `status` is `active`.
        linked:
          type: boolean
          description: Whether a manager linked this name-only entry to an account, so
            that it can be unlinked.
        deletable:
          type: boolean
          description: Whether the member has no account, and never had a link or a
            published shift.
        hasPublishedShifts:
          type: boolean
          description: Whether any version of a roster has given them a shift. Omitted
            when false.
          x-go-type-skip-optional-pointer: true
        joinedOn:
          type: string
          format: date
        leftOn:
          type: string
          format: date
          nullable: true
          description: The day on which a former member left or was removed, if it is known.
    Terms:
      type: object
      required:
        - effectiveDate
        - weeklyHoursTarget
        - fixedDays
        - hourlyRate
      properties:
        effectiveDate:
          type: string
          format: date
          nullable: true
          description: Null in the first entry.
        weeklyHoursTarget:
          type: number
          format: double
        fixedDays:
          type: array
          maxItems: 7
          items:
            type: integer
            minimum: 0
            maximum: 6
        hourlyRate:
          type: integer
          nullable: true
    ShiftLimit:
      type: object
      required:
        - shiftTypeId
        - maxCount
      properties:
        shiftTypeId:
          type: string
          format: uuid
        maxCount:
          type: integer
          minimum: 0
          maximum: 28
          description: The most shifts of this type in any 28 days. 0 means never.
          x-oapi-codegen-extra-tags:
            binding: min=0,max=28
    MemberList:
      type: object
      required:
        - members
      properties:
        members:
          type: array
          maxItems: 2000
          items:
            $ref: "#/components/schemas/Member"
    MemberCreation:
      type: object
      description: Defaults to full-time with no hours target. With the caller's own
        membership id, it gives them its skills and, if they have no phone or
        terms yet, its other settings.
      required:
        - displayName
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=60,singleline
        contract:
          allOf:
            - $ref: "#/components/schemas/Contract"
          x-go-type: Contract
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=full_time part_time casual
        weeklyHoursTarget:
          type: number
          format: double
          minimum: 0
          maximum: 168
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=168
        phone:
          type: string
          maxLength: 40
          pattern: ^[+( ]*([0-9][ ()./-]*){3,17}((x|ext\.?) ?[0-9]+)?$
          x-oapi-codegen-extra-tags:
            binding: omitnil,max=40,phone
        hourlyRate:
          type: integer
          minimum: 0
          maximum: 100000000
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=100000000
        skillNames:
          type: array
          maxItems: 20
          items:
            type: string
            minLength: 1
            maxLength: 60
          description: Matched to the team's skills whatever their case. Those that it
            lacks are created.
          x-oapi-codegen-extra-tags:
            binding: dive,min=1,max=60,singleline
    MemberCreationBatch:
      type: object
      required:
        - members
      properties:
        members:
          type: array
          minItems: 1
          maxItems: 200
          items:
            $ref: "#/components/schemas/MemberCreation"
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=200,dive
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: The currency in which each `hourlyRate` was entered, as in
            `MemberUpdate`.
          x-oapi-codegen-extra-tags:
            binding: omitnil,iso4217
    MemberUpdate:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=60,singleline
          description: Only for a member without an account.
        role:
          allOf:
            - $ref: "#/components/schemas/Role"
          x-go-type: Role
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=manager staff
        contract:
          allOf:
            - $ref: "#/components/schemas/Contract"
          x-go-type: Contract
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=full_time part_time casual
        weeklyHoursTarget:
          type: number
          format: double
          minimum: 0
          maximum: 168
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=168
        fixedDays:
          type: array
          maxItems: 7
          items:
            type: integer
            minimum: 0
            maximum: 6
          x-oapi-codegen-extra-tags:
            binding: omitnil,max=7,unique,dive,min=0,max=6
        hourlyRate:
          type: integer
          nullable: true
          minimum: 0
          maximum: 100000000
          x-go-type: nullable.Nullable[int]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=100000000
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: The currency in which `hourlyRate` was entered. A team that has
            none takes it. If the team has another, `hourlyRate` fails the rule
            `currency`.
          x-oapi-codegen-extra-tags:
            binding: omitnil,iso4217
        effectiveDate:
          type: string
          format: date
          description: The date from which this update's `weeklyHoursTarget`, `fixedDays`
            and `hourlyRate` apply, each until its next change. Without it they
            correct today's values, for the whole period in which those apply.
            With it, `expected` holds their values on that date. A member has at
            most 100 `terms`.
        skillIds:
          type: array
          maxItems: 20
          items:
            type: string
            format: uuid
          x-go-name: SkillIDs
          x-oapi-codegen-extra-tags:
            binding: omitnil,unique
        shiftLimits:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/ShiftLimit"
          x-oapi-codegen-extra-tags:
            binding: omitnil,unique=ShiftTypeID,dive
        rules:
          $ref: "#/components/schemas/WorkingRuleOverrides"
        startDate:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[civil.Date]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        endDate:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[civil.Date]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        phone:
          type: string
          nullable: true
          maxLength: 40
          pattern: ^[+( ]*([0-9][ ()./-]*){3,17}((x|ext\.?) ?[0-9]+)?$
          description: Stored as typed, such as `+44 (0)20 7946 0958 ext. 12`.
          x-go-type: nullable.Nullable[string]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,max=40,phone
        patternId:
          type: string
          format: uuid
          nullable: true
          description: Null removes the pattern.
          x-go-type: nullable.Nullable[uuid.UUID]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        patternOffsetDays:
          type: integer
          minimum: 0
          maximum: 83
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=83
        worksShifts:
          type: boolean
          description: False applies only to a manager without an hours target. A
            promotion that omits it keeps it true only for a member who has a
            target or a shift.
        rowHidden:
          type: boolean
          description: True applies only while `worksShifts` is false.
        expected:
          $ref: "#/components/schemas/FieldValues"
    MemberLink:
      type: object
      required:
        - joinedMembershipId
      properties:
        joinedMembershipId:
          type: string
          format: uuid
          description: The membership that the person got by joining.
          x-oapi-codegen-extra-tags:
            binding: required
    Colleague:
      type: object
      required:
        - id
        - displayName
        - role
        - hasAccount
        - skillIds
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        hasAccount:
          type: boolean
        skillIds:
          type: array
          maxItems: 20
          items:
            type: string
            format: uuid
          x-go-name: SkillIDs
    ColleagueList:
      type: object
      required:
        - colleagues
      properties:
        colleagues:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/Colleague"
    NotificationKind:
      type: string
      enum:
        - roster_published
        - acknowledgment_reminder
        - leave_requested
        - leave_decided
        - member_joined
        - member_left
        - member_removed
        - shift_request
    PushTokenUpdate:
      type: object
      required:
        - token
      properties:
        token:
          type: string
          maxLength: 1024
          x-oapi-codegen-extra-tags:
            binding: required,max=1024,printascii
    Notification:
      type: object
      required:
        - id
        - teamId
        - teamName
        - kind
        - title
        - body
        - membershipId
        - createdAt
        - readAt
      properties:
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        teamName:
          type: string
        kind:
          $ref: "#/components/schemas/NotificationKind"
        title:
          type: string
        body:
          type: string
        membershipId:
          type: string
          format: uuid
          nullable: true
          description: The member whom a leave request is about.
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
    NotificationList:
      type: object
      required:
        - notifications
      properties:
        notifications:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/Notification"
    NotificationSelection:
      type: object
      required:
        - ids
      properties:
        ids:
          type: array
          maxItems: 100
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            binding: required,max=100
    ShiftSummary:
      type: object
      description: A shift's times and break, with `details` already applied.
      required:
        - shiftTypeId
        - name
        - start
        - end
        - breakMinutes
        - breakStart
      properties:
        shiftTypeId:
          type: string
          format: uuid
        name:
          type: string
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        breakMinutes:
          type: integer
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        details:
          type: object
          allOf:
            - $ref: "#/components/schemas/ShiftDetails"
          nullable: true
          x-go-type: ShiftDetails
          x-omitempty: false
    ShiftChangeKind:
      type: string
      description: A `retimed` shift keeps its name, and a `replaced` one has another.
        `redefined` has a new name and new times that the name does not imply.
        The last two keep their name and times.
      enum:
        - added
        - removed
        - retimed
        - redefined
        - replaced
        - break_changed
        - note_changed
    ShiftChange:
      type: object
      description: "`before` is absent for an added shift and `after` for a removed
        one. A renamed or retimed shift has one `shiftTypeId` on both sides."
      required:
        - kind
        - membershipId
        - date
      properties:
        kind:
          $ref: "#/components/schemas/ShiftChangeKind"
        membershipId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        before:
          $ref: "#/components/schemas/ShiftSummary"
        after:
          $ref: "#/components/schemas/ShiftSummary"
    DayNoteChange:
      type: object
      description: An empty string is no note.
      required:
        - date
        - before
        - after
      properties:
        date:
          type: string
          format: date
        before:
          type: string
        after:
          type: string
    RosterChanges:
      type: object
      required:
        - revision
        - shiftChanges
        - dayNoteChanges
        - timeZoneChanged
      properties:
        revision:
          type: integer
        shiftChanges:
          type: array
          maxItems: 56000
          items:
            $ref: "#/components/schemas/ShiftChange"
        dayNoteChanges:
          type: array
          maxItems: 28
          items:
            $ref: "#/components/schemas/DayNoteChange"
        timeZoneChanged:
          type: boolean
    RosterHistory:
      type: object
      required:
        - startDate
        - endDate
        - snapshots
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        snapshots:
          type: array
          maxItems: 12
          items:
            $ref: "#/components/schemas/Snapshot"
          description: In date order. The first may start before `startDate`.
        holidayCounts:
          type: array
          maxItems: 10000
          items:
            $ref: "#/components/schemas/HolidayCount"
          description: For each member who had a published shift on a public holiday in
            the 365 days before the roster. Omitted when empty.
          x-go-type-skip-optional-pointer: true
    HolidayCount:
      type: object
      required:
        - membershipId
        - count
      properties:
        membershipId:
          type: string
          format: uuid
        count:
          type: integer
    SnapshotMember:
      type: object
      required:
        - id
        - displayName
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        skillIds:
          type: array
          maxItems: 20
          items:
            type: string
            format: uuid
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
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        weeks:
          type: integer
        timeZone:
          type: string
        members:
          type: array
          maxItems: 2000
          items:
            $ref: "#/components/schemas/SnapshotMember"
          description: Everyone who was active or had a shift.
        shiftTypes:
          type: array
          maxItems: 5630
          items:
            $ref: "#/components/schemas/ShiftType"
        assignments:
          type: array
          maxItems: 56000
          items:
            $ref: "#/components/schemas/Assignment"
        dayNotes:
          type: array
          maxItems: 28
          items:
            $ref: "#/components/schemas/DayNote"
        frozenShifts:
          type: array
          maxItems: 28000
          items:
            $ref: "#/components/schemas/FrozenShift"
        skills:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/Skill"
          description: The team's present skills. Omitted when empty.
        specialDates:
          type: array
          maxItems: 28
          items:
            $ref: "#/components/schemas/SpecialDate"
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
        id:
          type: string
          format: uuid
        rosterId:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        version:
          type: integer
        publishedAt:
          type: string
          format: date-time
        publishedBy:
          type: string
          format: uuid
          nullable: true
          description: Null once that user deleted their account.
        snapshot:
          $ref: "#/components/schemas/Snapshot"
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
          items:
            $ref: "#/components/schemas/ShiftChange"
          description: Each date on which the caller's shift differs from
            `acknowledgedVersion` (or else version 1) or from one of the last
            three versions since. Empty for a manager.
        ownNoteChanges:
          type: array
          maxItems: 28
          items:
            $ref: "#/components/schemas/DayNoteChange"
          description: The same for the notes of the dates that the caller works.
        ownLeave:
          type: array
          maxItems: 28
          items:
            $ref: "#/components/schemas/Leave"
          description: The caller's approved leave in the roster's dates, at most one
            entry for each date.
        timeZoneChanged:
          type: boolean
          description: True if the time zone differs from that of one of those versions,
            else absent.
          x-go-type-skip-optional-pointer: true
    PublicationList:
      type: object
      required:
        - publications
      properties:
        publications:
          type: array
          maxItems: 12000
          items:
            $ref: "#/components/schemas/Publication"
    PublishRequest:
      type: object
      required:
        - expectedRevision
      properties:
        expectedRevision:
          type: integer
          minimum: 0
          maximum: 2147483647
          x-oapi-codegen-extra-tags:
            binding: min=0,max=2147483647
    PublishResult:
      allOf:
        - $ref: "#/components/schemas/Publication"
        - type: object
          required:
            - pushFailed
          properties:
            pushFailed:
              type: boolean
              description: The messages are stored, but their push failed and will be retried.
    Acknowledgment:
      type: object
      required:
        - publicationId
        - membershipId
        - acknowledgedAt
      properties:
        publicationId:
          type: string
          format: uuid
        membershipId:
          type: string
          format: uuid
        acknowledgedAt:
          type: string
          format: date-time
    MemberAcknowledgment:
      type: object
      required:
        - membershipId
        - displayName
        - hasAccount
        - acknowledgedAt
      properties:
        membershipId:
          type: string
          format: uuid
        displayName:
          type: string
        hasAccount:
          type: boolean
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
        changedShiftCount:
          type: integer
          description: The member's shifts that differ from the last earlier version that
            they acknowledged, or else from the first. Without an account, from
            the previous version. Omitted when 0.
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
        publicationId:
          type: string
          format: uuid
        rosterId:
          type: string
          format: uuid
        version:
          type: integer
        publishedAt:
          type: string
          format: date-time
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        acknowledgedCount:
          type: integer
        recipientCount:
          type: integer
        nextReminderAt:
          type: string
          format: date-time
          nullable: true
          description: Null when a reminder can be sent now.
        members:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/MemberAcknowledgment"
          description: All active staff. The counts cover those who have an account.
    ReminderResult:
      type: object
      required:
        - recipientCount
        - pushFailed
        - nextReminderAt
      properties:
        recipientCount:
          type: integer
        pushFailed:
          type: boolean
        nextReminderAt:
          type: string
          format: date-time
          nullable: true
    RosterStatus:
      type: string
      enum:
        - draft
        - published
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
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        weeks:
          type: integer
        status:
          $ref: "#/components/schemas/RosterStatus"
        version:
          type: integer
          description: 0 until the first publish.
        revision:
          type: integer
          description: Rises by 1 with each edit.
        publishedAt:
          type: string
          format: date-time
          nullable: true
        publicationId:
          type: string
          format: uuid
          nullable: true
          description: The latest publication.
        acknowledgedCount:
          type: integer
        recipientCount:
          type: integer
          description: Active staff who have an account.
    RosterList:
      type: object
      required:
        - rosters
      properties:
        rosters:
          type: array
          maxItems: 12000
          items:
            $ref: "#/components/schemas/Roster"
    RosterCreation:
      type: object
      required:
        - startDate
        - weeks
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        startDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            binding: required
        weeks:
          type: integer
          minimum: 1
          maximum: 4
          x-oapi-codegen-extra-tags:
            binding: min=1,max=4
    RosterDetail:
      allOf:
        - $ref: "#/components/schemas/Roster"
        - type: object
          required:
            - changeCount
            - assignments
            - boundaryAssignments
            - dayNotes
          properties:
            changeCount:
              type: integer
            assignments:
              type: array
              maxItems: 11200
              items:
                $ref: "#/components/schemas/Assignment"
            boundaryAssignments:
              type: array
              maxItems: 22400
              items:
                $ref: "#/components/schemas/Assignment"
              description: The 28 days before and after this roster, from the working copies
                of other rosters.
            dayNotes:
              type: array
              maxItems: 28
              items:
                $ref: "#/components/schemas/DayNote"
            frozenShifts:
              type: array
              maxItems: 28000
              items:
                $ref: "#/components/schemas/FrozenShift"
              description: Those of this roster, and of the roster in the week before it.
    FrozenShift:
      type: object
      description: A shift type on one date, as it was published when it started.
        These values replace those of the shift type and the time zone, which
        Setup has changed since.
      required:
        - date
        - shiftTypeId
        - name
        - start
        - end
        - breakMinutes
        - breakStart
        - category
        - timeZone
      properties:
        date:
          type: string
          format: date
        shiftTypeId:
          type: string
          format: uuid
        name:
          type: string
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        breakMinutes:
          type: integer
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        category:
          $ref: "#/components/schemas/ShiftCategory"
        timeZone:
          type: string
    RosterState:
      type: object
      required:
        - revision
        - status
        - changeCount
      properties:
        revision:
          type: integer
        status:
          $ref: "#/components/schemas/RosterStatus"
        changeCount:
          type: integer
          description: Differences from the latest publication; 0 before the first.
    EditResult:
      allOf:
        - $ref: "#/components/schemas/RosterState"
        - type: object
          required:
            - previousRevision
            - shiftCounts
          properties:
            previousRevision:
              type: integer
              description: The revision that the request found. Equals `revision` after a
                no-op.
            shiftCounts:
              type: array
              maxItems: 5600
              items:
                $ref: "#/components/schemas/ShiftCount"
              description: How many people now work each shift that the edit assigns.
    ShiftCount:
      type: object
      required:
        - date
        - shiftTypeId
        - assignedCount
      properties:
        date:
          type: string
          format: date
        shiftTypeId:
          type: string
          format: uuid
        assignedCount:
          type: integer
    Assignment:
      type: object
      required:
        - membershipId
        - date
        - shiftTypeId
      properties:
        membershipId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        shiftTypeId:
          type: string
          format: uuid
        details:
          type: object
          allOf:
            - $ref: "#/components/schemas/ShiftDetails"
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
          x-oapi-codegen-extra-tags:
            binding: omitnil,clocktime
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags:
            binding: omitnil,clocktime
        breakMinutes:
          type: integer
          minimum: 0
          maximum: 1439
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=1439
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          description: Null joins the parts of a split shift type.
          x-go-type: nullable.Nullable[string]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,clocktime
        note:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            binding: omitempty,max=200,singleline
    AssignmentList:
      type: object
      required:
        - assignments
      properties:
        assignments:
          type: array
          maxItems: 11200
          items:
            $ref: "#/components/schemas/Assignment"
    AssignmentChange:
      type: object
      description: A compare-and-set on one cell. Null is an empty cell.
      required:
        - membershipId
        - date
        - expectedShiftTypeId
        - shiftTypeId
      properties:
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        date:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            binding: required
        expectedShiftTypeId:
          type: string
          format: uuid
          nullable: true
        shiftTypeId:
          type: string
          format: uuid
          nullable: true
        details:
          type: object
          allOf:
            - $ref: "#/components/schemas/ShiftDetails"
          nullable: true
          description: Absent or null for a shift with its shift type's values.
          x-go-type: ShiftDetails
          x-omitempty: false
        expectedDetails:
          type: object
          allOf:
            - $ref: "#/components/schemas/ShiftDetails"
          nullable: true
          description: Not compared if absent.
          x-go-type: nullable.Nullable[ShiftDetails]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil
    RosterEdit:
      type: object
      properties:
        changes:
          type: array
          maxItems: 5600
          items:
            $ref: "#/components/schemas/AssignmentChange"
          x-oapi-codegen-extra-tags:
            binding: max=5600,dive
        noteChanges:
          type: array
          maxItems: 28
          items:
            $ref: "#/components/schemas/NoteChange"
          x-oapi-codegen-extra-tags:
            binding: max=28,dive
        addedLeave:
          $ref: "#/components/schemas/SickLeave"
        removedLeave:
          $ref: "#/components/schemas/SickLeave"
        expectedVersion:
          type: integer
          description: Refuses the edit if the roster's `version` differs. Undo and
            Discard send it.
        allowArchivedShiftTypes:
          type: boolean
          description: For an edit that moves a shift or puts one back.
    NoteChange:
      type: object
      description: A compare-and-set on one day's note. Empty text is no note.
      required:
        - date
        - expectedText
        - text
      properties:
        date:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            binding: required
        expectedText:
          type: string
        text:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            binding: max=200,nonul
    SickLeave:
      type: object
      description: Approved sick leave. Adding it expects no other approved sick leave
        on its dates, and removing it expects the entry to be unchanged.
      required:
        - id
        - membershipId
        - startDate
        - endDate
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        startDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            binding: required
        endDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            binding: required
        hours:
          type: number
          format: double
          minimum: 0
          description: The hours of the shifts missed. Without it, the entry has the
            default hours.
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0
    DayNote:
      type: object
      required:
        - date
        - text
      properties:
        date:
          type: string
          format: date
        text:
          type: string
    ShiftCategory:
      type: string
      enum:
        - morning
        - evening
        - night
        - other
    ShiftColour:
      type: string
      enum:
        - amber
        - teal
        - indigo
        - pink
        - sky
        - green
        - violet
        - coral
    ShiftType:
      type: object
      required:
        - id
        - teamId
        - name
        - label
        - start
        - end
        - breakMinutes
        - breakStart
        - colour
        - unpopular
        - category
        - requiredCounts
        - requiredSkillId
        - skillMinimums
        - archived
      properties:
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        name:
          type: string
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          description: An end before the start means overnight.
        label:
          type: string
          description: The 1 to 3 characters on its chips.
        breakMinutes:
          type: integer
          description: Unpaid.
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          description: Set for a split shift, whose second part starts `breakMinutes` later.
        colour:
          $ref: "#/components/schemas/ShiftColour"
        unpopular:
          type: boolean
        category:
          $ref: "#/components/schemas/ShiftCategory"
        requiredCounts:
          type: array
          maxItems: 7
          items:
            type: integer
          description: People required on each weekday, from Sunday.
        requiredSkillId:
          type: string
          format: uuid
          nullable: true
          description: The skill that everyone on the shift needs.
        skillMinimums:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/SkillMinimum"
        archived:
          type: boolean
    SkillMinimum:
      type: object
      description: At least `count` of the people on a shift have the skill.
      required:
        - skillId
        - count
      properties:
        skillId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        count:
          type: integer
          minimum: 1
          maximum: 200
          x-oapi-codegen-extra-tags:
            binding: min=1,max=200
    ShiftTypeList:
      type: object
      required:
        - shiftTypes
      properties:
        shiftTypes:
          type: array
          maxItems: 1000
          items:
            $ref: "#/components/schemas/ShiftType"
    ShiftTypeCreation:
      type: object
      required:
        - name
        - start
        - end
        - colour
        - unpopular
        - category
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=60,singleline
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags:
            binding: required,clocktime
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags:
            binding: required,clocktime
        colour:
          allOf:
            - $ref: "#/components/schemas/ShiftColour"
          x-go-type: ShiftColour
          x-oapi-codegen-extra-tags:
            binding: required,oneof=amber teal indigo pink sky green violet coral
        unpopular:
          type: boolean
        category:
          allOf:
            - $ref: "#/components/schemas/ShiftCategory"
          x-go-type: ShiftCategory
          x-oapi-codegen-extra-tags:
            binding: required,oneof=morning evening night other
        requiredCounts:
          type: array
          minItems: 7
          maxItems: 7
          items:
            type: integer
            minimum: 0
            maximum: 200
          x-oapi-codegen-extra-tags:
            binding: omitnil,len=7,dive,min=0,max=200
        label:
          type: string
          minLength: 1
          description: 1 to 3 characters, not counting combining marks. Suggested from the
            name if absent.
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=12,singleline
        breakMinutes:
          type: integer
          minimum: 0
          maximum: 1439
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=1439
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,clocktime
        requiredSkillId:
          type: string
          format: uuid
          nullable: true
        skillMinimums:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/SkillMinimum"
          x-oapi-codegen-extra-tags:
            binding: omitnil,max=20,unique=SkillID,dive
    ShiftTypeCreationBatch:
      type: object
      required:
        - shiftTypes
      properties:
        shiftTypes:
          type: array
          minItems: 1
          maxItems: 30
          items:
            $ref: "#/components/schemas/ShiftTypeCreation"
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=30,dive
    ShiftTypeUpdate:
      type: object
      properties:
        expected:
          $ref: "#/components/schemas/FieldValues"
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=60,singleline
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags:
            binding: omitnil,clocktime
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          x-oapi-codegen-extra-tags:
            binding: omitnil,clocktime
        colour:
          allOf:
            - $ref: "#/components/schemas/ShiftColour"
          x-go-type: ShiftColour
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=amber teal indigo pink sky green violet coral
        unpopular:
          type: boolean
        category:
          allOf:
            - $ref: "#/components/schemas/ShiftCategory"
          x-go-type: ShiftCategory
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=morning evening night other
        requiredCounts:
          type: array
          minItems: 7
          maxItems: 7
          items:
            type: integer
            minimum: 0
            maximum: 200
          x-oapi-codegen-extra-tags:
            binding: omitnil,len=7,dive,min=0,max=200
        label:
          type: string
          minLength: 1
          description: 1 to 3 characters, not counting combining marks.
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=12,singleline
        breakMinutes:
          type: integer
          minimum: 0
          maximum: 1439
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=1439
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,clocktime
        requiredSkillId:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[uuid.UUID]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        skillMinimums:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/SkillMinimum"
          x-oapi-codegen-extra-tags:
            binding: omitnil,max=20,unique=SkillID,dive
    RequiredCountsUpdate:
      type: object
      required:
        - changes
      properties:
        changes:
          type: array
          minItems: 1
          maxItems: 30
          items:
            $ref: "#/components/schemas/RequiredCountsChange"
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=30,unique=ShiftTypeID,dive
        expected:
          $ref: "#/components/schemas/FieldValues"
    RequiredCountsChange:
      type: object
      required:
        - shiftTypeId
        - requiredCounts
        - requiredSkillId
        - skillMinimums
      properties:
        shiftTypeId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        requiredCounts:
          type: array
          minItems: 7
          maxItems: 7
          items:
            type: integer
            minimum: 0
            maximum: 200
          x-oapi-codegen-extra-tags:
            binding: required,len=7,dive,min=0,max=200
        requiredSkillId:
          type: string
          format: uuid
          nullable: true
        skillMinimums:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/SkillMinimum"
          x-oapi-codegen-extra-tags:
            binding: unique=SkillID,dive
    Pattern:
      type: object
      required:
        - id
        - teamId
        - name
        - cycle
        - anchorDate
      properties:
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        name:
          type: string
        cycle:
          type: array
          maxItems: 84
          items:
            type: string
            format: uuid
            nullable: true
          description: A shift type id for each day; null is a day off.
        anchorDate:
          type: string
          format: date
    PatternList:
      type: object
      required:
        - patterns
      properties:
        patterns:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/Pattern"
    PatternCreation:
      type: object
      required:
        - name
        - cycle
        - anchorDate
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=60,singleline
        cycle:
          type: array
          minItems: 1
          maxItems: 84
          items:
            type: string
            format: uuid
            nullable: true
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=84
        anchorDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            binding: required
    PatternUpdate:
      type: object
      properties:
        expected:
          $ref: "#/components/schemas/FieldValues"
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=60,singleline
        cycle:
          type: array
          minItems: 1
          maxItems: 84
          items:
            type: string
            format: uuid
            nullable: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=84
        anchorDate:
          type: string
          format: date
    MemberPatternsUpdate:
      type: object
      required:
        - changes
      properties:
        changes:
          type: array
          minItems: 1
          maxItems: 200
          items:
            $ref: "#/components/schemas/MemberPatternChange"
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=200,unique=MembershipID,dive
        expected:
          $ref: "#/components/schemas/FieldValues"
    MemberPatternChange:
      type: object
      required:
        - membershipId
        - patternId
      properties:
        membershipId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        patternId:
          type: string
          format: uuid
          nullable: true
          description: Null removes the pattern.
        offsetDays:
          type: integer
          minimum: 0
          maximum: 83
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=83
    ShiftRequestKind:
      type: string
      enum:
        - offer
        - swap
        - claim
    ShiftRequestStatus:
      type: string
      enum:
        - open
        - accepted
        - completed
        - declined
        - withdrawn
        - lapsed
    LapseReason:
      type: string
      description: "`lapseMember` got the shift (`shift_reassigned`), got another
        shift on that date (`member_double_booked`), left the team
        (`member_left`) or was unlinked from their account (`member_unlinked`).
        `shift_not_needed` follows a change to Setup."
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
      description: "`open` waits for a colleague and `accepted` for a manager, whose
        approval publishes the change and makes it `completed`. A claim starts
        as `accepted`. `colleague` is the other side of a swap or the taker of
        an offer. `holder` and `swapHolder` hold `shift` and `swapShift`, or
        held them when the request closed. A request that lapsed before reasons
        were stored has no `lapseReason` and no holders."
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
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        rosterId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/ShiftRequestKind"
        status:
          $ref: "#/components/schemas/ShiftRequestStatus"
        requester:
          $ref: "#/components/schemas/SnapshotMember"
        colleague:
          $ref: "#/components/schemas/SnapshotMember"
        date:
          type: string
          format: date
        shift:
          $ref: "#/components/schemas/ShiftSummary"
        swapDate:
          type: string
          format: date
        swapShift:
          $ref: "#/components/schemas/ShiftSummary"
        holder:
          $ref: "#/components/schemas/SnapshotMember"
        swapHolder:
          $ref: "#/components/schemas/SnapshotMember"
        lapseReason:
          $ref: "#/components/schemas/LapseReason"
        lapseMember:
          $ref: "#/components/schemas/SnapshotMember"
        isNobodyFree:
          type: boolean
          description: No colleague could take the offer when it last opened, so managers
            were told.
        changes:
          type: array
          maxItems: 4
          items:
            $ref: "#/components/schemas/AssignmentChange"
          description: The batch that approval applies, derived from the published
            version; empty unless `accepted`.
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
    ShiftRequestList:
      type: object
      required:
        - shiftRequests
      properties:
        shiftRequests:
          type: array
          maxItems: 2000
          items:
            $ref: "#/components/schemas/ShiftRequest"
    ShiftRequestOverview:
      type: object
      required:
        - shiftRequests
        - shiftTypes
      properties:
        shiftRequests:
          type: array
          maxItems: 2000
          items:
            $ref: "#/components/schemas/ShiftRequest"
        shiftTypes:
          type: array
          maxItems: 1000
          items:
            $ref: "#/components/schemas/ShiftType"
          description: As Setup has them now. A shift can be claimed while the published
            version has fewer people on it than these require, or lacks a skill
            that the claimant has.
        skillIds:
          type: array
          maxItems: 20
          items:
            type: string
            format: uuid
          description: The caller's skills. Omitted when empty.
          x-go-name: SkillIDs
          x-go-type-skip-optional-pointer: true
        excludedShiftTypeIds:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
          description: The caller cannot take a shift of these types. Omitted when empty.
          x-go-name: ExcludedShiftTypeIDs
          x-go-type-skip-optional-pointer: true
        excludedDates:
          type: array
          maxItems: 1000
          items:
            type: string
            format: date
          description: The caller cannot take a shift on these published dates. Omitted
            when empty.
          x-go-type-skip-optional-pointer: true
    ShiftRequestApproval:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        expectedColleagueId:
          type: string
          format: uuid
    ShiftRequestApprovalBatch:
      type: object
      required:
        - approvals
      properties:
        approvals:
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: "#/components/schemas/ShiftRequestApproval"
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=100,unique=ID,dive
    ShiftRequestCreation:
      type: object
      required:
        - kind
        - date
        - shiftTypeId
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        kind:
          allOf:
            - $ref: "#/components/schemas/ShiftRequestKind"
          x-go-type: ShiftRequestKind
          x-oapi-codegen-extra-tags:
            binding: required,oneof=offer swap claim
        date:
          type: string
          format: date
          x-oapi-codegen-extra-tags:
            binding: required
        shiftTypeId:
          type: string
          format: uuid
          description: The caller's published shift on `date`, or the open shift that they
            claim.
          x-oapi-codegen-extra-tags:
            binding: required
        colleagueId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required_if=Kind swap
        swapDate:
          type: string
          format: date
          description: The date of the colleague's shift, in the same roster.
          x-oapi-codegen-extra-tags:
            binding: required_if=Kind swap
    Skill:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
    SkillList:
      type: object
      required:
        - skills
      properties:
        skills:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/Skill"
    SkillCreation:
      type: object
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=60,singleline
        membershipIds:
          type: array
          maxItems: 200
          items:
            type: string
            format: uuid
          description: The members who have the skill.
          x-go-name: MembershipIDs
    SkillCreationBatch:
      type: object
      required:
        - names
      properties:
        names:
          type: array
          minItems: 1
          maxItems: 20
          items:
            type: string
            minLength: 1
            maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: required,min=1,dive,min=1,max=60,singleline
    SkillUpdate:
      type: object
      properties:
        expected:
          $ref: "#/components/schemas/FieldValues"
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=60,singleline
        addedMembershipIds:
          type: array
          maxItems: 200
          items:
            type: string
            format: uuid
          x-go-name: AddedMembershipIDs
        removedMembershipIds:
          type: array
          maxItems: 200
          items:
            type: string
            format: uuid
          x-go-name: RemovedMembershipIDs
    SkillOrder:
      type: object
      required:
        - skillIds
      properties:
        skillIds:
          type: array
          maxItems: 20
          items:
            type: string
            format: uuid
          x-go-name: SkillIDs
        expected:
          $ref: "#/components/schemas/FieldValues"
    SpecialDate:
      type: object
      required:
        - date
        - name
        - isPublicHoliday
        - requiredCounts
      properties:
        date:
          type: string
          format: date
        name:
          type: string
          description: May be empty.
        isPublicHoliday:
          type: boolean
        requiredCounts:
          type: array
          maxItems: 30
          items:
            $ref: "#/components/schemas/SpecialDateCount"
          description: By `shiftTypeId`. A shift type that is not listed needs the people
            of that weekday.
    SpecialDateCount:
      type: object
      required:
        - shiftTypeId
        - count
      properties:
        shiftTypeId:
          type: string
          format: uuid
        count:
          type: integer
          minimum: 0
          maximum: 200
          description: 0 is closed.
          x-oapi-codegen-extra-tags:
            binding: min=0,max=200
    SpecialDateList:
      type: object
      required:
        - specialDates
      properties:
        specialDates:
          type: array
          maxItems: 2000
          items:
            $ref: "#/components/schemas/SpecialDate"
    SpecialDateUpdate:
      type: object
      properties:
        expected:
          $ref: "#/components/schemas/FieldValues"
        name:
          type: string
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: omitnil,max=60,singleline
        isPublicHoliday:
          type: boolean
        requiredCounts:
          type: array
          maxItems: 30
          items:
            $ref: "#/components/schemas/SpecialDateCount"
          x-oapi-codegen-extra-tags:
            binding: omitnil,unique=ShiftTypeID,dive
    Role:
      type: string
      enum:
        - manager
        - staff
    Plan:
      type: string
      enum:
        - free
        - pro
    Store:
      type: string
      enum:
        - app_store
        - google_play
    Team:
      type: object
      description: A team as the caller sees it. It holds nothing secret, so the app
        caches it.
      required:
        - id
        - name
        - timeZone
        - plan
        - proUntil
        - createdAt
        - membershipId
        - role
        - memberCount
        - rules
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timeZone:
          type: string
          description: An IANA time zone name.
        plan:
          allOf:
            - $ref: "#/components/schemas/Plan"
          x-go-type: Plan
          description: "`pro` while `proUntil` is the team's today or later."
        proUntil:
          type: string
          format: date
          nullable: true
        createdAt:
          type: string
          format: date-time
        membershipId:
          type: string
          format: uuid
          description: The caller's membership.
        role:
          $ref: "#/components/schemas/Role"
        memberCount:
          type: integer
        rules:
          $ref: "#/components/schemas/WorkingRules"
        worksShifts:
          type: boolean
          description: The caller's `Member.worksShifts`. Omitted when false.
          x-go-type-skip-optional-pointer: true
        onlyManager:
          type: boolean
          description: Whether the caller is the only manager, and so cannot leave.
            Omitted when false.
          x-go-type-skip-optional-pointer: true
        paysForPro:
          type: boolean
          description: Whether the caller bought the team's running subscription. Omitted
            when false.
          x-go-type-skip-optional-pointer: true
    TeamDetail:
      allOf:
        - $ref: "#/components/schemas/Team"
        - type: object
          properties:
            inviteCode:
              type: string
              description: For managers only.
            quota:
              $ref: "#/components/schemas/Quota"
            currency:
              type: string
              description: An ISO 4217 code. For managers only, and omitted until one is set.
            weeklyBudget:
              type: integer
              description: In the minor unit of `currency`. For managers only, and omitted if
                there is none.
    Quota:
      type: object
      description: This month's publishes. For managers only.
      required:
        - month
        - usedCount
        - limit
        - resetsOn
      properties:
        month:
          type: string
          description: "`YYYY-MM` in the team's time zone."
        usedCount:
          type: integer
        limit:
          type: integer
          nullable: true
          description: Null on Pro.
        resetsOn:
          type: string
          format: date
    TeamList:
      type: object
      required:
        - teams
      properties:
        teams:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/Team"
    TeamCreation:
      type: object
      required:
        - name
        - timeZone
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        name:
          type: string
          minLength: 2
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: required,min=2,max=60,singleline
        timeZone:
          type: string
          x-oapi-codegen-extra-tags:
            binding: required,timezone
    TeamUpdate:
      type: object
      properties:
        expected:
          $ref: "#/components/schemas/FieldValues"
        name:
          type: string
          minLength: 2
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=2,max=60,singleline
        timeZone:
          type: string
          x-oapi-codegen-extra-tags:
            binding: omitnil,timezone
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: "Stored rates and the budget keep their decimal values: 1200.00 USD
            becomes 1200 JPY. If one would have to be rounded, the field fails
            the rule `fraction_digits`."
          x-oapi-codegen-extra-tags:
            binding: omitnil,iso4217
        weeklyBudget:
          type: integer
          nullable: true
          minimum: 0
          maximum: 1000000000000
          description: In the minor unit of the currency that the team has after this
            update.
          x-go-type: nullable.Nullable[int]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=1000000000000
    JoinRequest:
      type: object
      required:
        - code
      properties:
        code:
          type: string
          maxLength: 64
          description: Case, spaces and hyphens are ignored.
          x-oapi-codegen-extra-tags:
            binding: required,max=64,nonul
    Receipt:
      type: object
      required:
        - store
        - token
      properties:
        store:
          allOf:
            - $ref: "#/components/schemas/Store"
          x-go-type: Store
          x-oapi-codegen-extra-tags:
            binding: required,oneof=app_store google_play
        token:
          type: string
          maxLength: 20000
          description: An App Store signed transaction or a Google Play purchase token.
          x-oapi-codegen-extra-tags:
            binding: required,max=20000,printascii
    ShiftGroup:
      type: object
      description: The members who have the same shift, with its details and frozen
        values applied.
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
        date:
          type: string
          format: date
        timeZone:
          type: string
        name:
          type: string
        label:
          type: string
        colour:
          $ref: "#/components/schemas/ShiftColour"
        category:
          $ref: "#/components/schemas/ShiftCategory"
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        breakMinutes:
          type: integer
        breakStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        note:
          type: string
        isPublicHoliday:
          type: boolean
          description: By the team's present special dates.
        membershipIds:
          type: array
          maxItems: 2000
          items:
            type: string
            format: uuid
          x-go-name: MembershipIDs
    RosterPeriod:
      type: object
      description: The part of a roster that lies in the requested dates.
      required:
        - rosterId
        - startDate
        - endDate
        - isPublished
        - unpublishedChangeCount
      properties:
        rosterId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        isPublished:
          type: boolean
          description: Whether the roster has any version.
        unpublishedChangeCount:
          type: integer
          description: The shifts on these dates that a publish would add, change or remove.
    PublishedShiftPage:
      type: object
      required:
        - shiftGroups
        - rosterPeriods
        - nextStartDate
      properties:
        shiftGroups:
          type: array
          maxItems: 61000
          items:
            $ref: "#/components/schemas/ShiftGroup"
          description: In date order.
        rosterPeriods:
          type: array
          maxItems: 54
          items:
            $ref: "#/components/schemas/RosterPeriod"
          description: In date order. Empty if `membershipId` is given.
        nextStartDate:
          type: string
          format: date
          nullable: true
    WorkingRules:
      type: object
      description: A rule that is null is off.
      required:
        - minRestHours
        - minRestHoursAfterNights
        - maxConsecutiveDays
        - maxConsecutiveNights
        - maxHoursInSevenDays
        - maxShiftHours
        - maxWeekendsInFour
        - minConsecutiveDays
        - minConsecutiveDaysOff
      properties:
        minRestHours:
          type: number
          format: double
          nullable: true
          description: Between two shifts.
        minRestHoursAfterNights:
          type: number
          format: double
          nullable: true
          description: From two or more nights in a row to the next shift that is not a
            night.
        maxConsecutiveDays:
          type: integer
          nullable: true
        maxConsecutiveNights:
          type: integer
          nullable: true
        maxHoursInSevenDays:
          type: number
          format: double
          nullable: true
          description: Paid hours of the shifts that start on any seven consecutive dates.
        maxShiftHours:
          type: number
          format: double
          nullable: true
          description: Paid hours of one shift.
        maxWeekendsInFour:
          type: integer
          nullable: true
          description: Weekends with a shift, in any four.
        minConsecutiveDays:
          type: integer
          nullable: true
        minConsecutiveDaysOff:
          type: integer
          nullable: true
    WorkingRuleOverrides:
      type: object
      description: Replaces the `WorkingRules` that are present, one by one. Null
        turns a rule off.
      properties:
        minRestHours:
          type: number
          nullable: true
          minimum: 1
          maximum: 48
          x-go-type: nullable.Nullable[float64]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=48
        minRestHoursAfterNights:
          type: number
          nullable: true
          minimum: 1
          maximum: 168
          x-go-type: nullable.Nullable[float64]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=168
        maxConsecutiveDays:
          type: integer
          nullable: true
          minimum: 1
          maximum: 28
          x-go-type: nullable.Nullable[int]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=28
        maxConsecutiveNights:
          type: integer
          nullable: true
          minimum: 1
          maximum: 28
          x-go-type: nullable.Nullable[int]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=28
        maxHoursInSevenDays:
          type: number
          nullable: true
          minimum: 1
          maximum: 168
          x-go-type: nullable.Nullable[float64]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=168
        maxShiftHours:
          type: number
          nullable: true
          minimum: 1
          maximum: 24
          x-go-type: nullable.Nullable[float64]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=24
        maxWeekendsInFour:
          type: integer
          nullable: true
          minimum: 0
          maximum: 4
          x-go-type: nullable.Nullable[int]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=4
        minConsecutiveDays:
          type: integer
          nullable: true
          minimum: 1
          maximum: 7
          x-go-type: nullable.Nullable[int]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=7
        minConsecutiveDaysOff:
          type: integer
          nullable: true
          minimum: 1
          maximum: 7
          x-go-type: nullable.Nullable[int]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=7
    WorkingRulesUpdate:
      type: object
      required:
        - rules
      properties:
        rules:
          $ref: "#/components/schemas/WorkingRuleOverrides"
        expected:
          $ref: "#/components/schemas/FieldValues"
