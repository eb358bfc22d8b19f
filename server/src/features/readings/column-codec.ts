import { deflateRawSync, inflateRawSync } from 'node:zlib';

// Lossless compression for columns of numbers. docs/readings.md gives the format.

const formatVersion = 1;
const mostDecimals = 12;
/** In place of a count of decimals: the column is plain doubles. */
const asDoubles = 15;
/** Leaves room for a difference of differences, doubled, to stay an exact integer. */
const largestWhole = 2 ** 49;
const mostBytesPerNumber = 8;

class Writer {
  private length = 0;
  constructor(private readonly buffer: Buffer) {}

  whole(value: number) {
    let rest = value < 0 ? -2 * value - 1 : 2 * value;
    for (; rest >= 128; rest = Math.floor(rest / 128)) {
      this.buffer[this.length++] = 128 + (rest % 128);
    }
    this.buffer[this.length++] = rest;
  }

  double(value: number) {
    this.length = this.buffer.writeDoubleBE(value, this.length);
  }

  written() {
    return this.buffer.subarray(0, this.length);
  }
}

class Reader {
  private offset = 0;
  constructor(private readonly buffer: Buffer) {}

  whole() {
    let folded = 0;
    for (let weight = 1, byte = 128; byte >= 128; weight *= 128) {
      byte = this.buffer.readUInt8(this.offset++);
      folded += (byte % 128) * weight;
    }
    return folded % 2 === 0 ? folded / 2 : -(folded + 1) / 2;
  }

  double() {
    this.offset += 8;
    return this.buffer.readDoubleBE(this.offset - 8);
  }
}

// Parsed, because the language does not promise that `10 ** n` is exact.
const scaleFor = (decimals: number) => Number(`1e${decimals}`);

/** The fewest decimals that give back every value exactly. */
function decimalsOf(column: number[]): number {
  for (let decimals = 0; decimals <= mostDecimals; decimals++) {
    const scale = scaleFor(decimals);
    const survives = (value: number) => {
      const whole = Math.round(value * scale) + 0;
      return Math.abs(whole) <= largestWhole && Object.is(whole / scale, value);
    };
    if (column.every(survives)) return decimals;
  }
  return asDoubles;
}

const commonDivisor = (a: number, b: number): number =>
  b === 0 ? Math.abs(a) : commonDivisor(b, a % b);

function writeColumn(writer: Writer, column: number[]) {
  const decimals = decimalsOf(column);
  writer.whole(decimals);
  if (decimals === asDoubles) return column.forEach((value) => writer.double(value));

  const scale = scaleFor(decimals);
  const wholes = column.map((value) => Math.round(value * scale));
  const steps = wholes.slice(1).map((whole, index) => whole - (wholes[index] ?? 0));
  const resolution = steps.reduce((divisor, step) => commonDivisor(step, divisor), 0) || 1;
  const usualStep = new Float64Array(steps).sort()[steps.length >> 1] ?? 0;
  for (const head of [wholes[0] ?? 0, usualStep, resolution]) writer.whole(head);
  for (const step of steps) writer.whole((step - usualStep) / resolution);
}

function readColumn(reader: Reader, length: number): number[] {
  const decimals = reader.whole();
  if (decimals === asDoubles) return Array.from({ length }, () => reader.double());

  const scale = scaleFor(decimals);
  let whole = reader.whole();
  const [usualStep, resolution] = [reader.whole(), reader.whole()];
  const column: number[] = [];
  for (let index = 0; index < length; index++) {
    if (index > 0) whole += usualStep + reader.whole() * resolution;
    column.push(whole / scale);
  }
  return column;
}

/** The columns must be equally long. */
export function packColumns(columns: number[][]): Buffer {
  const length = columns[0]?.length ?? 0;
  const mostNumbers = 3 + columns.length * (length + 4);
  const writer = new Writer(Buffer.allocUnsafe(mostNumbers * mostBytesPerNumber));
  for (const head of [formatVersion, columns.length, length]) writer.whole(head);
  for (const column of columns) writeColumn(writer, column);
  return deflateRawSync(writer.written());
}

export function unpackColumns(packed: Buffer): number[][] {
  const reader = new Reader(inflateRawSync(packed));
  const [version, columns, length] = [reader.whole(), reader.whole(), reader.whole()];
  if (version !== formatVersion) throw new Error(`Packing format ${version} is not known.`);
  return Array.from({ length: columns }, () => readColumn(reader, length));
}
