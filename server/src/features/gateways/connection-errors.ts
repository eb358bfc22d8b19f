import { excerpt } from '@icm/domain/gateways/sent-values';

const explanations: [code: RegExp, words: string][] = [
  [/ECONNREFUSED/, 'Nothing is listening at this address and port.'],
  [/ETIMEDOUT|UNREACH/, 'The broker cannot be reached from the server.'],
  [/ECONNRESET|EPIPE/, 'The broker closed the connection. Check whether its port uses TLS.'],
  [/ALTNAME/, 'The broker’s certificate is for another host name.'],
  [/CERT_HAS_EXPIRED/, 'The broker’s certificate has expired.'],
  [/CERT|UNABLE_TO_VERIFY/, 'The broker’s certificate is not trusted. Add its CA certificate.'],
  [/EPROTO|ERR_SSL/, 'TLS could not be set up. Check whether this port uses it.'],
];

/** Why a connection failed, worded for the administrator. */
export function explain(error: unknown) {
  const { code = '', message } = error as NodeJS.ErrnoException;
  return explanations.find(([pattern]) => pattern.test(code))?.[1] ?? excerpt(message || code, 300);
}
