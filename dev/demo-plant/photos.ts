import { readFile } from 'node:fs/promises';
import { uploadPhoto } from '@icm/domain/photos/commands';
import { photoMediaType } from '@icm/domain/photos/photo';
import type { Person } from '../api-client';

/** Drawings stand in for what a camera would see. */
export type Picture = 'leak' | 'belt';

export async function photograph(person: Person, picture: Picture): Promise<string> {
  const bytes = await readFile(new URL(`pictures/${picture}.jpg`, import.meta.url));
  return (await person.call(uploadPhoto, {}, new Blob([bytes], { type: photoMediaType }))).id;
}
