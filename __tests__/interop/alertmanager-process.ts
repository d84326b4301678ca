import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const LISTENING_LOG_LINE = /msg="Listening on" address=(127\.0\.0\.1:[1-9]\d*)/;

export interface Alertmanager {
  postAlert(alert: object): Promise<void>;
  getLog(): string;
  stop(): Promise<void>;
}

/** Runs Debian's Alertmanager on a free loopback port, with clustering off and `receiver` as its only receiver. */
export async function startAlertmanager(receiver: object): Promise<Alertmanager> {
  const directory = await mkdtemp(path.join(tmpdir(), 'alertmanager-'));
  const configPath = path.join(directory, 'alertmanager.yml');
  const route = { receiver: 'rousewell', group_by: ['alertname'], group_wait: '0s', group_interval: '1s' };
  // JSON is valid YAML.
  await writeFile(configPath, JSON.stringify({ route, receivers: [{ name: 'rousewell', ...receiver }] }));

  const child = spawn('prometheus-alertmanager', [
    `--config.file=${configPath}`,
    `--storage.path=${directory}`,
    '--web.listen-address=127.0.0.1:0',
    '--cluster.listen-address=',
  ]);
  let log = '';
  const address = await new Promise<string>((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code) => reject(new Error(`prometheus-alertmanager exited with code=${code}:\n${log}`)));
    child.stderr.on('data', (chunk) => {
      log += chunk;
      const loggedAddress = LISTENING_LOG_LINE.exec(log)?.[1];
      if (loggedAddress) resolve(loggedAddress);
    });
  });

  return {
    async postAlert(alert) {
      const request = {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify([alert]),
      };
      const response = await fetch(`http://${address}/api/v2/alerts`, request);
      if (!response.ok) throw new Error(`POST /api/v2/alerts returned ${response.status}: ${await response.text()}`);
    },
    getLog: () => log,
    async stop() {
      if (child.kill()) await once(child, 'exit');
      await rm(directory, { recursive: true });
    },
  };
}
