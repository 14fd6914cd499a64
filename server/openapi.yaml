openapi: 3.0.3
info:
  title: Leeway API
  version: 1.0.0
  description: Anonymous submission intake and clip hosting for the Leeway app.
paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the server can read its database
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: The status is `ok`.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`'
  /media/{mediaRef}:
    get:
      operationId: getClip
      summary: Stream an audio or video clip
      parameters:
      - in: header
        name: Range
        schema:
          type: string
        description: 'One range: `bytes=0-1023`.'
      - in: path
        name: mediaRef
        schema:
          type: string
          pattern: ^[a-z0-9-]{1,100}\.(m4a|mp4)$
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            audio/mp4:
              schema:
                type: string
                format: binary
            video/mp4:
              schema:
                type: string
                format: binary
          description: The whole clip.
        '206':
          content:
            audio/mp4:
              schema:
                type: string
                format: binary
            video/mp4:
              schema:
                type: string
                format: binary
          description: The range.
        '304':
          description: '`If-None-Match` matches the clip''s `ETag`.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '412':
          description: '`If-Match` differs from the clip''s `ETag`.'
        '416':
          description: The range starts past the end of the clip.
  /submissions:
    post:
      operationId: createSubmission
      summary: Store an anonymous submission
      tags:
      - submissions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Submission'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubmissionReceipt'
          description: Stored, now or earlier.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid` or `parse_error`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unknown_code`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`'
components:
  schemas:
    Error:
      type: object
      properties:
        error:
          type: string
          description: Machine-readable error code.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by field name. Present only with the code `invalid`.
      required:
      - error
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Submission:
      type: object
      description: The anonymous result of one completed assessment.
      properties:
        submissionId:
          type: string
          pattern: ^[A-Za-z0-9_-]{21}$
          description: Random nanoid. A retry sends the same one.
        target:
          type: string
          enum:
          - research
          - company
        month:
          type: string
          pattern: ^2[0-9]{3}-(0[1-9]|1[0-2])$
          description: Month of completion. It must have begun in some time zone.
        scaleMeans:
          type: object
          properties:
            autonomy:
              type: number
              minimum: 1
              maximum: 5
            task_significance:
              type: number
              minimum: 1
              maximum: 5
            cognitive_demands:
              type: number
              minimum: 1
              maximum: 5
            emotional_demands:
              type: number
              minimum: 1
              maximum: 5
            role_clarity:
              type: number
              minimum: 1
              maximum: 5
            rest_breaks:
              type: number
              minimum: 1
              maximum: 5
            time_pressure:
              type: number
              minimum: 1
              maximum: 5
            interruptions:
              type: number
              minimum: 1
              maximum: 5
            working_hours:
              type: number
              minimum: 1
              maximum: 5
            colleague_support:
              type: number
              minimum: 1
              maximum: 5
            supervisor_support:
              type: number
              minimum: 1
              maximum: 5
            recognition:
              type: number
              minimum: 1
              maximum: 5
            interpersonal_conflict:
              type: number
              minimum: 1
              maximum: 5
            incivility:
              type: number
              minimum: 1
              maximum: 5
            work_equipment:
              type: number
              minimum: 1
              maximum: 5
            workplace_design:
              type: number
              minimum: 1
              maximum: 5
            ambient_conditions:
              type: number
              minimum: 1
              maximum: 5
            physical_demands:
              type: number
              minimum: 1
              maximum: 5
            psychological_detachment:
              type: number
              minimum: 1
              maximum: 5
            self_efficacy:
              type: number
              minimum: 1
              maximum: 5
            extended_availability:
              type: number
              minimum: 1
              maximum: 5
            job_insecurity:
              type: number
              minimum: 1
              maximum: 5
          required:
          - autonomy
          - task_significance
          - cognitive_demands
          - emotional_demands
          - role_clarity
          - rest_breaks
          - time_pressure
          - interruptions
          - working_hours
          - colleague_support
          - supervisor_support
          - recognition
          - interpersonal_conflict
          - incivility
          - work_equipment
          - workplace_design
          - ambient_conditions
          - physical_demands
          - extended_availability
          - job_insecurity
          additionalProperties: false
          description: Every scale for `research`; only the required scales for `company`.
        blockIds:
          type: array
          items:
            type: string
            enum:
            - work_content
            - work_organization
            - social_relations
            - work_environment
            - new_work_forms
          minItems: 5
          maxItems: 5
          uniqueItems: true
        orgCode:
          type: string
          description: Required for `company`, refused for `research`. Ignores case,
            spaces and dashes.
        teamCode:
          type: string
          description: Required for `company`, refused for `research`. Ignores case,
            spaces and dashes.
      required:
      - blockIds
      - month
      - scaleMeans
      - submissionId
      - target
      additionalProperties: false
    SubmissionReceipt:
      type: object
      properties:
        submissionId:
          type: string
          description: The `submissionId` of the request.
      required:
      - submissionId
