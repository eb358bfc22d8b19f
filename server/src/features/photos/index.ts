import { randomUUID } from 'node:crypto';
import { findMissingPhotos, getPhoto, uploadPhoto } from '@icm/domain/photos/commands';
import { photoMediaType } from '@icm/domain/photos/photo';
import { idTaken, notFound } from '@icm/domain/problems/general';
import { toInstant } from '@icm/domain/time/durations';
import type { SiteReader } from '../../db/site-reader';
import type { FeatureFactory } from '../../feature';
import { onMemberCall, onQuery } from '../../http/handlers';
import { FileAnswer } from '../../http/route';
import { insertPhoto, missingPhotos, readPhotos } from './queries';
import { readJpeg } from './read-jpeg';

async function bytesOf(site: SiteReader, id: string) {
  const bytes = (await readPhotos(site, [id])).get(id);
  if (!bytes) throw notFound('photo');
  return bytes;
}

export const photosFeature: FeatureFactory = ({ database, clock }) => ({
  routes: [
    onMemberCall(uploadPhoto, async ({ request, site, user }, { id = randomUUID() }) => {
      const bytes = await readJpeg(request.raw);
      const isNew = await insertPhoto(database, {
        site_id: site.id,
        id,
        created_at: toInstant(clock.now()),
        taken_by: user.id,
        bytes,
      });
      if (!isNew && !bytes.equals(await site.read((reader) => bytesOf(reader, id))))
        throw idTaken();
      return { id };
    }),

    onQuery(
      getPhoto,
      async (site, { id }) => new FileAnswer(`${id}.jpg`, photoMediaType, await bytesOf(site, id)),
    ),

    onQuery(findMissingPhotos, async (site, { ids }) => ({
      missing: await missingPhotos(site, ids),
    })),
  ],
});
