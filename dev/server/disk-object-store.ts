import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ObjectStore } from '@/functions/src/adapters/object-store';

/** Returns a store that keeps each object as a file in `directory`, which it creates on the first write. */
export function createDiskObjectStore(directory: string): ObjectStore {
  // A key may contain path separators, so the file is named after its hash.
  const getFilePath = (key: string) => path.join(directory, createHash('sha256').update(key).digest('hex'));

  return {
    isConfigured: true,

    async put(key, bytes) {
      await mkdir(directory, { recursive: true });
      await writeFile(getFilePath(key), bytes);
    },

    async get(key, range) {
      const filePath = getFilePath(key);
      if (!existsSync(filePath)) return null;
      const bytes = await readFile(filePath);
      return range ? bytes.subarray(range.start, range.end + 1) : bytes;
    },

    delete: (key) => rm(getFilePath(key), { force: true }),
  };
}
