import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Metro writes sources as "/dev/x.ts", and esbuild as "../../dev/x.ts". */
const DEV_SOURCE = /^(\/|(\.\.\/)*)(dev|__tests__)\//;

/** Returns the modules of every bundle in `outputDirectory`, as its source maps list them. */
function listSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(outputDirectory, fileName), 'utf8'))
    .flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources)
    .map((source) => source.replace(process.cwd(), ''));
}

for (const outputDirectory of process.argv.slice(2)) {
  const sources = listSources(outputDirectory);
  // Every bundle includes domain/, so its absence means that the paths have a form that DEV_SOURCE would miss.
  if (!sources.some((source) => /^(\/|(\.\.\/)*)domain\//.test(source))) {
    throw new Error(`no source map lists domain/: outputDirectory=${outputDirectory}`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(`${outputDirectory} contains development code: ${devSources.join(', ')}`);
  }
  console.log(`${outputDirectory}: ${sources.length} modules, none from dev/`);
}
