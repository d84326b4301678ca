import { Section } from '@/components/ui';
import type { Zone } from '@/domain/zone';
import { useSwapRequests } from '@/hooks/duty/useSwapRequests';
import { SwapRequestCard } from './SwapRequestCard';

export function SwapRequestsSection({ zone, now }: { zone: Zone; now: Date }) {
  const requests = useSwapRequests(now);
  if (requests.length === 0) return null;
  return (
    <Section title="Cover requests">
      {requests.map((request) => (
        <SwapRequestCard key={request.id} request={request} zone={zone} />
      ))}
    </Section>
  );
}
