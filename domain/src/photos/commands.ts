import { z } from 'zod';
import { everyone } from '../api/access';
import { endpoint } from '../api/endpoint';
import { byId, id } from '../api/fields';
import { maxPhotoBytes, photoMediaType } from './photo';

export const uploadPhoto = endpoint({
  name: 'photos.upload',
  summary: 'Store a JPEG photo. Sending the same id and bytes again changes nothing',
  method: 'POST',
  path: '/api/photos',
  status: 201,
  access: everyone,
  accepts: [photoMediaType],
  maxBodyBytes: maxPhotoBytes,
  input: z.object({ id: id.optional() }),
  output: byId,
});

export const getPhoto = endpoint({
  name: 'photos.get',
  summary: 'Read a photo',
  method: 'GET',
  path: '/api/photos/:id',
  access: everyone,
  produces: [photoMediaType],
  input: byId,
  output: z.never(),
});

export const mostPhotosChecked = 1000;

export const findMissingPhotos = endpoint({
  name: 'photos.find_missing',
  summary: 'Ask which of these photos the server lacks',
  method: 'POST',
  path: '/api/photos/missing',
  access: everyone,
  input: z.object({ ids: z.array(id).max(mostPhotosChecked) }),
  output: z.object({ missing: z.array(id) }),
});
