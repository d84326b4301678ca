import { Banner } from '@/components/ui';
import { useReadiness } from '@/hooks/readiness/useReadiness';
import { useReadinessFix } from '@/hooks/readiness/useReadinessFix';

/** Stays for as long as alerts cannot ring this phone. It also explains the permission before the system asks. */
export function NotificationBanner() {
  const { problem } = useReadiness();
  const applyFix = useReadinessFix();
  if (problem?.status !== 'blocked') return null;

  const { title, message, fix } = problem;
  const isIntroduction = fix?.type === 'requestPermission';
  return (
    <Banner
      tone={isIntroduction ? 'info' : 'critical'}
      icon={isIntroduction ? 'bell-ring-outline' : 'bell-off-outline'}
      title={title}
      message={message}
      action={fix && { label: fix.label, onPress: () => void applyFix(fix) }}
    />
  );
}
