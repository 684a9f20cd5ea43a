paths:
  /auth/request:
    post:
      tags: [Account]
      operationId: requestSignInCode
      summary: E-mail a sign-in code
      description: 429 `rate_limited`; 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      tags: [Account]
      operationId: verifySignInCode
      summary: Exchange a code for a session
      description: 401 `invalid_code` for a wrong, used or expired code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      tags: [Account]
      operationId: signOut
      summary: Revoke the session and remove its push token
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      tags: [Account]
      operationId: getUser
      summary: Get the caller
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    patch:
      tags: [Account]
      operationId: updateUser
      summary: Update the caller
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Account]
      operationId: deleteUser
      summary: Leave every team and erase the account
      description: 409 `last_manager`.
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: { binding: 'required,max=254,email' }
    SignInVerification:
      type: object
      required: [email, code]
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: { binding: 'required,max=254,email' }
        code:
          type: string
          maxLength: 64
          description: Spaces are ignored.
          x-oapi-codegen-extra-tags: { binding: 'required,max=64,nonul' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, displayName, email, emailWhenUnread, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName:
          type: string
          description: Empty until the user enters a name.
        email: { type: string }
        uses12HourClock:
          type: boolean
          description: True if the user's messages give times as 7:30 pm, else absent.
          x-go-type-skip-optional-pointer: true
        emailWhenUnread:
          type: boolean
          description: Whether a notification that stays unread for 10 minutes is e-mailed.
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { binding: 'omitnil,min=1,max=60,singleline' }
        emailWhenUnread: { type: boolean }
        uses12HourClock: { type: boolean }
