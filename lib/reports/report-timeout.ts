import { MINUTE_MS } from '@/domain/primitives';

/** A year of a large team's data takes longer to read than the default timeout allows. */
export const REPORT_TIMEOUT_MS = MINUTE_MS;
