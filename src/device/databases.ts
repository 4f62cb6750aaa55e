export type SqlValue = string | number | null;

export interface Database {
  /** Runs statements that take no values. */
  exec(sql: string): Promise<void>;
  run(sql: string, values: SqlValue[]): Promise<void>;
  all<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** SQLite with FTS5. */
export interface Databases {
  open(name: string): Promise<Database>;
  /** Removes a closed database. */
  remove(name: string): Promise<void>;
}
