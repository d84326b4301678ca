import { z } from 'zod';
import type { Plan } from '@/domain/plan';
import { pushNotificationSchema } from '@/domain/push-notification';

/** The screenshot runner sets no address, because it answers on the page's own origin. */
const CONSOLE_URL = process.env.EXPO_PUBLIC_DEV_CONSOLE_URL ?? '';

const statusSchema = z.object({
  apiUrl: z.string(),
  projectId: z.string(),
  firestoreHost: z.string(),
  authHost: z.string(),
});
export type StackStatus = z.infer<typeof statusSchema>;

const pushesSchema = z.object({
  items: z.array(z.object({ receivedAtMs: z.number(), payload: pushNotificationSchema })),
});

async function fetchJson(path: string): Promise<unknown> {
  const response = await fetch(CONSOLE_URL + path);
  if (!response.ok) throw new Error(`GET ${CONSOLE_URL}${path} returned status ${response.status}`);
  return response.json();
}

export async function fetchStackStatus(): Promise<StackStatus> {
  return statusSchema.parse(await fetchJson('/status'));
}

export async function fetchPushes(pushToken: string, afterMs: number) {
  const query = new URLSearchParams({ to: pushToken, afterMs: String(afterMs) });
  return pushesSchema.parse(await fetchJson(`/sends?${query}`)).items;
}

export async function postPlan(teamId: string, plan: Plan): Promise<void> {
  const response = await fetch(`${CONSOLE_URL}/plan`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ teamId, plan }),
  });
  if (!response.ok) throw new Error(`POST ${CONSOLE_URL}/plan returned status ${response.status}`);
}
