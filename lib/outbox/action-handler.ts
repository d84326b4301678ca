import type { AppServices } from '@/lib/services/app-services';

export interface SendContext {
  services: AppServices;
  userId: string;
  teamId: string;
  /** The same for every attempt at one action. */
  idempotencyKey: string;
  /** When the action was queued, on the server's clock. */
  createdAt: Date;
}

/** How one type of action reaches the server. `Payload` must survive `JSON.stringify`. */
export interface ActionHandler<Payload> {
  /** Must be safe to repeat. A retryable `ApiError` keeps the action queued, and any other error rejects it. */
  send(payload: Payload, context: SendContext): Promise<unknown>;
  /** Keeps a rejected action until the user retries or discards it. A screen must offer both. */
  keepsRejected?: boolean;
}
