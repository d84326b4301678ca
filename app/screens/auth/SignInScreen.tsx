import { StackScreen } from '@/components/ui';

export function SignInScreen() {
  return <StackScreen title="Sign in" leading="none" />;
}
