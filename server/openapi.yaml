openapi: 3.0.3
info:
  title: Ankura API
  version: 1.0.0
  description: Accounts, record sync and photo storage for the Ankura app.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceStatus' }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceStatus' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/register:
    post:
      operationId: register
      summary: Create an account and its farm.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: login
      summary: Start a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refresh
      summary: Rotate a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: logout
      summary: End the session of a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /sync/push:
    post:
      operationId: pushRecords
      summary: Store changed records.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /sync/pull:
    get:
      operationId: pullRecords
      summary: List the records written after a cursor.
      parameters:
        - name: since
          in: query
          description: The cursor of the last reply. A first pull omits it.
          schema: { type: string }
        - name: limit
          in: query
          description: Page size, 1,000 by default. A value above 5,000 is lowered to 5,000.
          schema: { type: integer, minimum: 1 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /sync/live:
    get:
      operationId: openLiveUpdates
      summary: Open a WebSocket that announces new records.
      description: >-
        After each commit the server sends `{"cursor": "…"}`, which means only "pull". The access
        token goes in the Authorization header, or as the second of the subprotocols `bearer, <token>`.
      responses:
        '101':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code. The reply is the same for an unknown email.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a password with a reset code, and end every session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-change:
    post:
      operationId: changePassword
      summary: Set a new password, and end every other session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeRequest' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with its records and photos.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Problem' }
  /media:
    post:
      operationId: uploadMedia
      summary: Store a photo. Repeating an id keeps the first file.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, ownerType, ownerId, file]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                ownerType: { $ref: '#/components/schemas/RecordType' }
                ownerId: { $ref: '#/components/schemas/Id' }
                file:
                  description: A JPEG or PNG image of at most 10 MiB and 40 megapixels.
                  type: string
                  format: binary
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /media/{id}:
    get:
      operationId: getMedia
      summary: Download a photo of the farm.
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - { name: size, in: query, schema: { type: string, enum: [thumbnail] } }
      responses:
        '200':
          description: Success.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Problem:
      description: An error with a stable `code`.
      x-go-name: ProblemResponse
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string }
        detail: { type: string }
    ServiceStatus:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string, description: 8 characters to 72 bytes. }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    AuthResponse:
      type: object
      required: [accessToken, refreshToken, accountId, farmId]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        accountId: { $ref: '#/components/schemas/Id' }
        farmId: { $ref: '#/components/schemas/Id' }
    PasswordResetRequest:
      type: object
      required: [email, language]
      properties:
        email: { type: string }
        language: { $ref: '#/components/schemas/Language' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { type: string }
        code: { type: string, description: The 8 digits from the mail. }
        password: { type: string }
    PasswordChangeRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { type: string }
    MediaResponse:
      type: object
      required: [remotePath]
      properties:
        remotePath: { type: string }
    RecordEnvelope:
      type: object
      required: [type, id, createdAt, updatedAt, deleted, data]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }
        generated: { type: boolean, description: Absent means false. }
        data:
          description: The fields that RecordDataByType defines for `type`, at most 64 KiB.
          type: object
          additionalProperties: true
    PushedRecord:
      allOf:
        - { $ref: '#/components/schemas/RecordEnvelope' }
        - type: object
          properties:
            baseRevision: { type: string, nullable: true, maxLength: 64 }
    ServerRecord:
      allOf:
        - { $ref: '#/components/schemas/RecordEnvelope' }
        - type: object
          required: [revision]
          properties:
            revision: { type: string }
    PushRequest:
      type: object
      required: [deviceId, records]
      properties:
        deviceId: { $ref: '#/components/schemas/Id' }
        records:
          type: array
          maxItems: 1000
          # Decoded one by one, so that an invalid record does not fail its page.
          x-go-type: '[]json.RawMessage'
          items: { $ref: '#/components/schemas/PushedRecord' }
    PushResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string }
        status: { type: string, enum: [accepted, conflict, rejected] }
        record: { $ref: '#/components/schemas/ServerRecord' }
        history: { $ref: '#/components/schemas/ServerRecord' }
        error:
          type: object
          required: [code, detail]
          properties:
            code: { type: string }
            detail: { type: string }
    PushResponse:
      type: object
      required: [results, previousCursor, cursor, epoch, serverTime]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PushResult' } }
        previousCursor: { type: string }
        cursor: { type: string }
        epoch: { type: string }
        serverTime: { $ref: '#/components/schemas/Instant' }
    PullResponse:
      type: object
      required: [records, cursor, hasMore, epoch, serverTime]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/ServerRecord' } }
        cursor: { type: string }
        hasMore: { type: boolean }
        epoch: { type: string }
        serverTime: { $ref: '#/components/schemas/Instant' }

    Id:
      type: string
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Name: { type: string, minLength: 1, maxLength: 500 }
    Note: { type: string, maxLength: 5000 }
    CalendarDate: { type: string, format: date }
    Instant: { type: string, format: date-time }
    Count: { type: integer, minimum: 0, maximum: 1000000000 }
    Ordinal: { type: integer, minimum: 1, maximum: 1000000000 }
    Quantity:
      description: An integer in the unit that the field names. Base units are mg or µL.
      type: integer
      format: int64
      minimum: 0
      maximum: 1000000000000000
    IdList: { type: array, items: { $ref: '#/components/schemas/Id' } }
    Weekdays:
      description: ISO weekdays, 1 (Monday) to 7 (Sunday).
      type: array
      maxItems: 7
      items: { type: integer, minimum: 1, maximum: 7 }
    PlantHistory:
      description: The state of the plant at planting and after each change, oldest first.
      type: array
      items:
        type: object
        required: [at, stage, health]
        properties:
          at: { $ref: '#/components/schemas/Instant' }
          stage: { $ref: '#/components/schemas/Stage' }
          health: { $ref: '#/components/schemas/Health' }
    RecipeItems:
      type: array
      items:
        type: object
        required: [productId, baseUnitsPer1000L]
        properties:
          productId: { $ref: '#/components/schemas/Id' }
          baseUnitsPer1000L: { $ref: '#/components/schemas/Quantity' }
    VersionSnapshot:
      type: object
      required: [updatedAt, deleted, data]
      properties:
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }
        data: { type: object, additionalProperties: true }

    RecordType:
      type: string
      enum:
        - farm
        - tunnel
        - row
        - bag
        - crop
        - batch
        - plant
        - nurseryBed
        - seedling
        - seasonPlan
        - photo
        - measurement
        - healthIssue
        - task
        - taskRule
        - carePlanStep
        - product
        - stockLot
        - stockAdjustment
        - application
        - harvest
        - phiOverride
        - buyer
        - buyerPayment
        - marketPrice
        - irrigationLog
        - fertigationRecipe
        - expense
        - worker
        - workerPayment
        - budget
        - loan
        - loanRepayment
        - subsidy
        - audit
        - auditItem
        - recordVersion
    RecordDataByType:
      description: The schema of `data` for each record type. Unknown keys are stored unchanged.
      type: object
      properties:
        farm: { $ref: '#/components/schemas/FarmData' }
        tunnel: { $ref: '#/components/schemas/TunnelData' }
        row: { $ref: '#/components/schemas/RowData' }
        bag: { $ref: '#/components/schemas/BagData' }
        crop: { $ref: '#/components/schemas/CropData' }
        batch: { $ref: '#/components/schemas/BatchData' }
        plant: { $ref: '#/components/schemas/PlantData' }
        nurseryBed: { $ref: '#/components/schemas/NurseryBedData' }
        seedling: { $ref: '#/components/schemas/SeedlingData' }
        seasonPlan: { $ref: '#/components/schemas/SeasonPlanData' }
        photo: { $ref: '#/components/schemas/PhotoData' }
        measurement: { $ref: '#/components/schemas/MeasurementData' }
        healthIssue: { $ref: '#/components/schemas/HealthIssueData' }
        task: { $ref: '#/components/schemas/TaskData' }
        taskRule: { $ref: '#/components/schemas/TaskRuleData' }
        carePlanStep: { $ref: '#/components/schemas/CarePlanStepData' }
        product: { $ref: '#/components/schemas/ProductData' }
        stockLot: { $ref: '#/components/schemas/StockLotData' }
        stockAdjustment: { $ref: '#/components/schemas/StockAdjustmentData' }
        application: { $ref: '#/components/schemas/ApplicationData' }
        harvest: { $ref: '#/components/schemas/HarvestData' }
        phiOverride: { $ref: '#/components/schemas/PhiOverrideData' }
        buyer: { $ref: '#/components/schemas/BuyerData' }
        buyerPayment: { $ref: '#/components/schemas/BuyerPaymentData' }
        marketPrice: { $ref: '#/components/schemas/MarketPriceData' }
        irrigationLog: { $ref: '#/components/schemas/IrrigationLogData' }
        fertigationRecipe: { $ref: '#/components/schemas/FertigationRecipeData' }
        expense: { $ref: '#/components/schemas/ExpenseData' }
        worker: { $ref: '#/components/schemas/WorkerData' }
        workerPayment: { $ref: '#/components/schemas/WorkerPaymentData' }
        budget: { $ref: '#/components/schemas/BudgetData' }
        loan: { $ref: '#/components/schemas/LoanData' }
        loanRepayment: { $ref: '#/components/schemas/LoanRepaymentData' }
        subsidy: { $ref: '#/components/schemas/SubsidyData' }
        audit: { $ref: '#/components/schemas/AuditData' }
        auditItem: { $ref: '#/components/schemas/AuditItemData' }
        recordVersion: { $ref: '#/components/schemas/RecordVersionData' }
    FarmData:
      type: object
      required: [currency, language]
      properties:
        name: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        currency: { $ref: '#/components/schemas/Name' }
        language: { $ref: '#/components/schemas/Language' }
        lat: { type: number, minimum: -90, maximum: 90, nullable: true }
        lon: { type: number, minimum: -180, maximum: 180, nullable: true }
    TunnelData:
      type: object
      required: [name, code]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        code: { $ref: '#/components/schemas/Name' }
        lengthMm: { nullable: true, allOf: [{ $ref: '#/components/schemas/Quantity' }] }
        widthMm: { nullable: true, allOf: [{ $ref: '#/components/schemas/Quantity' }] }
    RowData:
      type: object
      required: [tunnelId, index]
      properties:
        tunnelId: { $ref: '#/components/schemas/Id' }
        index: { $ref: '#/components/schemas/Ordinal' }
        bagSpacingMm: { nullable: true, allOf: [{ $ref: '#/components/schemas/Quantity' }] }
    BagData:
      type: object
      required: [tunnelId, rowId, position, code]
      properties:
        tunnelId: { $ref: '#/components/schemas/Id' }
        rowId: { $ref: '#/components/schemas/Id' }
        position: { $ref: '#/components/schemas/Ordinal' }
        volumeMl: { nullable: true, allOf: [{ $ref: '#/components/schemas/Quantity' }] }
        code: { $ref: '#/components/schemas/Name' }
    CropData:
      type: object
      required: [name, daysToHarvest]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        scientificName: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        daysToHarvest: { $ref: '#/components/schemas/Count' }
        nurseryDays: { nullable: true, allOf: [{ $ref: '#/components/schemas/Count' }] }
        illustration: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
    BatchData:
      type: object
      required: [cropId, name, status]
      properties:
        cropId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        status: { $ref: '#/components/schemas/BatchStatus' }
        sowDate: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
        transplantDate: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
        plannedBags: { nullable: true, allOf: [{ $ref: '#/components/schemas/Count' }] }
        variety: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        seedLot: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        seasonPlanId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        completedOn: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
    PlantData:
      type: object
      required: [batchId, seq, code, stage, health, stageChangedAt, plantedOn, history]
      properties:
        batchId: { $ref: '#/components/schemas/Id' }
        bagId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        tunnelId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        seedlingId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        seq: { $ref: '#/components/schemas/Ordinal' }
        code: { $ref: '#/components/schemas/Name' }
        stage: { $ref: '#/components/schemas/Stage' }
        health: { $ref: '#/components/schemas/Health' }
        stageChangedAt: { $ref: '#/components/schemas/Instant' }
        plantedOn: { $ref: '#/components/schemas/CalendarDate' }
        endedOn: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
        history: { $ref: '#/components/schemas/PlantHistory' }
    NurseryBedData:
      type: object
      required: [name, capacity]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        capacity: { $ref: '#/components/schemas/Count' }
    SeedlingData:
      type: object
      required: [bedId, cropId, sownCount, lostCount, sownDate]
      properties:
        bedId: { $ref: '#/components/schemas/Id' }
        cropId: { $ref: '#/components/schemas/Id' }
        batchId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        sownCount: { $ref: '#/components/schemas/Count' }
        lostCount: { $ref: '#/components/schemas/Count' }
        sownDate: { $ref: '#/components/schemas/CalendarDate' }
    SeasonPlanData:
      type: object
      required: [season, cropId, startDate, endDate, targetBags]
      properties:
        season: { $ref: '#/components/schemas/Name' }
        cropId: { $ref: '#/components/schemas/Id' }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        endDate: { $ref: '#/components/schemas/CalendarDate' }
        targetBags: { $ref: '#/components/schemas/Count' }
    PhotoData:
      type: object
      required: [ownerType, ownerId, takenAt]
      properties:
        ownerType: { $ref: '#/components/schemas/RecordType' }
        ownerId: { $ref: '#/components/schemas/Id' }
        remotePath: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        takenAt: { $ref: '#/components/schemas/Instant' }
    MeasurementData:
      type: object
      required: [plantId, date]
      properties:
        plantId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        heightMm: { nullable: true, allOf: [{ $ref: '#/components/schemas/Quantity' }] }
        leafCount: { nullable: true, allOf: [{ $ref: '#/components/schemas/Count' }] }
        fruitCount: { nullable: true, allOf: [{ $ref: '#/components/schemas/Count' }] }
    HealthIssueData:
      type: object
      required: [plantId, reportId, type, severity, date]
      properties:
        plantId: { $ref: '#/components/schemas/Id' }
        reportId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/HealthIssueType' }
        severity: { type: integer, minimum: 1, maximum: 3 }
        name: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
        date: { $ref: '#/components/schemas/CalendarDate' }
        resolvedOn: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
    TaskData:
      type: object
      required: [type, repeat, repeatInterval, targetType, targetId, dueDate, status]
      properties:
        type: { $ref: '#/components/schemas/TaskType' }
        title: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
        repeat: { $ref: '#/components/schemas/RepeatFrequency' }
        repeatInterval: { $ref: '#/components/schemas/Ordinal' }
        repeatWeekdays: { nullable: true, allOf: [{ $ref: '#/components/schemas/Weekdays' }] }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        batchId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        seriesId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        seriesStartDate: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
        ruleId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        status: { $ref: '#/components/schemas/TaskStatus' }
        doneAt: { nullable: true, allOf: [{ $ref: '#/components/schemas/Instant' }] }
        doneNote: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
    TaskRuleData:
      type: object
      required: [type, repeat, repeatInterval, targetType, targetId, startsAt]
      properties:
        type: { $ref: '#/components/schemas/TaskType' }
        title: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
        repeat: { $ref: '#/components/schemas/RepeatFrequency' }
        repeatInterval: { $ref: '#/components/schemas/Ordinal' }
        repeatWeekdays: { nullable: true, allOf: [{ $ref: '#/components/schemas/Weekdays' }] }
        triggerStage: { nullable: true, allOf: [{ $ref: '#/components/schemas/Stage' }] }
        triggerDaysAfterPlanting:
          { nullable: true, allOf: [{ $ref: '#/components/schemas/Count' }] }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        carePlanStepId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
    CarePlanStepData:
      type: object
      required: [type, repeat, repeatInterval, cropId]
      properties:
        type: { $ref: '#/components/schemas/TaskType' }
        title: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
        repeat: { $ref: '#/components/schemas/RepeatFrequency' }
        repeatInterval: { $ref: '#/components/schemas/Ordinal' }
        repeatWeekdays: { nullable: true, allOf: [{ $ref: '#/components/schemas/Weekdays' }] }
        triggerStage: { nullable: true, allOf: [{ $ref: '#/components/schemas/Stage' }] }
        triggerDaysAfterPlanting:
          { nullable: true, allOf: [{ $ref: '#/components/schemas/Count' }] }
        cropId: { $ref: '#/components/schemas/Id' }
    ProductData:
      type: object
      required: [name, type, unit, reorderLevelBaseUnits]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/ProductType' }
        unit: { $ref: '#/components/schemas/ProductUnit' }
        reorderLevelBaseUnits: { $ref: '#/components/schemas/Quantity' }
        supplier: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        supplierContact: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        activeIngredient: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        registrationNumber: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
    StockLotData:
      type: object
      required: [productId, receivedBaseUnits, receivedOn]
      properties:
        productId: { $ref: '#/components/schemas/Id' }
        lotNumber: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        receivedBaseUnits: { $ref: '#/components/schemas/Quantity' }
        receivedOn: { $ref: '#/components/schemas/CalendarDate' }
        expiry: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
    StockAdjustmentData:
      type: object
      required: [lotId, type, deltaBaseUnits, date]
      properties:
        lotId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/StockAdjustmentType' }
        deltaBaseUnits:
          { type: integer, format: int64, minimum: -1000000000000000, maximum: 1000000000000000 }
        date: { $ref: '#/components/schemas/CalendarDate' }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
    ApplicationData:
      type: object
      required:
        [
          productId,
          lotId,
          tankId,
          targetType,
          targetId,
          actualDoseBaseUnits,
          unit,
          method,
          reiHours,
          phiDays,
          appliedAt,
        ]
      properties:
        productId: { $ref: '#/components/schemas/Id' }
        lotId: { $ref: '#/components/schemas/Id' }
        tankId: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        plannedDoseBaseUnits: { nullable: true, allOf: [{ $ref: '#/components/schemas/Quantity' }] }
        actualDoseBaseUnits: { $ref: '#/components/schemas/Quantity' }
        unit: { $ref: '#/components/schemas/ProductUnit' }
        method: { $ref: '#/components/schemas/ApplicationMethod' }
        tempC: { type: number, minimum: -50, maximum: 70, nullable: true }
        humidityPct: { type: number, minimum: 0, maximum: 100, nullable: true }
        windMs: { type: number, minimum: 0, maximum: 100, nullable: true }
        reiHours: { $ref: '#/components/schemas/Count' }
        phiDays: { $ref: '#/components/schemas/Count' }
        appliedAt: { $ref: '#/components/schemas/Instant' }
        operator: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        reason: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
        waterMl: { nullable: true, allOf: [{ $ref: '#/components/schemas/Quantity' }] }
        irrigationLogId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        deleteReason: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
    HarvestData:
      type: object
      required: [pickingId, traceCode, batchId, date, grade, marketableGrams, wasteGrams]
      properties:
        pickingId: { $ref: '#/components/schemas/Id' }
        traceCode: { $ref: '#/components/schemas/Name' }
        batchId: { $ref: '#/components/schemas/Id' }
        tunnelId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        date: { $ref: '#/components/schemas/CalendarDate' }
        pickedAt: { nullable: true, allOf: [{ $ref: '#/components/schemas/Instant' }] }
        grade: { $ref: '#/components/schemas/Grade' }
        marketableGrams: { $ref: '#/components/schemas/Quantity' }
        wasteGrams: { $ref: '#/components/schemas/Quantity' }
        pricePerKgCents: { nullable: true, allOf: [{ $ref: '#/components/schemas/Quantity' }] }
        buyerId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
    PhiOverrideData:
      type: object
      required: [pickingId, reason, applicationIds]
      properties:
        pickingId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/Note' }
        applicationIds: { $ref: '#/components/schemas/IdList' }
    BuyerData:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        contact: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
    BuyerPaymentData:
      type: object
      required: [buyerId, date, amountCents]
      properties:
        buyerId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        amountCents: { $ref: '#/components/schemas/Quantity' }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
    MarketPriceData:
      type: object
      required: [cropId, date, pricePerKgCents, market]
      properties:
        cropId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        pricePerKgCents: { $ref: '#/components/schemas/Quantity' }
        market: { $ref: '#/components/schemas/Name' }
    IrrigationLogData:
      type: object
      required: [tunnelId, date, volumeMl]
      properties:
        tunnelId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        volumeMl: { $ref: '#/components/schemas/Quantity' }
        minutes: { nullable: true, allOf: [{ $ref: '#/components/schemas/Count' }] }
        recipeId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        measuredEc: { type: number, minimum: 0, maximum: 100, nullable: true }
        measuredPh: { type: number, minimum: 0, maximum: 14, nullable: true }
    FertigationRecipeData:
      type: object
      required: [name, items]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        ecTarget: { type: number, minimum: 0, maximum: 100, nullable: true }
        phTarget: { type: number, minimum: 0, maximum: 14, nullable: true }
        items: { $ref: '#/components/schemas/RecipeItems' }
    ExpenseData:
      type: object
      required: [category, amountCents, date]
      properties:
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        amountCents: { $ref: '#/components/schemas/Quantity' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
        batchId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        tunnelId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        stockLotId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
    WorkerData:
      type: object
      required: [name, dailyRateCents]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        dailyRateCents: { $ref: '#/components/schemas/Quantity' }
        contact: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
    WorkerPaymentData:
      type: object
      required: [workerId, type, date, halfDayCount, earnedCents, amountCents]
      properties:
        workerId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/WorkerPaymentType' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        halfDayCount: { $ref: '#/components/schemas/Count' }
        earnedCents: { $ref: '#/components/schemas/Quantity' }
        amountCents: { $ref: '#/components/schemas/Quantity' }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
        batchId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        tunnelId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
    BudgetData:
      type: object
      required: [category, month, amountCents]
      properties:
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        month: { type: string, pattern: '^\d{4}-(0[1-9]|1[0-2])$' }
        amountCents: { $ref: '#/components/schemas/Quantity' }
    LoanData:
      type: object
      required: [lender, principalCents, rateBasisPoints, interestMethod, startDate]
      properties:
        lender: { $ref: '#/components/schemas/Name' }
        principalCents: { $ref: '#/components/schemas/Quantity' }
        rateBasisPoints: { $ref: '#/components/schemas/Count' }
        interestMethod: { $ref: '#/components/schemas/InterestMethod' }
        termMonths: { nullable: true, allOf: [{ $ref: '#/components/schemas/Ordinal' }] }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
    LoanRepaymentData:
      type: object
      required: [loanId, date, amountCents]
      properties:
        loanId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        amountCents: { $ref: '#/components/schemas/Quantity' }
    SubsidyData:
      type: object
      required: [source, amountCents, date]
      properties:
        source: { $ref: '#/components/schemas/Name' }
        amountCents: { $ref: '#/components/schemas/Quantity' }
        date: { $ref: '#/components/schemas/CalendarDate' }
    AuditData:
      type: object
      required: [date, status]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        status: { $ref: '#/components/schemas/AuditStatus' }
        auditor: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
        finalizedAt: { nullable: true, allOf: [{ $ref: '#/components/schemas/Instant' }] }
    AuditItemData:
      type: object
      required: [auditId, questionKey]
      properties:
        auditId: { $ref: '#/components/schemas/Id' }
        questionKey: { $ref: '#/components/schemas/Name' }
        answer: { nullable: true, allOf: [{ $ref: '#/components/schemas/AuditAnswer' }] }
        note: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
        taskId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
    RecordVersionData:
      type: object
      required: [recordType, recordId, version, reviewed]
      properties:
        recordType: { $ref: '#/components/schemas/RecordType' }
        recordId: { $ref: '#/components/schemas/Id' }
        version: { $ref: '#/components/schemas/VersionSnapshot' }
        reviewed: { type: boolean }

    Language:
      type: string
      enum: [en, si, ta]
    BatchStatus:
      type: string
      enum: [planning, active, completed]
    Stage:
      type: string
      enum: [seed, seedling, vegetative, flowering, fruiting, ripening, harvesting, completed]
    Health:
      type: string
      enum: [healthy, stressed, diseased, dead]
    HealthIssueType:
      type: string
      enum: [pest, disease, nutrient, other]
    TaskType:
      type: string
      enum: [watering, fertilizing, pruning, pestControl, harvesting, other]
    TaskStatus:
      type: string
      enum: [open, done, skipped]
    RepeatFrequency:
      type: string
      enum: [none, daily, weekly, monthly]
    TargetType:
      type: string
      enum: [tunnel, batch, plant]
    ProductType:
      type: string
      enum: [fertilizer, pesticide, growthRegulator, other]
    ProductUnit:
      type: string
      enum: [kg, L, g, mL]
    StockAdjustmentType:
      type: string
      enum: [recount, writeOff]
    ApplicationMethod:
      type: string
      enum: [spray, drench, fertigation, granular]
    Grade:
      type: string
      enum: [premium, gradeA, gradeB, reject]
    ExpenseCategory:
      type: string
      enum: [seeds, labor, infrastructure, transportation, inputs, utilities, other]
    WorkerPaymentType:
      type: string
      enum: [wage, advance]
    InterestMethod:
      type: string
      enum: [reducing, flat]
    AuditStatus:
      type: string
      enum: [draft, final]
    AuditAnswer:
      type: string
      enum: ['yes', 'no', na]
