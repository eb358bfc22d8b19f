import { z } from 'zod';
import { id } from '../api/fields';

export const photoMediaType = 'image/jpeg';

/** A device shrinks each photo to a small fraction of this. */
export const maxPhotoBytes = 5 * 2 ** 20;

/** The most photos in one answer or one request. */
export const mostPhotos = 10;

/** A record may name a photo before it has arrived, because photos travel in their own queue. */
export const photoIds = z.array(id).max(mostPhotos);
