import type { Notice } from '@icm/domain/notifications/notice';

export interface PushMessage {
  token: string;
  notice: Notice;
}

export type PushResult =
  /** With a ticket, the sender has a receipt to give later. */
  | { is: 'sent'; ticket?: string }
  | { is: 'failed'; reason: string }
  /** The token is dead, and is to be cleared. A device that is only out of reach has `failed`. */
  | { is: 'unregistered' };

export interface PushSender {
  /** Keeps its deliveries apart from those of other senders. */
  name: string;
  accepts(token: string): boolean;
  /** Answers with a result for each message, in order. */
  send(messages: PushMessage[]): Promise<PushResult[]>;
  /** What became of these tickets. Those that are not settled yet are left out. */
  receipts?(tickets: string[]): Promise<Map<string, PushResult>>;
}
