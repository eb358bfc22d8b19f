import { inflateSync } from 'node:zlib';

export const pageCountOf = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

/** The characters that a PDF's fonts have a glyph for, read from their maps back to Unicode. */
export function charactersDrawnIn(pdf) {
  const streams = pdf
    .toString('latin1')
    .matchAll(/\/FlateDecode\s*>>\s*stream\n(.*?)\nendstream/gs);
  const maps = [...streams]
    .map(([, bytes]) => inflateSync(Buffer.from(bytes, 'latin1')).toString('latin1'))
    .filter((stream) => stream.includes('beginbfrange'));
  const codes = maps.flatMap((map) => map.match(/\[.*\]/g)).join('');
  return new Set(
    Buffer.from(codes.replace(/[^\da-f]/gi, ''), 'hex')
      .swap16()
      .toString('utf16le'),
  );
}
