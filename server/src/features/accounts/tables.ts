export {};

declare module '../../db/tables' {
  interface GlobalTables {
    wrong_guesses: { subject: string; count: number; last_at: string };
  }
}
