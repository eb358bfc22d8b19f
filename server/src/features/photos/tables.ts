export interface PhotoRow {
  site_id: string;
  id: string;
  created_at: string;
  taken_by: string;
  bytes: Buffer;
}

declare module '../../db/tables' {
  interface SiteTables {
    photos: PhotoRow;
  }
}
