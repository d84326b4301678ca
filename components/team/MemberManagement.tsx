import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog, ListGroup, ListRow, OptionSheet, Section } from '@/components/ui';
import { removeMemberEndpoint, setMemberRoleEndpoint } from '@/domain/api/team-endpoints';
import { type Member, type Role, roleSchema } from '@/domain/member';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { getFirstName } from '@/lib/format/words';
import { showToast } from '@/lib/stores/toast-store';
import { ROLE_DETAILS } from '@/lib/team/member-status';

/** What a manager can do with a member. Managers remove themselves by deleting their account in Settings. */
export function MemberManagement({ member }: { member: Member }) {
  const navigation = useNavigation();
  const session = useSession();
  const { members } = useMembers();
  const [overlay, setOverlay] = useState<'role' | 'ownDemotion' | 'removal' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const params = { userId: member.id };
  const firstName = getFirstName(member.displayName);
  const isSelf = member.id === session.member.id;
  const isLastManager = !members.some(({ id, role }) => role === 'manager' && id !== member.id);

  const roleChange = useApiCommand(setMemberRoleEndpoint, {
    onSuccess: ({ role }) => showToast(`${isSelf ? 'You are' : `${firstName} is`} now a ${role}`, { tone: 'success' }),
  });
  const removal = useApiCommand(removeMemberEndpoint, {
    onSuccess: () => showToast(`${member.displayName} was removed`, { tone: 'success' }),
  });

  function selectRole(role: Role) {
    if (role === member.role) return;
    if (isSelf) setOverlay('ownDemotion');
    else roleChange.mutate({ params, body: { role } });
  }

  return (
    <Section title="Manage">
      <ListGroup>
        <ListRow
          icon="shield-account-outline"
          title="Role"
          value={roleChange.isPending ? 'Saving…' : ROLE_DETAILS[member.role].label}
          disabledReason={isLastManager ? 'Make someone else a manager first' : undefined}
          onPress={() => setOverlay('role')}
        />
        <ListRow icon="clock-outline" title="Duty hours" onPress={() => navigation.navigate('Hours', params)} />
        {!isSelf && (
          <ListRow
            icon="account-remove-outline"
            title="Remove from team"
            isDestructive
            onPress={() => setOverlay('removal')}
          />
        )}
      </ListGroup>
      <OptionSheet
        isVisible={overlay === 'role'}
        title="Role"
        options={roleSchema.options.map((value) => ({ value, ...ROLE_DETAILS[value] }))}
        value={member.role}
        onSelect={selectRole}
        onDismiss={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'ownDemotion'}
        isDestructive
        title="Stop being a manager?"
        message="You can't undo this yourself. Another manager has to give you the role again."
        confirmLabel="Become a responder"
        isLoading={roleChange.isPending}
        onConfirm={() => roleChange.mutate({ params, body: { role: 'responder' } }, { onSettled: closeOverlay })}
        onDismiss={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'removal'}
        isDestructive
        title={`Remove ${member.displayName}?`}
        message={`${firstName} loses access at once, and leaves all future shifts and the escalation policy. History and duty hours stay. Managers are told about any gaps and alerts that this leaves.`}
        confirmLabel="Remove"
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate({ params }, { onSettled: closeOverlay })}
        onDismiss={closeOverlay}
      />
    </Section>
  );
}
