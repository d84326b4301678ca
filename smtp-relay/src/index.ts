import { parseRelayConfig } from './relay-config';
import { startRelay } from './start-relay';

async function main(): Promise<void> {
  const config = parseRelayConfig(process.env);
  const relay = await startRelay(config, console);
  console.log(`SMTP relay listening on ${config.SMTP_HOST}:${relay.port}, SMTP_TLS=${config.SMTP_TLS}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void relay.close());
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
