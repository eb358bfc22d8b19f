const networkFailure =
  /^E(CONNREFUSED|CONNRESET|PIPE|NOTFOUND|AI_AGAIN|TIMEDOUT|(HOST|NET)UNREACH)$/;

/** PostgreSQL's driver gives these no code of their own. */
const driverFailure =
  /^(connect ENOENT|Connection terminated|timeout (expired|exceeded)|Client has encountered a connection error)/;

/** Whether the database could not be reached, or its connection broke. */
export const isConnectionError = ({ code = '', message }: Error & { code?: string }) =>
  networkFailure.test(code) || driverFailure.test(message);
