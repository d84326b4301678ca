import { existsSync } from 'node:fs';
import path from 'node:path';
import { ADMIN_USAGE, parseAdminCommand } from '../src/admin/admin-commands';
import { createProductionContext } from '../src/production/create-production-context';

const ENV_FILE = path.join(__dirname, '../.env');

async function runAdminCommand(args: string[]): Promise<string> {
  if (args.length === 0 || args.includes('--help')) return ADMIN_USAGE;
  const runAction = parseAdminCommand(args);
  // Application Default Credentials would otherwise choose a project silently.
  if (!process.env.GOOGLE_CLOUD_PROJECT) throw new Error('set GOOGLE_CLOUD_PROJECT to the id of the Firebase project');
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  // The deployed scheduler sends the invitation, so the command needs no gateway and no secret.
  const environment = { API_URL: process.env.API_URL, INBOUND_MAIL_DOMAIN: process.env.INBOUND_MAIL_DOMAIN };
  return runAction(createProductionContext(environment, console));
}

runAdminCommand(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
