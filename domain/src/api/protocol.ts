/** Raised when the app and the server can no longer understand one another. */
export const protocolVersion = '1';

export const headers = {
  /** Sent both ways. A reply without it came from a proxy or a captive portal. */
  protocol: 'icm-protocol',
  idempotencyKey: 'idempotency-key',
  /** When the person acted, by the server's clock as the device knew it. */
  actionTime: 'icm-action-time',
  serverTime: 'icm-server-time',
  /** The site version from which a command's changes are in the feed. */
  siteVersion: 'icm-site-version',
  /** Fields of an edit that lost to a newer edit, separated by commas. */
  overruled: 'icm-overruled',
  renewedToken: 'icm-renewed-token',
} as const;

/** RFC 7240's `Prefer`. A receipt is kept for ever, and with this it holds no copy of the answer. */
export const answerNotNeeded = 'return=minimal';

export const socketPath = '/api/socket';
