import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../files';

function download(file: File) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const browserFiles: Files = {
  async share({ name, mediaType, bytes }) {
    const file = new File([bytes], name, { type: mediaType });
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    await navigator.share({ files: [file] }).catch((error: DOMException) => {
      // A browser refuses to share once the tap that asked for it is a few seconds old.
      if (error.name !== 'AbortError') download(file);
    });
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, content: file } : null;
  },
};
