openapi: 3.0.3
info:
  title: Castquill API
  version: 1.0.0
  description: Accounts, sync, billing and portraits. Every error body is an `ApiError`.
paths:
  /auth/account:
    delete:
      operationId: deleteAccount
      description: Delete the account with every token, record and portrait. Store
        billing continues.
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/request-code:
    post:
      operationId: requestCode
      description: Email a six-digit code that is valid for 10 minutes and five attempts.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`mail_unavailable`, `service_unavailable`'
  /auth/signout:
    post:
      operationId: signOut
      description: Revoke this token and close its WebSockets. Other devices stay
        signed in.
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a code for a token. The first sign-in creates the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `code_incorrect`, `code_expired`, `code_exhausted`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /billing/entitlement:
    get:
      operationId: getEntitlement
      description: Return the account's entitlement, for a device that has no receipt.
      tags:
      - billing
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /billing/verify:
    post:
      operationId: verifyReceipt
      description: |-
        Verify a receipt with its store. An expired or refunded one gives the plan `none`.

        With a token, the subscription moves to that account and the reply is the account's
        entitlement.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Receipt'
        required: true
      security:
      - bearerAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`, `receipt_invalid`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthenticated`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`store_unavailable`, `service_unavailable`'
  /health:
    get:
      operationId: getHealth
      description: Check that the server can query its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /portraits/{portraitId}:
    get:
      operationId: downloadPortrait
      description: Return a portrait as a JPEG of at most 1024 pixels a side, without
        metadata.
      parameters:
      - in: path
        name: portraitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portraits
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
    put:
      operationId: uploadPortrait
      description: 'Store or replace a portrait. The body is the image: at most 5
        MB and 25 megapixels.'
      parameters:
      - in: path
        name: portraitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portraits
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
          image/png:
            schema:
              type: string
              format: binary
          image/webp:
            schema:
              type: string
              format: binary
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`image_invalid`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`subscription_inactive`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`portrait_limit_reached`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`, `image_too_large`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
    delete:
      operationId: deletePortrait
      description: Delete a portrait. Succeeds if the account has none with this id.
      parameters:
      - in: path
        name: portraitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portraits
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /sync/pull:
    get:
      operationId: pullRecords
      description: Return a page of the records and conflicts that changed after `since`,
        oldest first.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
          default: '1970-01-01T00:00:00Z'
        description: The last `nextSince`, unchanged. Omit it to pull everything.
      tags:
      - sync
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`subscription_inactive`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /sync/push:
    post:
      operationId: pushRecords
      description: Store changed records. Idempotent; a rejected record does not affect
        the others.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`subscription_inactive`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`, `too_many_records`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`internal_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers; not for display.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by field name, with `invalid_request` and `record_invalid`.
        attemptsRemaining:
          type: integer
          description: With `code_incorrect`.
        retryAfterSeconds:
          type: integer
          description: With `rate_limited`.
      required:
      - code
      - message
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    Entitlement:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Null when `plan` is `none`.
        lastVerifiedAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - lastVerifiedAt
      - plan
    ErrorCode:
      enum:
      - invalid_request
      - code_incorrect
      - code_expired
      - code_exhausted
      - receipt_invalid
      - image_invalid
      - record_invalid
      - record_too_deep
      - record_future_dated
      - unauthenticated
      - subscription_inactive
      - not_found
      - method_not_allowed
      - record_limit_reached
      - portrait_limit_reached
      - payload_too_large
      - too_many_records
      - record_too_large
      - image_too_large
      - unsupported_media_type
      - rate_limited
      - internal_error
      - mail_unavailable
      - store_unavailable
      - service_unavailable
      type: string
    Health:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/HealthStatus'
      required:
      - status
    HealthStatus:
      enum:
      - ok
      type: string
    Plan:
      enum:
      - none
      - monthly
      - yearly
      type: string
    Platform:
      enum:
      - ios
      - android
      type: string
    PullResponse:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncRecord'
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/SyncConflict'
        nextSince:
          type: string
          format: date-time
          description: 'Has microseconds: keep it as a string.'
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
      required:
      - conflicts
      - hasMore
      - nextSince
      - records
      - serverTime
    PushRequest:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/PushedRecord'
          description: At most 200 records.
      required:
      - records
    PushResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PushResult'
          description: One for each record, in request order.
        serverTime:
          type: string
          format: date-time
      required:
      - results
      - serverTime
    PushResult:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/PushStatus'
        record:
          allOf:
          - $ref: '#/components/schemas/SyncRecord'
          nullable: true
          description: The winner, with `superseded`.
        error:
          allOf:
          - $ref: '#/components/schemas/ApiError'
          nullable: true
          description: The reason, with `rejected`.
      required:
      - error
      - record
      - status
    PushStatus:
      enum:
      - applied
      - unchanged
      - superseded
      - rejected
      type: string
    PushedRecord:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/RecordKind'
        id:
          type: string
          maxLength: 200
        updatedAt:
          type: string
          format: date-time
          description: Strictly newer wins.
        deleted:
          type: boolean
        schemaVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        data:
          type: object
          additionalProperties: {}
          description: Opaque, at most 256 KB and 32 levels deep. A tombstone may
            send `{}`.
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
          description: The `updatedAt` that this device last synced; null if it never
            has.
      required:
      - baseUpdatedAt
      - data
      - deleted
      - id
      - kind
      - schemaVersion
      - updatedAt
    Receipt:
      type: object
      properties:
        platform:
          $ref: '#/components/schemas/Platform'
        receipt:
          type: string
          description: StoreKit 2's signed transaction (JWS), or Google Play's purchase
            token.
          maxLength: 20000
      required:
      - platform
      - receipt
    RecordKind:
      enum:
      - character
      - playState
      - favorite
      - homebrew
      type: string
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    SignInResponse:
      type: object
      properties:
        token:
          type: string
          description: Bearer token. It lapses after 180 days without use.
        accountId:
          type: string
          format: uuid
          description: Opaque, and stable until the account is deleted.
        entitlement:
          $ref: '#/components/schemas/Entitlement'
      required:
      - accountId
      - entitlement
      - token
    SyncConflict:
      type: object
      description: The losing version of a concurrent edit of a character or homebrew.
      properties:
        id:
          type: string
          description: The same on every device and pull.
        record:
          $ref: '#/components/schemas/SyncRecord'
        detectedAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - detectedAt
      - expiresAt
      - id
      - record
    SyncRecord:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/RecordKind'
        id:
          type: string
          maxLength: 200
        updatedAt:
          type: string
          format: date-time
          description: Strictly newer wins.
        deleted:
          type: boolean
        schemaVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        data:
          type: object
          additionalProperties: {}
          description: Opaque, at most 256 KB and 32 levels deep. A tombstone may
            send `{}`.
      required:
      - data
      - deleted
      - id
      - kind
      - schemaVersion
      - updatedAt
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
