import { second } from '@icm/domain/time/durations';
import { createTransport } from 'nodemailer';

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: { to: string; subject: string; text: string }): Promise<unknown>;
}

const timeoutMs = 20 * second;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  // The header keeps out-of-office replies away.
  const headers = { 'auto-submitted': 'auto-generated' };
  return { send: (mail) => transport.sendMail({ ...mail, from, headers }) };
}
