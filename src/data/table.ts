import type { z } from 'zod/v3';

import type { SqlValue } from '@/services/SqliteConnection';

import type { Reader, Transaction } from './database';

/** Appended to a column to match the JSON array in one parameter, however long it is. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export interface Table<Entity> {
  /** `clauses` follows the table name. Each row is checked against the schema. */
  select(reader: Reader, clauses?: string, parameters?: SqlValue[]): Promise<Entity[]>;
  insert(transaction: Transaction, entity: Entity): Promise<void>;
  /** Returns whether the row exists. */
  update(transaction: Transaction, id: SqlValue, changes: Partial<Entity>): Promise<boolean>;
}

/** `source` follows `FROM`: a table name and its clauses. */
export async function countRows(
  reader: Reader,
  source: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const sql = `SELECT count(*) AS rowCount FROM ${source}`;
  return (await reader.select<{ rowCount: number }>(sql, parameters))[0].rowCount;
}

/** Maps entities to the rows of a table whose columns have the names of the schema's fields. */
export function defineTable<Schema extends z.AnyZodObject>(definition: {
  name: string;
  schema: Schema;
  booleanColumns?: (keyof z.infer<Schema>)[];
  jsonColumns?: (keyof z.infer<Schema>)[];
}): Table<z.infer<Schema>> {
  const { name, schema } = definition;
  const booleanColumns = new Set<PropertyKey>(definition.booleanColumns);
  const jsonColumns = new Set<PropertyKey>(definition.jsonColumns);
  const columns = Object.keys(schema.shape);

  function decodeValue(column: string, value: SqlValue): unknown {
    if (booleanColumns.has(column)) return value === 1;
    return jsonColumns.has(column) && value !== null ? JSON.parse(String(value)) : value;
  }

  function encodeValue(column: string, value: unknown): SqlValue {
    if (booleanColumns.has(column)) return value ? 1 : 0;
    return jsonColumns.has(column) && value !== null ? JSON.stringify(value) : (value as SqlValue);
  }

  return {
    async select(reader, clauses = '', parameters = []) {
      const rows = await reader.select(`SELECT ${columns} FROM ${name} ${clauses}`, parameters);
      return rows.map((row) =>
        schema.parse(
          Object.fromEntries(columns.map((column) => [column, decodeValue(column, row[column])])),
        ),
      );
    },
    async insert(transaction, entity) {
      const checked = schema.parse(entity);
      await transaction.execute(
        `INSERT INTO ${name} (${columns}) VALUES (${columns.map(() => '?')})`,
        columns.map((column) => encodeValue(column, checked[column])),
      );
    },
    async update(transaction, id, changes) {
      const changedColumns = columns.filter((column) => changes[column] !== undefined);
      const values = changedColumns.map((column) =>
        encodeValue(column, schema.shape[column].parse(changes[column])),
      );
      const assignments = changedColumns.map((column) => `${column} = ?`);
      const sql = `UPDATE ${name} SET ${assignments} WHERE id = ?`;
      return (await transaction.execute(sql, [...values, id])) > 0;
    },
  };
}
