import type { Readable } from 'node:stream';
import { maxPhotoBytes } from '@icm/domain/photos/photo';
import { notAPhoto } from '@icm/domain/problems/photos';
import { JPG } from 'image-size/types/jpg';
import readBody from 'raw-body';

function isJpeg(bytes: Buffer) {
  try {
    return JPG.validate(bytes) && JPG.calculate(bytes).width > 0;
  } catch {
    return false;
  }
}

/** Reads a body up to the size limit. Only its header is checked: the server decodes no picture. */
export async function readJpeg(body: Readable): Promise<Buffer> {
  const bytes = await readBody(body, { limit: maxPhotoBytes });
  if (!isJpeg(bytes)) throw notAPhoto();
  return bytes;
}
