import { sql } from 'kysely';

// Arrays in PostgreSQL's binary format, which the driver sends for a Buffer. For thousands of
// readings this spares both ends the printing and parsing of every element.

const headerBytes = 20;
const nullLength = -1;

interface ElementType<Value> {
  name: string;
  oid: number;
  bytes: number;
  write: (buffer: Buffer, value: Value, offset: number) => unknown;
}

function arrayOf<Value>({ name, oid, bytes, write }: ElementType<Value>) {
  const cast = sql.raw(`${name}[]`);
  return (values: readonly (Value | null)[]) => {
    const buffer = Buffer.allocUnsafe(headerBytes + values.length * (4 + bytes));
    const [dimensions, mayHaveNulls, firstIndex] = [1, 1, 1];
    let offset = 0;
    for (const word of [dimensions, mayHaveNulls, oid, values.length, firstIndex]) {
      offset = buffer.writeInt32BE(word, offset);
    }
    for (const value of values) {
      offset = buffer.writeInt32BE(value === null ? nullLength : bytes, offset);
      if (value === null) continue;
      write(buffer, value, offset);
      offset += bytes;
    }
    return sql`${buffer.subarray(0, offset)}::${cast}`;
  };
}

/** A timestamp is a count of microseconds from here. */
const postgresEpoch = Date.UTC(2000, 0, 1);

export const readTimestamp = (buffer: Buffer, offset: number) =>
  Number(buffer.readBigInt64BE(offset) / 1000n) + postgresEpoch;

export const timestamps = arrayOf<number>({
  name: 'timestamptz',
  oid: 1184,
  bytes: 8,
  write: (buffer, ms, offset) => buffer.writeBigInt64BE(BigInt(ms - postgresEpoch) * 1000n, offset),
});

export const doubles = arrayOf<number>({
  name: 'float8',
  oid: 701,
  bytes: 8,
  write: (buffer, value, offset) => buffer.writeDoubleBE(value, offset),
});

/** Where each byte's two digits begin in a UUID's text. */
const uuidPlaces = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];

/** Letters of either case have bit 6 set, and "a" has 1 in its low bits. */
const hexDigit = (code: number) => (code & 15) + 9 * (code >> 6);

export const uuids = arrayOf<string>({
  name: 'uuid',
  oid: 2950,
  bytes: 16,
  write(buffer, id, offset) {
    for (const place of uuidPlaces) {
      buffer[offset++] = 16 * hexDigit(id.charCodeAt(place)) + hexDigit(id.charCodeAt(place + 1));
    }
  },
});
