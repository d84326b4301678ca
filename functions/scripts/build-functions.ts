import { build } from 'esbuild';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const NODE_VERSION = '24';
const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '..');

/** The Firebase CLI and runtime load these from node_modules. Everything else is bundled. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

/** Bundled CommonJS packages call `require` for Node's modules, and an ES module has none. */
const REQUIRE_BANNER =
  "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);";

const lockfileSchema = z.object({ packages: z.record(z.string(), z.object({ version: z.string().optional() })) });

/** Pins the external packages to the versions that the tests ran with. */
async function getLockedDependencies() {
  const lockfile = await readFile(path.join(FUNCTIONS_DIRECTORY, '../package-lock.json'), 'utf8');
  const { packages } = lockfileSchema.parse(JSON.parse(lockfile));
  return Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => {
      const version = packages[`node_modules/${name}`]?.version;
      if (!version) throw new Error(`package-lock.json has no version of ${name}`);
      return [name, version];
    }),
  );
}

async function buildFunctions(outputDirectory: string) {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: [path.join(FUNCTIONS_DIRECTORY, 'src/index.ts')],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    // The emulator runs the bundle on the developer's Node, which may be older than the deployed one.
    target: 'node20',
    // Splitting needs ES modules. It puts each dynamic import in a file that a cold start does not load.
    format: 'esm',
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    external: EXTERNAL_PACKAGES,
    banner: { js: REQUIRE_BANNER },
    sourcemap: 'external',
    logLevel: 'warning',
  });
  const manifest = {
    name: 'rousewell-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies: await getLockedDependencies(),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  console.log(`Built ${path.relative(process.cwd(), outputDirectory)}`);
}

void buildFunctions(path.join(FUNCTIONS_DIRECTORY, 'dist'));
