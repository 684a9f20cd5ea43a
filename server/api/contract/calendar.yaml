paths:
  /teams/{teamId}/calendar-feed:
    parameters:
      - { $ref: '#/components/parameters/teamIdParameter' }
    post:
      tags: [Calendar]
      operationId: createCalendarFeed
      summary: Get the caller's secret feed address
      description: The address stays the same until it is revoked.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [Calendar]
      operationId: revokeCalendarFeed
      summary: Revoke the caller's feed address
      responses:
        '204': { description: No content }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
  /calendar-feeds/{feedToken}/shifts.ics:
    parameters:
      - { $ref: '#/components/parameters/feedTokenParameter' }
    get:
      tags: [Calendar]
      operationId: getCalendar
      summary: Get a member's published shifts as iCalendar
      security: []
      responses:
        '200':
          description: OK
          content:
            text/calendar:
              schema: { type: string }
        4XX: { $ref: '#/components/responses/Failure' }
        5XX: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    CalendarFeed:
      type: object
      required: [url]
      properties:
        url: { type: string }
