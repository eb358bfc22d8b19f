import type { ColumnType } from 'kysely';

/** A jsonb column that is written as JSON text. */
export type Json<Value> = ColumnType<Value, string, string>;

export type FieldChanges = Record<string, { from: unknown; to: unknown }>;

/** Tables whose every row belongs to one site. Each feature adds its own in its tables.ts. */
export interface SiteTables {
  site_versions: { site_id: string; version: number };
  collection_versions: { site_id: string; collection: string; version: number };
  changes: { site_id: string; collection: string; record_id: string; version: number };
  epochs: { site_id: string; id: string; last_version: number | null };
  receipts: {
    site_id: string;
    user_id: string;
    key: string;
    call: string;
    answer: Json<unknown>;
    version: number;
    overruled: string[];
    created_at: string;
  };
  audit_log: {
    site_id: string;
    id: string;
    at: string;
    acted_at: string;
    user_id: string;
    action: string;
    collection: string | null;
    record_id: string | null;
    record_name: string | null;
    changes: Json<FieldChanges>;
    overruled: Json<Record<string, unknown>> | null;
  };
}

/** The few tables that are read before the site is known, or that belong to the host. */
export interface GlobalTables {
  site_directory: { site_id: string };
  accounts: {
    id: string;
    username: string;
    display_name: string;
    password_hash: string;
    creation_key: string | null;
    site_id: string | null;
    created_at: string;
  };
  sessions: { id: string; account_id: string; created_at: string; renewed_at: string };
  sweep_runs: { lane: string; finished_at: string };
}
