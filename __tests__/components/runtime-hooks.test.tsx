import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createMemoryStorage } from '@/__tests__/support/app/memory-storage';
import { createTestAlertEndpoint } from '@/domain/api/alert-endpoints';
import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { HOUR_MS } from '@/domain/primitives';
import { getUtcDays, type Shift } from '@/domain/shift';
import { DEFAULT_SOUND_BY_SEVERITY } from '@/domain/sound';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { type Session, SessionContext } from '@/hooks/session/useSession';
import type { ApiClient } from '@/lib/api/api-client';
import { createNetworkError } from '@/lib/api/api-error';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { createLiveCache, LiveCacheContext } from '@/lib/firestore/live-cache';
import { type AppServices, ServicesContext } from '@/lib/services/app-services';

describe('useOnDuty', () => {
  const NOW = new Date('2027-01-11T22:30:00Z');
  const member: Member = {
    id: 'ana',
    teamId: 'plant',
    email: 'ana@plant.example',
    displayName: 'Ana Keller',
    photoUrl: null,
    phone: null,
    role: 'responder',
    isActive: true,
    onDuty: false,
    onDutySince: null,
    isReachable: true,
    soundBySeverity: DEFAULT_SOUND_BY_SEVERITY,
    smsEnabled: false,
    voiceEnabled: false,
    createdAt: NOW,
  };
  const start = new Date(NOW.getTime() + HOUR_MS);
  const end = new Date(NOW.getTime() + 3 * HOUR_MS);
  const shift: Shift = {
    id: 'night',
    teamId: 'plant',
    userId: 'ana',
    start,
    end,
    tier: 'primary',
    rotationId: null,
    originalUserId: null,
    utcDays: getUtcDays(start, end),
  };

  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => jest.useRealTimers());

  test('follows a shift across midnight without any change to the data', () => {
    const cache = createLiveCache(({ collection }, onNext) => {
      onNext({ documents: collection === membersCollection ? [member] : [shift], isFromCache: false });
      return () => undefined;
    }, createMemoryStorage());
    const session = { member, team: { id: 'plant' } } as Session;
    const { result } = renderHook(useOnDuty, {
      wrapper: ({ children }: { children: ReactNode }) => (
        <LiveCacheContext value={cache}>
          <SessionContext value={session}>{children}</SessionContext>
        </LiveCacheContext>
      ),
    });

    const hourlyStates = Array.from({ length: 4 }, () => {
      const { isOnDuty } = result.current;
      act(() => jest.advanceTimersByTime(HOUR_MS));
      return isOnDuty;
    });

    expect(hourlyStates).toEqual([false, true, true, false]);
  });
});

describe('useApiCommand', () => {
  /** Sends the same command twice, and returns how many idempotency keys that used. */
  async function countKeysOfRepeat(call: jest.Mock): Promise<number> {
    const api: Pick<ApiClient, 'call'> = { call };
    const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
    const { result } = renderHook(() => useApiCommand(createTestAlertEndpoint), {
      wrapper: ({ children }: { children: ReactNode }) => (
        <QueryClientProvider client={queryClient}>
          <ServicesContext value={{ api } as AppServices}>{children}</ServicesContext>
        </QueryClientProvider>
      ),
    });
    await result.current.mutateAsync({ body: {} }).catch(() => undefined);
    await result.current.mutateAsync({ body: {} });
    return new Set(call.mock.calls.map(([, request]) => request.idempotencyKey)).size;
  }

  test('reuses the idempotency key after a lost response', async () => {
    expect(await countKeysOfRepeat(jest.fn().mockRejectedValueOnce(createNetworkError()))).toBe(1);
  });

  test('uses a new idempotency key after a success', async () => {
    expect(await countKeysOfRepeat(jest.fn())).toBe(2);
  });
});
