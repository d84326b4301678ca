import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, Section } from '@/components/ui';

export function HoursSummaryCard() {
  const navigation = useNavigation();
  return (
    <Section title="My hours">
      <ListGroup>
        <ListRow icon="chart-bar" title="Hours on duty" onPress={() => navigation.navigate('Hours')} />
      </ListGroup>
    </Section>
  );
}
