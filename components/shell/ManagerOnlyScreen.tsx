import { useNavigation } from '@react-navigation/native';
import { EmptyState, StackScreen } from '@/components/ui';

/** Replaces a manager's screen for a responder, such as a manager who is demoted while the screen is open. */
export function ManagerOnlyScreen({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="shield-lock-outline"
        title="For managers only"
        message={message}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </StackScreen>
  );
}
