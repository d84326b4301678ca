import { Banner } from '@/components/ui';

interface RetryBannerProps {
  title: string;
  /** Nothing is shown without one. */
  message: string | undefined;
  onRetry: () => void;
}

export function RetryBanner({ title, message, onRetry }: RetryBannerProps) {
  if (message === undefined) return null;
  return (
    <Banner
      tone="critical"
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
