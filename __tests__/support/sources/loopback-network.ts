import type { Network, ServerContext } from '@/functions/src/context';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Resolves every host to the loopback address without DNS, so that no test can connect anywhere else. */
const lookupLoopback: Network['lookup'] = (_hostname, options, callback) =>
  process.nextTick(() =>
    options.all ? callback(null, [{ address: LOOPBACK_ADDRESS, family: 4 }]) : callback(null, LOOPBACK_ADDRESS, 4),
  );

/** With `isAllowed`, loopback stands in for a public address. Without, it is refused as in production. */
export function setLoopbackNetwork(context: ServerContext, { isAllowed }: { isAllowed: boolean }): void {
  const allowedPrivateAddresses = isAllowed ? [LOOPBACK_ADDRESS] : [];
  context.network = { ...context.network, lookup: lookupLoopback, allowedPrivateAddresses };
}
