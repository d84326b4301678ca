import { useIsNarrow } from '@/hooks/useIsNarrow';

const MIN_WIDTH_FOR_ANY_PILL = 360;
const MIN_WIDTH_FOR_SHORT_PILL = 310;

interface RowState {
  hasButton: boolean;
  isPending: boolean;
}

/** Where an alert row draws its status pill, so that neither the pill nor the title is truncated. */
export function usePillPosition({ hasButton, isPending }: RowState): 'trailing' | 'below' | 'hidden' {
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_ANY_PILL);
  const isVeryNarrow = useIsNarrow(MIN_WIDTH_FOR_SHORT_PILL);
  if (!isNarrow) return 'trailing';
  if (isPending) return 'below';
  // The Acknowledge button already shows that the alert is open.
  if (hasButton) return 'hidden';
  return isVeryNarrow ? 'below' : 'trailing';
}
