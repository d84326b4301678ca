import { useNavigation } from '@react-navigation/native';
import { ConfirmDialog } from '@/components/ui';
import type { DutyToggle } from '@/hooks/duty/useDutyToggle';
import { GoOffDutySheet } from './GoOffDutySheet';

/** What a duty switch asks before going off duty, and warns of after going on duty. */
export function DutyPrompts({ duty }: { duty: DutyToggle }) {
  const navigation = useNavigation();

  function openReadiness() {
    duty.dismissPrompt();
    navigation.navigate('Readiness');
  }

  if (duty.prompt === 'goOffDuty') return <GoOffDutySheet duty={duty} />;
  if (duty.prompt === null || !duty.problem) return null;
  return (
    <ConfirmDialog
      isVisible
      title="You're on duty, but this phone may not ring"
      message={`${duty.problem.title}. ${duty.problem.message}`}
      confirmLabel="Check this phone"
      cancelLabel="Later"
      onConfirm={openReadiness}
      onDismiss={duty.dismissPrompt}
    />
  );
}
