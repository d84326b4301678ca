/** @type {import('knip').KnipConfig} */
module.exports = {
  workspaces: {
    '.': {
      entry: [
        'dev/app/index.ts',
        'dev/*.config.js',
        'dev/console/public/console.js',
        'dev/functions/index.ts',
        'dev/screenshots/scenarios/*.ts',
        '__tests__/**/*.test.{ts,tsx}',
        '__tests__/support/**/*.js',
      ],
      ignoreDependencies: [
        // The server's workspaces declare these. Tests and dev/ run the server code, and must share its copies.
        'aws4fetch',
        'express',
        'firebase-admin',
        'firebase-functions',
        'nodemailer',
        'postal-mime',
        'smtp-server',
        'temporal-polyfill',
        // Jest depends on it.
        'babel-jest',
        // A peer dependency of the Expo modules that load sounds and fonts.
        'expo-asset',
      ],
    },
    functions: { entry: ['src/index.ts'] },
    'smtp-relay': {},
  },
  ignoreBinaries: ['prometheus-alertmanager'],
};
