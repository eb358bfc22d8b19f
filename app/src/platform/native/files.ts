import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../files';

export const nativeFiles: Files = {
  async share({ name, mediaType, bytes }) {
    const file = new File(Paths.cache, name.replace(/[/\\]/g, '-'));
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
  },

  async pick() {
    const picked = (await getDocumentAsync()).assets?.[0];
    return picked ? { name: picked.name, content: new File(picked.uri) } : null;
  },
};
