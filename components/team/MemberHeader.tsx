import { StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/shell/MemberAvatar';
import { Button, Column, Pill, Row, Text } from '@/components/ui';
import type { Member } from '@/domain/member';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useSession } from '@/hooks/session/useSession';
import { getContactActions } from '@/lib/team/contact-actions';
import { ROLE_DETAILS } from '@/lib/team/member-status';

export function MemberHeader({ member }: { member: Member }) {
  const isSelf = useSession().member.id === member.id;
  const isOnDuty = useOnDuty().onDutyUserIds.includes(member.id);
  return (
    <>
      <Column align="center" gap="sm">
        <MemberAvatar member={member} size={88} />
        <Text variant="title" role="heading" align="center">
          {member.displayName}
        </Text>
        <Row justify="center" isWrapping>
          {isOnDuty ? <Pill label="On duty" tone="success" icon="check" /> : <Pill label="Off duty" />}
          <Pill label={ROLE_DETAILS[member.role].label} tone={member.role === 'manager' ? 'info' : 'neutral'} />
          {isSelf && <Pill label="You" />}
        </Row>
      </Column>
      {!isSelf && member.phone !== null && (
        <Row>
          {getContactActions(member.phone).map((action, index) => (
            <Button
              key={action.label}
              {...action}
              size="large"
              variant={index === 0 ? 'primary' : 'secondary'}
              style={styles.action}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
