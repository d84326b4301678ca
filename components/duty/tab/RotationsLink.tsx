import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow } from '@/components/ui';
import { formatList } from '@/domain/text';
import { useRotations } from '@/hooks/duty/useRotations';

export function RotationsLink() {
  const navigation = useNavigation();
  const { data: rotations = [] } = useRotations();
  return (
    <ListGroup>
      <ListRow
        icon="calendar-sync"
        title="Rotations"
        subtitle={formatList(rotations.map(({ name }) => name)) || 'Shifts that repeat, planned a year ahead'}
        onPress={() => navigation.navigate('Rotations')}
      />
    </ListGroup>
  );
}
