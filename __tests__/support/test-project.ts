import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Auth } from 'firebase-admin/auth';
import { z } from 'zod';

export function getFirestoreHost(): string {
  return z
    .string('FIRESTORE_EMULATOR_HOST is not set: run the tests with `npm test`')
    .parse(process.env.FIRESTORE_EMULATOR_HOST);
}

/** Calls the Firestore emulator's own API for `projectId`. */
export async function callFirestoreEmulator(projectId: string, suffix: string, init?: RequestInit): Promise<unknown> {
  const response = await fetch(`http://${getFirestoreHost()}/emulator/v1/projects/${projectId}${suffix}`, init);
  if (!response.ok) throw new Error(`emulator call ${suffix} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

export function readRules(): Promise<string> {
  return readFile(path.join(__dirname, '../../firestore.rules'), 'utf8');
}

export async function uploadRules(projectId: string): Promise<void> {
  const body = JSON.stringify({ rules: { files: [{ name: 'firestore.rules', content: await readRules() }] } });
  await callFirestoreEmulator(projectId, ':securityRules', { method: 'PUT', body });
}

export async function deleteDocuments(projectId: string): Promise<void> {
  await callFirestoreEmulator(projectId, '/databases/(default)/documents', { method: 'DELETE' });
}

/** Resolves with an ID token from the Auth emulator. */
export async function signInWithEmulator(auth: Auth, userId: string): Promise<string> {
  const authUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${authUrl}/accounts:signInWithCustomToken?key=test`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token: await auth.createCustomToken(userId), returnSecureToken: true }),
  });
  return z.object({ idToken: z.string() }).parse(await response.json()).idToken;
}
