import type { ObjectStore } from './object-store';
import type { Sender } from './senders';

export const unconfiguredSender: Sender<unknown> = {
  isConfigured: false,
  send: () => Promise.resolve({ status: 'failed', failure: 'not_configured' }),
};

const rejectRequest = () => Promise.reject(new Error('The object store is not configured: set S3_BUCKET_URL'));

export const unconfiguredObjectStore: ObjectStore = {
  isConfigured: false,
  put: rejectRequest,
  get: rejectRequest,
  delete: rejectRequest,
};
