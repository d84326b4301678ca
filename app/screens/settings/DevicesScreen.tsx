import { DeviceList } from '@/components/phone/DeviceList';
import { NotificationBanner } from '@/components/readiness/NotificationBanner';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { ErrorState, SkeletonList, StackScreen } from '@/components/ui';
import { useDevices } from '@/hooks/phone/useDevices';

export function DevicesScreen() {
  const { data: devices, error, retry } = useDevices();
  const banners = (
    <>
      <NotificationBanner />
      <OfflineBanner />
    </>
  );
  const placeholder = error ? (
    <ErrorState title="Couldn't load your phones" message={error.message} onRetry={retry} />
  ) : (
    <SkeletonList rowCount={2} />
  );
  return (
    <StackScreen title="Your phones" banner={banners}>
      {devices ? <DeviceList devices={devices} /> : placeholder}
    </StackScreen>
  );
}
