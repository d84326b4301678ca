import { useState } from 'react';

/**
 * The growing limit of a live query. A raised limit reads the whole window again, so it doubles: the total number of
 * reads then stays below twice the final limit. A new `queryKey` returns to `pageSize`.
 */
export function usePageLimit(pageSize: number, queryKey = '') {
  const [state, setState] = useState({ queryKey, limit: pageSize });
  if (state.queryKey !== queryKey) setState({ queryKey, limit: pageSize });
  const limit = state.queryKey === queryKey ? state.limit : pageSize;
  return { limit, isFirstPage: limit === pageSize, raiseLimit: () => setState({ queryKey, limit: limit * 2 }) };
}
