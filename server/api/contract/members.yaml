paths:
  /teams/{teamId}/membership:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    delete:
      tags: [Members]
      operationId: leaveTeam
      summary: End the caller's membership
      description: 409 `last_manager`.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/colleagues:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Members]
      operationId: listColleagues
      summary: List active members' names, roles and skills
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ColleagueList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/members:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Members]
      operationId: listMembers
      summary: List members by name, former ones included
      description: Managers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Members]
      operationId: createMembers
      x-max-body-bytes: 262144
      summary: Add staff by name
      description: Managers only. Returns the added members.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberCreationBatch' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/members/{membershipId}:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/membershipIdParameter' }
    patch:
      tags: [Members]
      operationId: updateMember
      summary: Update a member
      description:
        Managers only. 409 `stale_record`; 409 `last_manager`; 409 `account_required` when promoting a member who
        has no account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Members]
      operationId: removeMember
      summary: Remove a member and their assignments that have not started
      description:
        Managers only. Replaces the team's invite code, and tells the member. Someone who had left
        can no longer rejoin. 409 `last_manager`.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/members/{membershipId}/entry:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/membershipIdParameter' }
    delete:
      tags: [Members]
      operationId: deleteMember
      summary: Erase a member with their draft assignments, leave and availability
      description: Managers only. 409 `member_in_use` unless the member is `deletable`.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/members/{membershipId}/restore:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/membershipIdParameter' }
    post:
      tags: [Members]
      operationId: restoreMember
      summary: Restore a former member as staff
      description:
        Managers only. Their cleared assignments that have not started return to each roster that
        has not been published since, as they do when someone who left rejoins. An `endDate` that has
        passed is removed.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/members/{membershipId}/link:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/membershipIdParameter' }
    post:
      tags: [Members]
      operationId: linkMember
      summary: Give a name-only member the account of someone who joined
      description:
        Managers only. The joiner's records move to this membership. 409 `invalid_link`; 409
        `link_conflict` names colliding assignments.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberLink' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Members]
      operationId: unlinkMember
      summary: Move the linked account to a membership of its own
      description:
        Managers only. Returns the name-only member. The account gets its work settings back, and
        the leave, availability and shift requests that it brought or entered itself. 409 `invalid_link`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/members/{membershipId}/assignments:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
      - { $ref: '#/components/parameters/membershipIdParameter' }
    get:
      tags: [Members]
      operationId: listMemberAssignments
      summary: List a member's working-copy assignments in a date range
      description: Managers only. Names the shifts that leave would affect.
      parameters:
        - name: startDate
          in: query
          required: true
          schema: { type: string, format: date }
        - name: endDate
          in: query
          required: true
          schema: { type: string, format: date }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Contract:
      type: string
      enum: [full_time, part_time, casual]
    MemberStatus:
      type: string
      description:
        Someone who `left` can rejoin by invite code, unless their `endDate` has passed. Someone who was
        `removed` must be restored.
      enum: [active, left, removed]
    Member:
      type: object
      description: '`weeklyHoursTarget`, `fixedDays` and `hourlyRate` are the `terms` in effect today.'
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
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        userId:
          type: string
          format: uuid
          nullable: true
          description: Null for a member who was added by name, or who deleted their account.
        displayName: { type: string }
        email: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        contract: { $ref: '#/components/schemas/Contract' }
        weeklyHoursTarget:
          type: number
          format: double
          description: 0 means no target.
        fixedDays:
          type: array
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 6 }
          description: 0 is Sunday. Empty means any day.
        hourlyRate:
          type: integer
          nullable: true
          description: In the minor unit of the team's currency.
        terms:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/Terms' }
          description: In date order. Each entry is in effect until the next.
        skillIds:
          type: array
          maxItems: 20
          items: { type: string, format: uuid }
          description: Sorted by id.
          x-go-name: SkillIDs
        shiftLimits:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/ShiftLimit' }
          description: Sorted by `shiftTypeId`.
        rules: { $ref: '#/components/schemas/WorkingRuleOverrides' }
        startDate: { type: string, format: date, nullable: true }
        endDate:
          type: string
          format: date
          nullable: true
          description:
            The last day of employment. After it, once their last published shift is over, `status`
            becomes `left`. The team's only manager stays until there is another.
        phone: { type: string, nullable: true }
        patternId: { type: string, format: uuid, nullable: true }
        patternOffsetDays: { type: integer }
        worksShifts:
          type: boolean
          description: Always true for staff, and for a manager with an hours target.
        rowHidden:
          type: boolean
          description: Whether rosters in which they have no shift omit their row. Never true with `worksShifts`.
        status: { $ref: '#/components/schemas/MemberStatus' }
        active: { type: boolean, description: Whether `status` is `active`. }
        linked:
          type: boolean
          description: Whether a manager linked this name-only entry to an account, so that it can be unlinked.
        deletable:
          type: boolean
          description: Whether the member has no account, and never had a link or a published shift.
        hasPublishedShifts:
          type: boolean
          description: Whether any version of a roster has given them a shift. Omitted when false.
          x-go-type-skip-optional-pointer: true
        joinedOn: { type: string, format: date }
        leftOn:
          type: string
          format: date
          nullable: true
          description: The day on which a former member left or was removed, if it is known.
    Terms:
      type: object
      required: [effectiveDate, weeklyHoursTarget, fixedDays, hourlyRate]
      properties:
        effectiveDate:
          type: string
          format: date
          nullable: true
          description: Null in the first entry.
        weeklyHoursTarget: { type: number, format: double }
        fixedDays:
          type: array
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 6 }
        hourlyRate: { type: integer, nullable: true }
    ShiftLimit:
      type: object
      required: [shiftTypeId, maxCount]
      properties:
        shiftTypeId: { type: string, format: uuid }
        maxCount:
          type: integer
          minimum: 0
          maximum: 28
          description: The most shifts of this type in any 28 days. 0 means never.
          x-oapi-codegen-extra-tags: { binding: 'min=0,max=28' }
    MemberList:
      type: object
      required: [members]
      properties:
        members:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/Member' }
    MemberCreation:
      type: object
      description:
        Defaults to full-time with no hours target. With the caller's own membership id, it gives them
        its skills and, if they have no phone or terms yet, its other settings.
      required: [displayName]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=60,singleline' }
        contract:
          allOf:
            - { $ref: '#/components/schemas/Contract' }
          x-go-type: Contract
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=full_time part_time casual' }
        weeklyHoursTarget:
          type: number
          format: double
          minimum: 0
          maximum: 168
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=168' }
        phone:
          type: string
          maxLength: 40
          pattern: '^[+( ]*([0-9][ ()./-]*){3,17}((x|ext\.?) ?[0-9]+)?$'
          x-oapi-codegen-extra-tags: { binding: 'omitnil,max=40,phone' }
        hourlyRate:
          type: integer
          minimum: 0
          maximum: 100000000
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=100000000' }
        skillNames:
          type: array
          maxItems: 20
          items: { type: string, minLength: 1, maxLength: 60 }
          description: Matched to the team's skills whatever their case. Those that it lacks are created.
          x-oapi-codegen-extra-tags: { binding: 'dive,min=1,max=60,singleline' }
    MemberCreationBatch:
      type: object
      required: [members]
      properties:
        members:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: '#/components/schemas/MemberCreation' }
          x-oapi-codegen-extra-tags: { binding: 'required,min=1,max=200,dive' }
        currency:
          type: string
          pattern: '^[A-Z]{3}$'
          description: The currency in which each `hourlyRate` was entered, as in `MemberUpdate`.
          x-oapi-codegen-extra-tags: { binding: 'omitnil,iso4217' }
    MemberUpdate:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=60,singleline' }
          description: Only for a member without an account.
        role:
          allOf:
            - { $ref: '#/components/schemas/Role' }
          x-go-type: Role
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=manager staff' }
        contract:
          allOf:
            - { $ref: '#/components/schemas/Contract' }
          x-go-type: Contract
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=full_time part_time casual' }
        weeklyHoursTarget:
          type: number
          format: double
          minimum: 0
          maximum: 168
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=168' }
        fixedDays:
          type: array
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 6 }
          x-oapi-codegen-extra-tags: { binding: 'omitnil,max=7,unique,dive,min=0,max=6' }
        hourlyRate:
          type: integer
          nullable: true
          minimum: 0
          maximum: 100000000
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=100000000' }
        currency:
          type: string
          pattern: '^[A-Z]{3}$'
          description:
            The currency in which `hourlyRate` was entered. A team that has none takes it. If the
            team has another, `hourlyRate` fails the rule `currency`.
          x-oapi-codegen-extra-tags: { binding: 'omitnil,iso4217' }
        effectiveDate:
          type: string
          format: date
          description:
            The date from which this update's `weeklyHoursTarget`, `fixedDays` and `hourlyRate` apply,
            each until its next change. Without it they correct today's values, for the whole period
            in which those apply. With it, `expected` holds their values on that date. A member has at most
            100 `terms`.
        skillIds:
          type: array
          maxItems: 20
          items: { type: string, format: uuid }
          x-go-name: SkillIDs
          x-oapi-codegen-extra-tags: { binding: 'omitnil,unique' }
        shiftLimits:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/ShiftLimit' }
          x-oapi-codegen-extra-tags: { binding: 'omitnil,unique=ShiftTypeID,dive' }
        rules: { $ref: '#/components/schemas/WorkingRuleOverrides' }
        startDate:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[civil.Date]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        endDate:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[civil.Date]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        phone:
          type: string
          nullable: true
          maxLength: 40
          pattern: '^[+( ]*([0-9][ ()./-]*){3,17}((x|ext\.?) ?[0-9]+)?$'
          description: Stored as typed, such as `+44 (0)20 7946 0958 ext. 12`.
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,max=40,phone' }
        patternId:
          type: string
          format: uuid
          nullable: true
          description: Null removes the pattern.
          x-go-type: nullable.Nullable[uuid.UUID]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        patternOffsetDays:
          type: integer
          minimum: 0
          maximum: 83
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=83' }
        worksShifts:
          type: boolean
          description:
            False applies only to a manager without an hours target. A promotion that omits it keeps
            it true only for a member who has a target or a shift.
        rowHidden: { type: boolean, description: True applies only while `worksShifts` is false. }
        expected: { $ref: '#/components/schemas/FieldValues' }
    MemberLink:
      type: object
      required: [joinedMembershipId]
      properties:
        joinedMembershipId:
          type: string
          format: uuid
          description: The membership that the person got by joining.
          x-oapi-codegen-extra-tags: { binding: required }
    Colleague:
      type: object
      required: [id, displayName, role, hasAccount, skillIds]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        hasAccount: { type: boolean }
        skillIds:
          type: array
          maxItems: 20
          items: { type: string, format: uuid }
          x-go-name: SkillIDs
    ColleagueList:
      type: object
      required: [colleagues]
      properties:
        colleagues:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/Colleague' }
