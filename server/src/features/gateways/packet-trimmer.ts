const continues = 0x80;
const longestHeader = 5;

/** A packet starts with its type, and then the length of the rest in digits of seven bits. */
const lengthIn = (header: number[]) =>
  header.slice(1).reduceRight((length, digit) => length * continues + (digit % continues), 0);

const digitsOf = (length: number): number[] =>
  length < continues ? [length] : [continues + (length % continues), ...digitsOf(length >> 7)];

/**
 * Cuts the end off each packet that is too long, as its bytes go by. MQTT 3.1.1 lets a broker send
 * 256 MB, and send it again until it is acknowledged. The parser would hold all of that in memory.
 */
export class PacketTrimmer {
  private readonly header: number[] = [];
  private toKeep = 0;
  private toCome = 0;

  constructor(private readonly mostBytes: number) {}

  trim(chunk: Buffer): Buffer {
    const kept: Buffer[] = [];
    for (let at = 0; at < chunk.length;) {
      const part = chunk.subarray(at, at + Math.max(this.toCome, 1));
      kept.push(this.toCome > 0 ? this.readBody(part) : this.readHeader(part.readUInt8()));
      at += part.length;
    }
    return Buffer.concat(kept);
  }

  private readHeader(byte: number) {
    const size = this.header.push(byte);
    if (size === 1 || (byte >= continues && size < longestHeader)) return Buffer.alloc(0);
    const header = this.header.splice(0);
    this.toCome = lengthIn(header);
    this.toKeep = Math.min(this.toCome, this.mostBytes);
    return Buffer.from([...header.slice(0, 1), ...digitsOf(this.toKeep)]);
  }

  private readBody(part: Buffer) {
    const kept = part.subarray(0, this.toKeep);
    this.toCome -= part.length;
    this.toKeep -= kept.length;
    return kept;
  }
}
