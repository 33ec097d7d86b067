components:
  securitySchemes:
    bearer: { type: http, scheme: bearer }
  parameters:
    Block:
      in: query
      name: block
      description: The block to work in. Only an admin may name one other than her own.
      schema: { type: string, format: uuid }
    Id:
      in: path
      name: id
      required: true
      schema: { type: string, format: uuid }
  responses:
    Error:
      description: A refusal, with a code that programs can rely on.
      content:
        application/json:
          schema:
            type: object
            required: [status, code, message]
            properties:
              status: { type: integer }
              code: { type: string }
              message: { type: string }
              details: {}
  schemas:
    Op:
      type: object
      required: [id, table, row_id, op, version]
      properties:
        id: { type: string, maxLength: 64, description: "An id that was sent before gets its first result again." }
        table: { type: string, example: cbos }
        row_id: { type: string, format: uuid }
        op: { type: string, enum: [upsert, delete] }
        version: { type: integer, description: "The version that the edit was made on, 0 for a new row." }
        payload: { type: object, description: "The whole row, less what is computed." }
    Change:
      type: object
      properties:
        table: { type: string }
        row_id: { type: string, format: uuid }
        op: { type: string, enum: [upsert, delete] }
        version: { type: integer }
        payload: { type: object, nullable: true }
        home: { type: string, nullable: true, description: "The CBO or user that the row is filed under." }
        created_by: { type: string, nullable: true }
        updated_by: { type: string, nullable: true }
        updated_at: { type: integer, description: "Milliseconds since 1970." }
