paths:
  /teams:
    get:
      tags: [Teams]
      operationId: listTeams
      summary: List the caller's teams
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Teams]
      operationId: createTeam
      summary: Create a team with the caller as manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamCreation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamDetail' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/join:
    post:
      tags: [Teams]
      operationId: joinTeam
      summary: Join a team by invite code
      description: The team's managers are told. 404 `invalid_invite_code`; 403 `removed_from_team`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    get:
      tags: [Teams]
      operationId: getTeam
      summary: Get a team
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamDetail' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    patch:
      tags: [Teams]
      operationId: updateTeam
      summary: Change a team's name, time zone, currency or budget
      description: Managers only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamDetail' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Teams]
      operationId: deleteTeam
      summary: Delete a team and all its data
      description: Managers only.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/invite-code:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    post:
      tags: [Teams]
      operationId: regenerateInviteCode
      summary: Replace the invite code
      description: Managers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamDetail' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /teams/{teamId}/receipts:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    post:
      tags: [Teams]
      operationId: submitReceipt
      summary: Verify a store receipt and set the plan
      description:
        Managers only. 422 `invalid_receipt` or `expired_receipt`; 409 `receipt_in_use`; 503
        `store_unavailable`, also for a store that is not configured.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Receipt' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamDetail' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Role:
      type: string
      enum: [manager, staff]
    Plan:
      type: string
      enum: [free, pro]
    Store:
      type: string
      enum: [app_store, google_play]
    Team:
      type: object
      description: A team as the caller sees it. It holds nothing secret, so the app caches it.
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
        id: { type: string, format: uuid }
        name: { type: string }
        timeZone: { type: string, description: An IANA time zone name. }
        plan:
          allOf:
            - { $ref: '#/components/schemas/Plan' }
          x-go-type: Plan
          description: "`pro` while `proUntil` is the team's today or later."
        proUntil: { type: string, format: date, nullable: true }
        createdAt: { type: string, format: date-time }
        membershipId:
          type: string
          format: uuid
          description: The caller's membership.
        role: { $ref: '#/components/schemas/Role' }
        memberCount: { type: integer }
        rules: { $ref: '#/components/schemas/WorkingRules' }
        worksShifts:
          type: boolean
          description: The caller's `Member.worksShifts`. Omitted when false.
          x-go-type-skip-optional-pointer: true
        onlyManager:
          type: boolean
          description: Whether the caller is the only manager, and so cannot leave. Omitted when false.
          x-go-type-skip-optional-pointer: true
        paysForPro:
          type: boolean
          description: Whether the caller bought the team's running subscription. Omitted when false.
          x-go-type-skip-optional-pointer: true
    TeamDetail:
      allOf:
        - { $ref: '#/components/schemas/Team' }
        - type: object
          properties:
            inviteCode: { type: string, description: For managers only. }
            quota: { $ref: '#/components/schemas/Quota' }
            currency:
              type: string
              description: An ISO 4217 code. For managers only, and omitted until one is set.
            weeklyBudget:
              type: integer
              description: In the minor unit of `currency`. For managers only, and omitted if there is none.
    Quota:
      type: object
      description: This month's publishes. For managers only.
      required: [month, usedCount, limit, resetsOn]
      properties:
        month:
          type: string
          description: "`YYYY-MM` in the team's time zone."
        usedCount: { type: integer }
        limit: { type: integer, nullable: true, description: Null on Pro. }
        resetsOn: { type: string, format: date }
    TeamList:
      type: object
      required: [teams]
      properties:
        teams:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/Team' }
    TeamCreation:
      type: object
      required: [name, timeZone]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry creates nothing twice.
        name:
          type: string
          minLength: 2
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'required,min=2,max=60,singleline' }
        timeZone:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required,timezone' }
    TeamUpdate:
      type: object
      properties:
        expected: { $ref: '#/components/schemas/FieldValues' }
        name:
          type: string
          minLength: 2
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=2,max=60,singleline' }
        timeZone:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'omitnil,timezone' }
        currency:
          type: string
          pattern: '^[A-Z]{3}$'
          description:
            'Stored rates and the budget keep their decimal values: 1200.00 USD becomes 1200 JPY.
            If one would have to be rounded, the field fails the rule `fraction_digits`.'
          x-oapi-codegen-extra-tags: { binding: 'omitnil,iso4217' }
        weeklyBudget:
          type: integer
          nullable: true
          minimum: 0
          maximum: 1000000000000
          description: In the minor unit of the currency that the team has after this update.
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=0,max=1000000000000' }
    JoinRequest:
      type: object
      required: [code]
      properties:
        code:
          type: string
          maxLength: 64
          description: Case, spaces and hyphens are ignored.
          x-oapi-codegen-extra-tags: { binding: 'required,max=64,nonul' }
    Receipt:
      type: object
      required: [store, token]
      properties:
        store:
          allOf:
            - { $ref: '#/components/schemas/Store' }
          x-go-type: Store
          x-oapi-codegen-extra-tags: { binding: 'required,oneof=app_store google_play' }
        token:
          type: string
          maxLength: 20000
          description: An App Store signed transaction or a Google Play purchase token.
          x-oapi-codegen-extra-tags: { binding: 'required,max=20000,printascii' }
