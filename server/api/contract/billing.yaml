paths:
  /subscription-renewals:
    post:
      tags: [Teams]
      operationId: submitRenewal
      summary: Update the plan of the team that a subscription already covers
      description: A receipt of an unknown subscription, or of a new purchase, changes nothing. 422
        `invalid_receipt`; 503 `store_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Receipt' }
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /app-store-notifications:
    post:
      tags: [Teams]
      operationId: receiveAppStoreNotification
      x-max-body-bytes: 131072
      summary: Receive an App Store Server Notification, version 2
      description:
        Apple's signature authenticates the request. A repeated or late notification undoes no later
        one. 422 `invalid_receipt`; 503 `store_unavailable` if the App Store is not configured.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppStoreNotification' }
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload:
          type: string
          maxLength: 60000
          x-oapi-codegen-extra-tags: { binding: 'required,max=60000,printascii' }
