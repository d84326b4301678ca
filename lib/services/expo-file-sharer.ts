import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from './file-sharer';

export function createExpoFileSharer(): FileSharer {
  return {
    async share({ name, mime, content }) {
      // The receiving app can read the file after the sheet has closed, so its deletion is left to the system.
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
    },
  };
}
