import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { ManagerGate } from '@/components/sources/ManagerGate';
import { SourceList } from '@/components/sources/SourceList';
import { Button, ListGroup, ListRow, StackScreen } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useSession } from '@/hooks/session/useSession';

export function SourcesScreen({ navigation }: ScreenProps<'Sources'>) {
  const { levels } = useSession().team.escalationPolicy;
  return (
    <ManagerGate title="Sources">
      <StackScreen
        title="Sources"
        isScrollable={false}
        banner={<OfflineBanner />}
        footer={<Button label="Add source" icon="plus" size="large" onPress={() => navigation.navigate('NewSource')} />}
      >
        <SourceList
          header={
            <ListGroup>
              <ListRow
                icon="stairs-up"
                title="Escalation policy"
                subtitle={`${formatCount(levels.length, 'level')}, for every source`}
                onPress={() => navigation.navigate('EscalationPolicy')}
              />
            </ListGroup>
          }
        />
      </StackScreen>
    </ManagerGate>
  );
}
