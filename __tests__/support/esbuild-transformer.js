const { createHash } = require('node:crypto');
const path = require('node:path');
const esbuild = require('esbuild');

const LOADER_BY_EXTENSION = { '.ts': 'ts', '.tsx': 'tsx' };

const TRANSFORM_OPTIONS = {
  format: 'cjs',
  target: 'node20',
  jsx: 'automatic',
  sourcemap: 'inline',
  // Jest's CommonJS runtime has no import(), so esbuild lowers it to require().
  supported: { 'dynamic-import': false },
};

/** A Jest transformer for the Node projects. Unlike babel-jest, it does not hoist `jest.mock` calls. */
module.exports = {
  getCacheKey(sourceText, sourcePath) {
    return createHash('sha1')
      .update(JSON.stringify([esbuild.version, TRANSFORM_OPTIONS, sourcePath, sourceText]))
      .digest('hex');
  },

  process(sourceText, sourcePath) {
    const loader = LOADER_BY_EXTENSION[path.extname(sourcePath)] ?? 'js';
    const { code } = esbuild.transformSync(sourceText, { ...TRANSFORM_OPTIONS, loader, sourcefile: sourcePath });
    return { code };
  },
};
