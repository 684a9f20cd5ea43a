paths:
  /me/push-token:
    put:
      tags: [Notifications]
      operationId: registerPushToken
      summary: Register the device token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenUpdate' }
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /me/notifications:
    get:
      tags: [Notifications]
      operationId: listNotifications
      summary: List the latest 100 notifications, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /me/notifications/read:
    post:
      tags: [Notifications]
      operationId: markNotificationsRead
      summary: Mark notifications as read
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSelection' }
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /unsubscribe/{unsubscribeToken}:
    parameters:
      - name: unsubscribeToken
        in: path
        required: true
        schema: { type: string, format: uuid }
    get:
      tags: [Notifications]
      operationId: getUnsubscribePage
      summary: Get the page that an e-mail's unsubscribe link opens
      security: []
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    post:
      tags: [Notifications]
      operationId: unsubscribe
      summary: Turn off e-mails about unread messages
      description: The one-click request of RFC 8058. Its body is ignored.
      security: []
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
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
      required: [token]
      properties:
        token:
          type: string
          maxLength: 1024
          x-oapi-codegen-extra-tags: { binding: 'required,max=1024,printascii' }
    Notification:
      type: object
      required: [id, teamId, teamName, kind, title, body, membershipId, createdAt, readAt]
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        teamName: { type: string }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        membershipId:
          type: string
          format: uuid
          nullable: true
          description: The member whom a leave request is about.
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }
    NotificationList:
      type: object
      required: [notifications]
      properties:
        notifications:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/Notification' }
    NotificationSelection:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { binding: 'required,max=100' }
