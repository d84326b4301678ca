import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Outbox } from '@/lib/outbox/outbox';
import { getActionAlertId, isSilent, type OutboxAction } from '@/lib/outbox/outbox-action';
import { createRequiredContext } from '@/lib/required-context';

export const [OutboxContext, useOutbox] = createRequiredContext<Outbox>('OutboxContext');

function useVisibleActions(isMatch: (action: OutboxAction) => boolean): OutboxAction[] {
  return useStore(
    useOutbox().store,
    useShallow(({ actions }) => actions.filter((action) => !isSilent(action) && isMatch(action))),
  );
}

/** Every action that screens should overlay on the server's data, oldest first. */
export function useOutboxActions(): OutboxAction[] {
  return useVisibleActions(() => true);
}

/** Like `useOutboxActions`, but re-renders only for the actions on one alert. */
export function useAlertActions(alertId: string): OutboxAction[] {
  return useVisibleActions((action) => getActionAlertId(action) === alertId);
}

/** Counts the queued and the rejected actions. */
export function useUnsentActionCount(): number {
  return useVisibleActions(({ status }) => status !== 'sent').length;
}
