openapi: 3.0.3
info:
  title: Backsoon API
  version: 1.0.0
  description: |
    The contract between the Backsoon server and its clients.

    - Lengths count Unicode code points. Text may not contain NUL.
    - In a guide record, omitted text is empty. Unknown and read-only fields are ignored.
    - Another account's record answers 404.
    - Operations that list 402 need a subscription. All others work without one.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process is running
      security: []
      responses:
        '200': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report that the database is reachable
      security: []
      responses:
        '200': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /auth/signup:
    post:
      operationId: signUp
      tags: [accounts]
      summary: Create an account and sign in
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
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: signIn
      tags: [accounts]
      summary: Sign in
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
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: signOut
      tags: [accounts]
      summary: Revoke this device's token
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [accounts]
      summary: Mail a reset code
      description: >-
        The response is the same whether or not the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [accounts]
      summary: Set a new password, sign out every device and sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Error' }

  /account:
    delete:
      operationId: deleteAccount
      tags: [accounts]
      summary: Delete the account with all its rows and photos
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordConfirmation' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /v1/me:
    get:
      operationId: getCurrentUser
      tags: [accounts]
      summary: Get the user and the entitlement
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /v1/account/password:
    put:
      operationId: changePassword
      tags: [accounts]
      summary: Change the password and sign out other devices
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /v1/account/email-change:
    post:
      operationId: requestEmailChange
      tags: [accounts]
      summary: Mail a code to a new address
      description: >-
        Takes the new address and the current password. The response is the same
        whether or not the new address has an account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '202': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /v1/account/email-change/confirm:
    post:
      operationId: confirmEmailChange
      tags: [accounts]
      summary: Switch to the new address
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailChangeConfirmation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /v1/account/export:
    get:
      operationId: exportAccount
      tags: [accounts]
      summary: Export everything that the account stores
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Error' }

  /v1/billing/plans:
    get:
      operationId: listPlans
      tags: [billing]
      summary: List the configured plans
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanList' }
        default: { $ref: '#/components/responses/Error' }

  /v1/billing/checkout:
    post:
      operationId: createCheckout
      tags: [billing]
      summary: Get the checkout URL for a plan
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckoutRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }

  /billing/events:
    post:
      operationId: receiveBillingEvent
      tags: [billing]
      summary: Apply a subscription change
      description: >-
        Signed as Standard Webhooks specifies. A replayed event, or one older than
        the last applied event, is acknowledged and changes nothing.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BillingEvent' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /v1/guide:
    get:
      operationId: getGuide
      tags: [guide]
      summary: Get every record of the care guide, and the sitters
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guide' }
        default: { $ref: '#/components/responses/Error' }

  /v1/profile:
    get:
      operationId: getProfile
      tags: [guide]
      summary: Get the profile
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateProfile
      tags: [guide]
      summary: Replace the profile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/household:
    get:
      operationId: getHousehold
      tags: [guide]
      summary: Get the household
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateHousehold
      tags: [guide]
      summary: Replace the household
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HouseholdInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/safety-info:
    get:
      operationId: getSafetyInfo
      tags: [guide]
      summary: Get the safety information
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SafetyInfo' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateSafetyInfo
      tags: [guide]
      summary: Replace the safety information
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SafetyInfoInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SafetyInfo' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/children:
    get:
      operationId: listChildren
      tags: [guide]
      summary: List children
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createChild
      tags: [guide]
      summary: Create a child
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/children/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getChild
      tags: [guide]
      summary: Get a child
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateChild
      tags: [guide]
      summary: Replace a child
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChild
      tags: [guide]
      summary: Delete a child
      responses:
        '204': { description: Success. }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/pets:
    get:
      operationId: listPets
      tags: [guide]
      summary: List pets
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PetList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPet
      tags: [guide]
      summary: Create a pet
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PetInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pet' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/pets/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getPet
      tags: [guide]
      summary: Get a pet
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pet' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updatePet
      tags: [guide]
      summary: Replace a pet
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PetInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pet' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePet
      tags: [guide]
      summary: Delete a pet
      responses:
        '204': { description: Success. }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/emergency-contacts:
    get:
      operationId: listEmergencyContacts
      tags: [guide]
      summary: List emergency contacts
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmergencyContactList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEmergencyContact
      tags: [guide]
      summary: Create an emergency contact
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmergencyContactInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmergencyContact' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/emergency-contacts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getEmergencyContact
      tags: [guide]
      summary: Get an emergency contact
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmergencyContact' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateEmergencyContact
      tags: [guide]
      summary: Replace an emergency contact
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmergencyContactInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmergencyContact' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEmergencyContact
      tags: [guide]
      summary: Delete an emergency contact
      responses:
        '204': { description: Success. }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/medical-facilities:
    get:
      operationId: listMedicalFacilities
      tags: [guide]
      summary: List medical facilities
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MedicalFacilityList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMedicalFacility
      tags: [guide]
      summary: Create a medical facility
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MedicalFacilityInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MedicalFacility' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/medical-facilities/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getMedicalFacility
      tags: [guide]
      summary: Get a medical facility
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MedicalFacility' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateMedicalFacility
      tags: [guide]
      summary: Replace a medical facility
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MedicalFacilityInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MedicalFacility' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMedicalFacility
      tags: [guide]
      summary: Delete a medical facility
      responses:
        '204': { description: Success. }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/activities:
    get:
      operationId: listApprovedActivities
      tags: [guide]
      summary: List activities
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovedActivityList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createApprovedActivity
      tags: [guide]
      summary: Create an approved activity
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApprovedActivityInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovedActivity' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/activities/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getApprovedActivity
      tags: [guide]
      summary: Get an approved activity
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovedActivity' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateApprovedActivity
      tags: [guide]
      summary: Replace an approved activity
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApprovedActivityInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovedActivity' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteApprovedActivity
      tags: [guide]
      summary: Delete an approved activity
      responses:
        '204': { description: Success. }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/sitters:
    get:
      operationId: listSitters
      tags: [guide]
      summary: List sitters
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SitterList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSitter
      tags: [guide]
      summary: Create a sitter
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SitterInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sitter' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/sitters/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSitter
      tags: [guide]
      summary: Get a sitter
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sitter' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateSitter
      tags: [guide]
      summary: Replace a sitter
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SitterInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sitter' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSitter
      tags: [guide]
      summary: Delete a sitter
      responses:
        '204': { description: Success. }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/children/{id}/photo:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getChildPhoto
      tags: [guide]
      summary: Get a child's photo
      responses:
        '200':
          description: The photo.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: uploadChildPhoto
      tags: [guide]
      summary: Replace a child's photo
      description: >-
        At most 10 MiB and 16 megapixels. The child's `version` does not change.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: { type: string, format: binary }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChildPhoto
      tags: [guide]
      summary: Remove a child's photo
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/share-links:
    get:
      operationId: listShareLinks
      tags: [links]
      summary: List every active link and the 20 newest inactive ones, newest first
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLinkList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createShareLink
      tags: [links]
      summary: Create a link and start its first session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareLinkInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/share-links/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getShareLink
      tags: [links]
      summary: Get a link
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateShareLink
      tags: [links]
      summary: Change an active link
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareLinkUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/share-links/{id}/revoke:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: revokeShareLink
      tags: [links]
      summary: Revoke a link and end its live session
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Error' }

  /v1/share-links/{id}/unlock:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: unlockShareLink
      tags: [links]
      summary: End a PIN lockout
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Error' }

  /v1/documents/card-preview:
    post:
      operationId: renderCardPreview
      tags: [documents]
      summary: Render the card that a link would show, storing nothing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareLinkInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HtmlDocument' }
        default: { $ref: '#/components/responses/Error' }

  /v1/documents/print:
    post:
      operationId: renderPrintDocument
      tags: [documents]
      summary: Render the emergency sheet or the full guide for paper
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PrintRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HtmlDocument' }
        default: { $ref: '#/components/responses/Error' }

  /v1/live-status:
    get:
      operationId: getLiveStatus
      tags: [sessions]
      summary: Get live sessions, unacknowledged incidents and dose times
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveStatus' }
        default: { $ref: '#/components/responses/Error' }

  /v1/events:
    get:
      operationId: subscribeToEvents
      tags: [sessions]
      summary: Open a WebSocket of refetch hints
      description: >-
        Authenticated through the subprotocol list `backsoon, <bearer token>`. Each
        message is a RefetchHint. The socket closes when the token is revoked.
      security: []
      responses:
        '101': { description: Switched to the WebSocket protocol. }
        default: { $ref: '#/components/responses/Error' }

  /v1/sessions:
    get:
      operationId: listCareSessions
      tags: [sessions]
      summary: List sessions, newest first
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/CareSessionState' } }
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 100, default: 20 },
          }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CareSessionPage' }
        default: { $ref: '#/components/responses/Error' }

  /v1/sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCareSession
      tags: [sessions]
      summary: Get a session
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CareSession' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateCareSession
      tags: [sessions]
      summary: Name the sitter, correct the hours or mark the session paid
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CareSessionUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CareSession' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        default: { $ref: '#/components/responses/Error' }

  /v1/sessions/{id}/end:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: endCareSession
      tags: [sessions]
      summary: End a session and leave its link active
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CareSession' }
        default: { $ref: '#/components/responses/Error' }

  /v1/sessions/{id}/entries:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listLogEntries
      tags: [sessions]
      summary: List entries by ascending `updatedAt`
      description: >-
        To poll, pass the greatest `updatedAt` received as `after` and merge by `id`.
      parameters:
        - { name: after, in: query, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LogEntryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createParentNote
      tags: [sessions]
      summary: Post a note that appears on the card
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParentNoteInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LogEntry' }
        default: { $ref: '#/components/responses/Error' }

  /v1/entries/{id}/retract:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: retractLogEntry
      tags: [sessions]
      summary: Retract an entry that the parent wrote
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LogEntry' }
        default: { $ref: '#/components/responses/Error' }

  /v1/entries/{id}/acknowledge:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: acknowledgeIncident
      tags: [sessions]
      summary: Mark an incident as seen
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LogEntry' }
        default: { $ref: '#/components/responses/Error' }

  /v1/doses:
    post:
      operationId: createDose
      tags: [doses]
      summary: Record a dose that the parent gave
      description: >-
        An early or excess dose is recorded and flagged, never refused.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DoseInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dose' }
        default: { $ref: '#/components/responses/Error' }

  /v1/doses/{id}/retract:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: retractDose
      tags: [doses]
      summary: Retract a dose that the parent recorded
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dose' }
        default: { $ref: '#/components/responses/Error' }

  /v1/sitters/{id}/timesheet:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTimesheet
      tags: [sessions]
      summary: Get a sitter's ended sessions by week, newest first
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timesheet' }
        default: { $ref: '#/components/responses/Error' }

  /v1/sitters/{id}/timesheet.csv:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: exportTimesheet
      tags: [sessions]
      summary: Export a sitter's ended sessions
      responses:
        '200':
          description: One row for each session.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /c/{token}:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: openCard
      tags: [card]
      summary: Render the card, starting a session if none is live
      description: >-
        docs/card.md describes every route under /c/.
      security: []
      responses:
        '200':
          description: The card or the PIN form.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /c/{token}/pin:
    parameters:
      - $ref: '#/components/parameters/Token'
    post:
      operationId: submitPin
      tags: [card]
      summary: Check a PIN and set the pass cookie
      description: >-
        A wrong PIN answers 401. The fifth, and any PIN during a lockout, answers 423.
        A form post redirects on success.
      security: []
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinAttempt' }
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/PinAttempt' }
      responses:
        '200': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /c/{token}/log:
    parameters:
      - $ref: '#/components/parameters/Token'
    post:
      operationId: createSitterEntry
      tags: [card]
      summary: Log an entry
      description: >-
        An inactive link answers 410. A form post redirects on success.
      security: []
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SitterEntryInput' }
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/SitterEntryInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LogEntry' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Token: { name: token, in: path, required: true, schema: { type: string } }

  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    SubscriptionRequired:
      description: The account has no entitlement.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      required: [code, message, fields]
      properties:
        code:
          type: string
          enum:
            - invalid_request # 400
            - limit_exceeded # 400
            - unauthenticated # 401: the token is missing, expired or revoked
            - invalid_credentials # 401: wrong password
            - pin_required # 401
            - wrong_pin # 401
            - subscription_required # 402
            - forbidden # 403
            - not_found # 404
            - method_not_allowed # 405
            - version_conflict # 409
            - email_taken # 409
            - state_conflict # 409: the link or session is no longer active
            - link_inactive # 410
            - payload_too_large # 413
            - pin_locked # 423
            - rate_limited # 429
            - internal # 500
            - unavailable # 503
        message:
          type: string
          description: Written for the user.
        fields:
          type: object
          description: A message for each invalid field, keyed by path, such as `vaccines.0.name`.
          additionalProperties: { type: string }
        current:
          type: object
          description: The stored record, with `version_conflict`.
          additionalProperties: true
        triesLeft:
          type: integer
          description: With `wrong_pin`.

    Name: { type: string, minLength: 1, maxLength: 200 }
    ShortText: { type: string, maxLength: 200 }
    Text: { type: string, maxLength: 5000 }
    LogText: { type: string, maxLength: 500 }
    Phone:
      description: >-
        Stored as typed. 7 to 15 digits after removing spaces, dashes, dots, brackets and
        a leading +. An optional phone may also be empty or `None`.
      type: string
      maxLength: 50
    Email:
      description: Trimmed and case-insensitive.
      type: string
      maxLength: 320
    Password:
      description: At least 8 characters and at most 72 bytes.
      type: string
    Pin:
      description: 4 to 6 digits; spaces are ignored. Empty means no PIN.
      type: string
      maxLength: 20
      nullable: true
    MailedCode:
      description: Six digits; spaces are ignored. Valid once, for 15 minutes and 5 tries.
      type: string
      maxLength: 20
    RecordId:
      description: >-
        Optional on create, where a repeat returns the stored record and the id of a deleted
        record answers 404. Ignored on update.
      type: string
      format: uuid
    RecordVersion:
      description: >-
        The version that an update is based on; a stale one answers 409. Required on a
        collection's update. Without it, a singleton is replaced unconditionally.
      type: integer
      minimum: 0

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }

    PasswordConfirmation:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }

    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/Password' }

    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/MailedCode' }
        password: { $ref: '#/components/schemas/Password' }

    EmailChangeConfirmation:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/MailedCode' }

    SubscriptionStatus:
      type: string
      enum: [none, trialing, active, expired]

    User:
      type: object
      required: [id, email, createdAt, subscriptionStatus, subscriptionRenewsAt, isEntitled]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        createdAt: { type: string, format: date-time }
        subscriptionStatus: { $ref: '#/components/schemas/SubscriptionStatus' }
        subscriptionRenewsAt:
          type: string
          format: date-time
          nullable: true
          description: Null never lapses.
        isEntitled: { type: boolean }

    Authentication:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    AccountExport:
      type: object
      required: [exportedAt, user, guide, shareLinks, sessions, entries, doses, photos]
      properties:
        exportedAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        guide: { $ref: '#/components/schemas/Guide' }
        shareLinks: { type: array, items: { $ref: '#/components/schemas/ShareLink' } }
        sessions: { type: array, items: { $ref: '#/components/schemas/CareSession' } }
        entries: { type: array, items: { $ref: '#/components/schemas/LogEntry' } }
        doses: { type: array, items: { $ref: '#/components/schemas/Dose' } }
        photos: { type: array, items: { $ref: '#/components/schemas/ExportedPhoto' } }

    ExportedPhoto:
      type: object
      required: [childId, jpeg]
      properties:
        childId: { type: string, format: uuid }
        jpeg: { type: string, format: byte }

    Plan:
      type: object
      required: [id, interval, price, currency]
      properties:
        id: { type: string }
        interval: { type: string, enum: [month, year] }
        price: { type: number, format: double }
        currency: { type: string }

    PlanList:
      type: object
      required: [items, isCheckoutAvailable]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Plan' } }
        isCheckoutAvailable: { type: boolean }
      example:
        items:
          - { id: yearly, interval: year, price: 29.99, currency: USD }
          - { id: monthly, interval: month, price: 3.99, currency: USD }
        isCheckoutAvailable: false

    CheckoutRequest:
      type: object
      required: [planId]
      properties:
        planId: { $ref: '#/components/schemas/Name' }

    Checkout:
      type: object
      required: [url]
      properties:
        url: { type: string }
      example:
        url: https://pay.example.com/checkout?plan=yearly

    BillingEvent:
      type: object
      required: [type, timestamp]
      properties:
        type:
          type: string
          description: Types other than `subscription.updated` are acknowledged and ignored.
        timestamp:
          type: string
          format: date-time
          description: When the change happened. Orders the events of one user.
        data: { $ref: '#/components/schemas/SubscriptionChange' }

    SubscriptionChange:
      type: object
      properties:
        userId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/SubscriptionStatus' }
        renewsAt: { type: string, format: date-time, nullable: true }

    RecordMetadata:
      type: object
      required: [id, version, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        version:
          type: integer
          description: 1 for a new record.
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    ProfileInput:
      description: An omitted `timeZone`, `currency` or service number keeps its stored value.
      type: object
      properties:
        version: { $ref: '#/components/schemas/RecordVersion' }
        name: { $ref: '#/components/schemas/ShortText' }
        phone: { $ref: '#/components/schemas/Phone' }
        timeZone:
          type: string
          maxLength: 100
          description: An IANA name.
        currency:
          type: string
          maxLength: 10
          description: An ISO 4217 code.
        emergencyNumber:
          type: string
          maxLength: 50
          description: 2 to 15 digits.
        poisonControlNumber:
          type: string
          maxLength: 50
          description: 2 to 15 digits, or empty where none is known.

    Profile:
      allOf:
        - $ref: '#/components/schemas/ProfileInput'
        - $ref: '#/components/schemas/RecordMetadata'

    HouseholdInput:
      type: object
      properties:
        version: { $ref: '#/components/schemas/RecordVersion' }
        address: { $ref: '#/components/schemas/Text' }
        crossStreets: { $ref: '#/components/schemas/Text' }
        wifiName: { $ref: '#/components/schemas/ShortText' }
        wifiPassword: { $ref: '#/components/schemas/Text' }
        alarmCode: { $ref: '#/components/schemas/Text' }
        gateCode: { $ref: '#/components/schemas/Text' }
        garageCode: { $ref: '#/components/schemas/Text' }
        houseRules: { $ref: '#/components/schemas/Text' }
        doorLockNotes: { $ref: '#/components/schemas/Text' }

    Household:
      allOf:
        - $ref: '#/components/schemas/HouseholdInput'
        - $ref: '#/components/schemas/RecordMetadata'

    SafetyInfoInput:
      type: object
      properties:
        version: { $ref: '#/components/schemas/RecordVersion' }
        evacuationMeetingPlace: { $ref: '#/components/schemas/Text' }
        exitRoutes: { $ref: '#/components/schemas/Text' }
        firstAidLocation: { $ref: '#/components/schemas/Text' }
        extinguisherLocation: { $ref: '#/components/schemas/Text' }
        flashlightLocation: { $ref: '#/components/schemas/Text' }
        waterShutoff: { $ref: '#/components/schemas/Text' }
        gasShutoff: { $ref: '#/components/schemas/Text' }

    SafetyInfo:
      allOf:
        - $ref: '#/components/schemas/SafetyInfoInput'
        - $ref: '#/components/schemas/RecordMetadata'

    Medicine:
      type: object
      required: [name]
      properties:
        id:
          type: string
          format: uuid
          description: Doses refer to it. When omitted, a stored medicine of that name keeps its id.
        name: { $ref: '#/components/schemas/Name' }
        dose: { $ref: '#/components/schemas/ShortText' }
        location: { $ref: '#/components/schemas/ShortText' }
        minimumIntervalHours:
          { type: number, format: double, minimum: 0.25, maximum: 720, nullable: true }
        maximumDosesPerDay:
          type: integer
          minimum: 1
          maximum: 48
          nullable: true
          description: The most doses in any 24 hours.
        isRescue:
          type: boolean
          description: Never flagged as early or excess. A dose of it is an incident.

    ChildInput:
      type: object
      required: [name]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        version: { $ref: '#/components/schemas/RecordVersion' }
        name: { $ref: '#/components/schemas/Name' }
        birthDate: { type: string, format: date, nullable: true }
        weight:
          type: number
          format: double
          nullable: true
          description: From 0.3 to 200 kg, or the same range in pounds.
        weightUnit:
          type: string
          enum: [kg, lb]
          nullable: true
          description: Required with `weight`.
        allergies: { $ref: '#/components/schemas/Text' }
        hasNoKnownAllergies:
          type: boolean
          description: Cleared whenever `allergies` has text.
        epiPenLocation: { $ref: '#/components/schemas/Text' }
        emergencyPlan: { $ref: '#/components/schemas/Text' }
        conditions: { $ref: '#/components/schemas/Text' }
        medications: { $ref: '#/components/schemas/Text' }
        medicines: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Medicine' } }
        pediatricianName: { $ref: '#/components/schemas/ShortText' }
        pediatricianPhone: { $ref: '#/components/schemas/Phone' }
        insuranceInfo: { $ref: '#/components/schemas/Text' }
        mealTimes: { $ref: '#/components/schemas/Text' }
        napSchedule: { $ref: '#/components/schemas/Text' }
        bedtimeRoutine: { $ref: '#/components/schemas/Text' }
        bathInstructions: { $ref: '#/components/schemas/Text' }
        calmingTechniques: { $ref: '#/components/schemas/Text' }
        screenTimeRules: { $ref: '#/components/schemas/Text' }

    Child:
      allOf:
        - $ref: '#/components/schemas/ChildInput'
        - $ref: '#/components/schemas/RecordMetadata'
        - type: object
          required: [photoUrl]
          properties:
            photoUrl:
              description: A path on this server that changes with the photo. It needs the bearer token.
              type: string
              nullable: true

    ChildList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Child' } }

    Vaccine:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        date: { type: string, format: date, nullable: true }

    PetInput:
      type: object
      required: [name]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        version: { $ref: '#/components/schemas/RecordVersion' }
        name: { $ref: '#/components/schemas/Name' }
        breed: { $ref: '#/components/schemas/ShortText' }
        feedingSchedule: { $ref: '#/components/schemas/Text' }
        walkSchedule: { $ref: '#/components/schemas/Text' }
        behaviorWarnings: { $ref: '#/components/schemas/Text' }
        childInteractionRules: { $ref: '#/components/schemas/Text' }
        vetName: { $ref: '#/components/schemas/ShortText' }
        vetPhone: { $ref: '#/components/schemas/Phone' }
        vaccines: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Vaccine' } }

    Pet:
      allOf:
        - $ref: '#/components/schemas/PetInput'
        - $ref: '#/components/schemas/RecordMetadata'

    PetList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Pet' } }

    EmergencyContactInput:
      type: object
      required: [name, phone]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        version: { $ref: '#/components/schemas/RecordVersion' }
        name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/Phone' }
        relationship: { $ref: '#/components/schemas/ShortText' }
        order:
          type: integer
          minimum: 0
          maximum: 100000
          description: Contacts are listed by `order`, then by creation.

    EmergencyContact:
      allOf:
        - $ref: '#/components/schemas/EmergencyContactInput'
        - $ref: '#/components/schemas/RecordMetadata'

    EmergencyContactList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EmergencyContact' } }

    MedicalFacilityInput:
      type: object
      required: [kind, name]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        version: { $ref: '#/components/schemas/RecordVersion' }
        kind: { type: string, enum: [hospital, urgentCare] }
        name: { $ref: '#/components/schemas/Name' }
        address: { $ref: '#/components/schemas/Text' }
        phone: { $ref: '#/components/schemas/Phone' }

    MedicalFacility:
      allOf:
        - $ref: '#/components/schemas/MedicalFacilityInput'
        - $ref: '#/components/schemas/RecordMetadata'

    MedicalFacilityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MedicalFacility' } }

    ApprovedActivityInput:
      type: object
      required: [title]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        version: { $ref: '#/components/schemas/RecordVersion' }
        title: { $ref: '#/components/schemas/Name' }
        notes: { $ref: '#/components/schemas/Text' }

    ApprovedActivity:
      allOf:
        - $ref: '#/components/schemas/ApprovedActivityInput'
        - $ref: '#/components/schemas/RecordMetadata'

    ApprovedActivityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ApprovedActivity' } }

    SitterInput:
      type: object
      required: [name]
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        version: { $ref: '#/components/schemas/RecordVersion' }
        name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/Phone' }
        relationship: { $ref: '#/components/schemas/ShortText' }
        hourlyRate:
          type: number
          format: double
          minimum: 0
          maximum: 999.99
          nullable: true
          description: At most two decimals. Stored in minor units.
        notes: { $ref: '#/components/schemas/Text' }

    Sitter:
      allOf:
        - $ref: '#/components/schemas/SitterInput'
        - $ref: '#/components/schemas/RecordMetadata'

    SitterList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Sitter' } }

    Guide:
      type: object
      required:
        [
          profile,
          household,
          safetyInfo,
          children,
          pets,
          emergencyContacts,
          medicalFacilities,
          activities,
          sitters,
        ]
      properties:
        profile: { $ref: '#/components/schemas/Profile' }
        household: { $ref: '#/components/schemas/Household' }
        safetyInfo: { $ref: '#/components/schemas/SafetyInfo' }
        children: { type: array, items: { $ref: '#/components/schemas/Child' } }
        pets: { type: array, items: { $ref: '#/components/schemas/Pet' } }
        emergencyContacts: { type: array, items: { $ref: '#/components/schemas/EmergencyContact' } }
        medicalFacilities: { type: array, items: { $ref: '#/components/schemas/MedicalFacility' } }
        activities: { type: array, items: { $ref: '#/components/schemas/ApprovedActivity' } }
        sitters: { type: array, items: { $ref: '#/components/schemas/Sitter' } }

    Section:
      type: string
      enum: [household, safety, contacts, activities]

    ShareLinkInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeat returns the stored link.
        durationHours:
          type: integer
          nullable: true
          description: 4, 8, 12 or 24. Null is permanent.
        childIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        petIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        sections: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/Section' } }
        pin: { $ref: '#/components/schemas/Pin' }
        sitterId: { type: string, format: uuid, nullable: true }
        parentLocation: { $ref: '#/components/schemas/ShortText' }
        venuePhone: { $ref: '#/components/schemas/Phone' }
        expectedReturn: { type: string, format: date-time, nullable: true }
        note: { $ref: '#/components/schemas/Text' }
        careAddress: { $ref: '#/components/schemas/Text' }
        careEpiPenLocation: { $ref: '#/components/schemas/Text' }

    ShareLinkUpdate:
      description: An omitted field keeps its value. A new `pin` ends every pass.
      type: object
      properties:
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Extends a temporary link, to at most 7 days from now. Null and earlier times change nothing.
        childIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        petIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        sections: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/Section' } }
        pin: { $ref: '#/components/schemas/Pin' }
        sitterId: { type: string, format: uuid, nullable: true }
        parentLocation: { $ref: '#/components/schemas/ShortText' }
        venuePhone: { $ref: '#/components/schemas/Phone' }
        expectedReturn: { type: string, format: date-time, nullable: true }
        note: { $ref: '#/components/schemas/Text' }
        careAddress: { $ref: '#/components/schemas/Text' }
        careEpiPenLocation: { $ref: '#/components/schemas/Text' }

    ShareLink:
      type: object
      required:
        [
          id,
          url,
          token,
          status,
          childIds,
          petIds,
          sections,
          durationHours,
          expiresAt,
          hasPin,
          failedPinCount,
          lockedUntil,
          lockoutCount,
          sitterId,
          parentLocation,
          venuePhone,
          expectedReturn,
          note,
          careAddress,
          careEpiPenLocation,
          liveSessionId,
          lastOpenedAt,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        token: { type: string }
        status: { type: string, enum: [active, expired, revoked] }
        childIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        petIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        sections: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/Section' } }
        durationHours: { type: integer, nullable: true }
        expiresAt: { type: string, format: date-time, nullable: true }
        hasPin: { type: boolean }
        failedPinCount: { type: integer }
        lockedUntil:
          type: string
          format: date-time
          nullable: true
          description: Null unless a lockout is in force.
        lockoutCount:
          type: integer
          description: Lockouts since the PIN was set.
        sitterId:
          type: string
          format: uuid
          nullable: true
          description: The sitter of the live session, or of the next one.
        parentLocation: { type: string }
        venuePhone: { type: string }
        expectedReturn: { type: string, format: date-time, nullable: true }
        note: { type: string }
        careAddress: { type: string }
        careEpiPenLocation: { type: string }
        liveSessionId: { type: string, format: uuid, nullable: true }
        lastOpenedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
      example:
        id: 5c2d9e74-81a6-4f0b-b3d7-0a9e4c6f1d02
        url: https://backsoon.example.com/c/ExampleToken0123456789
        token: ExampleToken0123456789
        status: active
        childIds: [0b7f6c1e-3d52-4a39-9c41-5e8a2f6d7b01]
        petIds: []
        sections: [safety]
        durationHours: null
        expiresAt: null
        hasPin: false
        failedPinCount: 0
        lockedUntil: null
        lockoutCount: 0
        sitterId: null
        parentLocation: Luca's Trattoria
        venuePhone: (202) 555-0119
        expectedReturn: null
        note: ''
        careAddress: ''
        careEpiPenLocation: ''
        liveSessionId: 9a41e0c8-6b27-4d95-8f13-7c5b3e2a9d03
        lastOpenedAt: '2027-01-09T22:02:00Z'
        createdAt: '2027-01-09T21:45:00Z'

    ShareLinkList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShareLink' } }

    PrintRequest:
      type: object
      required: [kind]
      properties:
        kind: { type: string, enum: [emergencySheet, fullGuide] }
        includeCodes:
          type: boolean
          description: Adds door codes, the WiFi password and door-lock notes.

    HtmlDocument:
      type: object
      required: [html]
      properties:
        html:
          type: string
          description: A complete page that needs no further request.
      example:
        html: <!doctype html><html lang="en"><title>Care card</title><p>An example card.</p></html>

    CareSessionState:
      type: string
      enum: [live, ended]

    Subject:
      description: A child or pet, with the name that it had at the time.
      type: object
      required: [id, kind, name]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [child, pet] }
        name: { type: string }

    CareSession:
      type: object
      required:
        [
          id,
          shareLinkId,
          state,
          startedAt,
          endedAt,
          openedAt,
          subjects,
          sitterId,
          sitterName,
          checkInName,
          checkedInAt,
          allergiesConfirmedAt,
          parentLocation,
          venuePhone,
          expectedReturn,
          note,
          entryCount,
          lastEntry,
          workedMinutes,
          correctedMinutes,
          hourlyRate,
          currency,
          pay,
          isPaid,
        ]
      properties:
        id: { type: string, format: uuid }
        shareLinkId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/CareSessionState' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        openedAt:
          type: string
          format: date-time
          nullable: true
          description: When the card was first opened in this session.
        subjects: { type: array, items: { $ref: '#/components/schemas/Subject' } }
        sitterId: { type: string, format: uuid, nullable: true }
        sitterName:
          type: string
          description: The assigned sitter, else the name given at check-in, else empty.
        checkInName: { type: string }
        checkedInAt: { type: string, format: date-time, nullable: true }
        allergiesConfirmedAt:
          type: string
          format: date-time
          nullable: true
          description: Null again once an included allergy changes.
        parentLocation: { type: string }
        venuePhone: { type: string }
        expectedReturn: { type: string, format: date-time, nullable: true }
        note: { type: string }
        entryCount: { type: integer }
        lastEntry:
          { type: object, nullable: true, allOf: [{ $ref: '#/components/schemas/LogEntry' }] }
        workedMinutes:
          type: integer
          description: '`correctedMinutes`, else from check-in (or the first open) to the end. 0 if never opened.'
        correctedMinutes: { type: integer, nullable: true }
        hourlyRate:
          type: number
          format: double
          nullable: true
          description: Frozen when the session got its sitter.
        currency: { type: string }
        pay: { type: number, format: double, nullable: true }
        isPaid: { type: boolean }
      example:
        id: 9a41e0c8-6b27-4d95-8f13-7c5b3e2a9d03
        shareLinkId: 5c2d9e74-81a6-4f0b-b3d7-0a9e4c6f1d02
        state: live
        startedAt: '2027-01-09T21:45:00Z'
        endedAt: null
        openedAt: '2027-01-09T22:02:00Z'
        subjects: [{ id: 0b7f6c1e-3d52-4a39-9c41-5e8a2f6d7b01, kind: child, name: Leo }]
        sitterId: null
        sitterName: Maya
        checkInName: Maya
        checkedInAt: '2027-01-09T22:03:00Z'
        allergiesConfirmedAt: '2027-01-09T22:03:00Z'
        parentLocation: Luca's Trattoria
        venuePhone: (202) 555-0119
        expectedReturn: null
        note: ''
        entryCount: 1
        lastEntry: null
        workedMinutes: 195
        correctedMinutes: null
        hourlyRate: null
        currency: USD
        pay: null
        isPaid: false

    CareSessionUpdate:
      description: An omitted field keeps its value.
      type: object
      properties:
        sitterId: { type: string, format: uuid, nullable: true }
        correctedMinutes: { type: integer, minimum: 0, maximum: 44640, nullable: true }
        isPaid: { type: boolean }

    CareSessionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CareSession' } }
        nextCursor: { type: string, nullable: true }
      example:
        items: []
        nextCursor: null

    LogEntryType:
      type: string
      enum: [meal, nap, diaper, medication, note, incident]

    Author:
      type: string
      enum: [sitter, parent]

    LogEntry:
      type: object
      required:
        [
          id,
          sessionId,
          type,
          text,
          author,
          childIds,
          petIds,
          subjects,
          dose,
          isIncident,
          occurredAt,
          createdAt,
          updatedAt,
          retractedAt,
          acknowledgedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/LogEntryType' }
        text: { type: string }
        author: { $ref: '#/components/schemas/Author' }
        childIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        petIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        subjects: { type: array, items: { $ref: '#/components/schemas/Subject' } }
        dose: { type: object, nullable: true, allOf: [{ $ref: '#/components/schemas/Dose' }] }
        isIncident:
          type: boolean
          description: True for an incident and for a rescue dose.
        occurredAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        updatedAt:
          type: string
          format: date-time
          description: Strictly increasing within a session, in whole milliseconds.
        retractedAt: { type: string, format: date-time, nullable: true }
        acknowledgedAt: { type: string, format: date-time, nullable: true }
      example:
        id: d3e85b19-2c70-4e64-a8f2-1b6d9c0e7a04
        sessionId: 9a41e0c8-6b27-4d95-8f13-7c5b3e2a9d03
        type: nap
        text: Out after one song
        author: sitter
        childIds: [0b7f6c1e-3d52-4a39-9c41-5e8a2f6d7b01]
        petIds: []
        subjects: [{ id: 0b7f6c1e-3d52-4a39-9c41-5e8a2f6d7b01, kind: child, name: Leo }]
        dose: null
        isIncident: false
        occurredAt: '2027-01-09T23:38:00Z'
        createdAt: '2027-01-09T23:38:00Z'
        updatedAt: '2027-01-09T23:38:00Z'
        retractedAt: null
        acknowledgedAt: null

    LogEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LogEntry' } }

    ParentNoteInput:
      type: object
      required: [text]
      properties:
        id:
          type: string
          format: uuid
          description: A repeat returns the stored entry.
        text: { $ref: '#/components/schemas/LogText' }

    SitterEntryInput:
      type: object
      required: [type]
      properties:
        id:
          type: string
          format: uuid
          description: A repeat returns the stored entry.
        sessionId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/LogEntryType' }
        text: { $ref: '#/components/schemas/LogText' }
        childIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        petIds: { type: array, maxItems: 200, items: { type: string, format: uuid } }
        medicineId:
          type: string
          format: uuid
          description: Records a dose for the child whose medicine this is, among `childIds` if given.
        occurredAt: { type: string, format: date-time }
        sentAt:
          type: string
          format: date-time
          description: The sender's clock when sending. The server shifts `occurredAt` by its error.

    PinAttempt:
      type: object
      required: [pin]
      properties:
        pin: { type: string }

    DoseFlag:
      type: string
      enum: [none, early, excess]

    DoseInput:
      type: object
      required: [childId, medicineId]
      properties:
        id:
          type: string
          format: uuid
          description: A repeat returns the stored dose.
        childId: { type: string, format: uuid }
        medicineId: { type: string, format: uuid }
        givenAt:
          type: string
          format: date-time
          description: Defaults to now.

    Dose:
      type: object
      required:
        [
          id,
          childId,
          medicineId,
          medicineName,
          amount,
          isRescue,
          author,
          givenAt,
          flag,
          retractedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        childId: { type: string, format: uuid }
        medicineId: { type: string, format: uuid }
        medicineName: { type: string }
        amount: { type: string }
        isRescue: { type: boolean }
        author: { $ref: '#/components/schemas/Author' }
        givenAt: { type: string, format: date-time }
        flag: { $ref: '#/components/schemas/DoseFlag' }
        retractedAt: { type: string, format: date-time, nullable: true }
      example:
        id: e6097c3b-54d1-4a82-9b6e-8f1d0a4c2b06
        childId: 0b7f6c1e-3d52-4a39-9c41-5e8a2f6d7b01
        medicineId: 71f4a6d2-9e38-4b5c-8d07-3a2c5f8b6e05
        medicineName: Children's ibuprofen
        amount: 5 mL
        isRescue: false
        author: parent
        givenAt: '2027-01-09T23:15:00Z'
        flag: none
        retractedAt: null

    DoseStatus:
      description: Present for each listed medicine that has a dose, across all links and sessions.
      type: object
      required: [childId, medicineId, lastDose, doseCountLast24Hours, nextAllowedAt, flagIfGivenNow]
      properties:
        childId: { type: string, format: uuid }
        medicineId: { type: string, format: uuid }
        lastDose: { $ref: '#/components/schemas/Dose' }
        doseCountLast24Hours: { type: integer }
        nextAllowedAt:
          type: string
          format: date-time
          nullable: true
          description: Null when a dose now would not be flagged.
        flagIfGivenNow: { $ref: '#/components/schemas/DoseFlag' }

    LiveStatus:
      type: object
      required: [liveSessions, unacknowledgedIncidents, doseStatuses, serverTime]
      properties:
        liveSessions: { type: array, items: { $ref: '#/components/schemas/CareSession' } }
        unacknowledgedIncidents: { type: array, items: { $ref: '#/components/schemas/LogEntry' } }
        doseStatuses: { type: array, items: { $ref: '#/components/schemas/DoseStatus' } }
        serverTime: { type: string, format: date-time }
      example:
        liveSessions: []
        unacknowledgedIncidents: []
        doseStatuses: []
        serverTime: '2027-01-09T23:42:00Z'

    RefetchHint:
      type: object
      required: [topic]
      properties:
        topic: { type: string, enum: [entries, sessions, links, guide] }
        sessionId: { type: string, format: uuid }

    TimesheetSession:
      type: object
      required: [id, startedAt, endedAt, workedMinutes, hourlyRate, pay, isPaid]
      properties:
        id: { type: string, format: uuid }
        startedAt:
          type: string
          format: date-time
          description: When the paid time began.
        endedAt: { type: string, format: date-time }
        workedMinutes: { type: integer }
        hourlyRate: { type: number, format: double, nullable: true }
        pay: { type: number, format: double, nullable: true }
        isPaid: { type: boolean }

    TimesheetWeek:
      type: object
      required: [weekStart, currency, workedMinutes, pay, unpaidPay, sessions]
      properties:
        weekStart:
          type: string
          format: date
          description: A Monday in the family's time zone.
        currency:
          type: string
          description: A week with two currencies is listed once for each.
        workedMinutes: { type: integer }
        pay: { type: number, format: double }
        unpaidPay: { type: number, format: double }
        sessions: { type: array, items: { $ref: '#/components/schemas/TimesheetSession' } }

    Timesheet:
      type: object
      required: [weeks]
      properties:
        weeks: { type: array, items: { $ref: '#/components/schemas/TimesheetWeek' } }
      example:
        weeks:
          - weekStart: '2027-01-04'
            currency: USD
            workedMinutes: 195
            pay: 58.5
            unpaidPay: 58.5
            sessions:
              - id: 9a41e0c8-6b27-4d95-8f13-7c5b3e2a9d03
                startedAt: '2027-01-09T22:03:00Z'
                endedAt: '2027-01-10T01:18:00Z'
                workedMinutes: 195
                hourlyRate: 18
                pay: 58.5
                isPaid: false
