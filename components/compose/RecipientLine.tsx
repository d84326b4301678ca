import type { Audience } from '@/domain/alert';
import { useRecipientPreview } from '@/hooks/compose/useRecipientPreview';
import { StatusLine } from './StatusLine';

export function RecipientLine({ audience }: { audience: Audience }) {
  const { text, hasWarning } = useRecipientPreview(audience);
  return (
    <StatusLine
      icon={hasWarning ? 'account-alert' : 'account-multiple'}
      iconColor={hasWarning ? 'major' : 'textMuted'}
      text={text}
    />
  );
}
