import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="critical"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
