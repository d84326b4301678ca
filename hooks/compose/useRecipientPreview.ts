import type { Audience } from '@/domain/alert';
import { getRecipientSelectors } from '@/domain/escalation-policy';
import { previewRecipientIds } from '@/domain/recipient-preview';
import { useMemberNames } from '@/hooks/alerts/useMemberNames';
import { useMembers } from '@/hooks/session/useMembers';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useSession } from '@/hooks/session/useSession';
import { getServerNow } from '@/lib/stores/clock-store';

/** Says whom the first level would notify now. `hasWarning` is true when that is not what the member may expect. */
export function useRecipientPreview(audience: Audience): { text: string; hasWarning: boolean } {
  const { member, team } = useSession();
  const { members } = useMembers();
  const { shifts, onDutyUserIds, isLoading, error } = useOnDuty();
  const { listNames } = useMemberNames();

  if (isLoading || error) {
    return { text: audience === 'team' ? 'Goes to the whole team' : 'Goes to whoever is on duty', hasWarning: false };
  }
  if (audience === 'on_duty' && onDutyUserIds.length === 0) {
    return { text: 'Nobody is on duty, so it goes to the whole team', hasWarning: true };
  }

  const userIds = getRecipientSelectors(team.escalationPolicy.levels, 1).flatMap((selector) =>
    previewRecipientIds(selector, audience, { members, shifts }, getServerNow()),
  );
  return userIds.every((id) => id === member.id)
    ? { text: 'Goes only to you at first', hasWarning: true }
    : { text: `Goes to ${listNames([...new Set(userIds)])}`, hasWarning: false };
}
