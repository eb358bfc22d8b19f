import { sql } from 'kysely';

// Arrays in PostgreSQL's binary format, which the driver sends for a Buffer. For thousands of
// readings this spares both ends the printing and parsing of every element.

const headerBytes = 20;
const nullLength = -1;

interface ElementType<Value> {
  name: string;
  oid: number;
  bytes: number;
  write: (view: DataView, offset: number, value: Value) => void;
}

function arrayOf<Value>({ name, oid, bytes, write }: ElementType<Value>) {
  const cast = sql.raw(`${name}[]`);
  return (values: readonly (Value | null)[]) => {
    const buffer = Buffer.allocUnsafe(headerBytes + values.length * (4 + bytes));
    const [dimensions, mayHaveNulls, firstIndex] = [1, 1, 1];
    const header = [dimensions, mayHaveNulls, oid, values.length, firstIndex];
    const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
    header.forEach((word, place) => view.setInt32(4 * place, word));
    let offset = headerBytes;
    for (const value of values) {
      view.setInt32(offset, value === null ? nullLength : bytes);
      offset += 4;
      if (value === null) continue;
      write(view, offset, value);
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
  write: (view, offset, ms) => view.setBigInt64(offset, BigInt(ms - postgresEpoch) * 1000n),
});

export const doubles = arrayOf<number>({
  name: 'float8',
  oid: 701,
  bytes: 8,
  write: (view, offset, value) => view.setFloat64(offset, value),
});

/** Where each byte's two digits begin in a UUID's text. */
const uuidPlaces = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];

/** Letters of either case have bit 6 set, and "a" has 1 in its low bits. */
function hexDigit(text: string, place: number) {
  const code = text.charCodeAt(place);
  return (code & 15) + 9 * (code >> 6);
}

export const uuids = arrayOf<string>({
  name: 'uuid',
  oid: 2950,
  bytes: 16,
  write(view, offset, id) {
    for (const place of uuidPlaces) {
      view.setUint8(offset++, 16 * hexDigit(id, place) + hexDigit(id, place + 1));
    }
  },
});
