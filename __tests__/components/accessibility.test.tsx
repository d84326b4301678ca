import { act, screen, waitFor } from '@testing-library/react-native';
import { launchAsAna, raiseAlert } from '@/__tests__/support/app/alert-driver';
import { navigationRef } from '@/app/navigation/navigation-ref';

const TAB_NAMES = ['Alerts', 'Duty', 'Chat', 'Team'] as const;
const SCREENS_WITHOUT_PARAMS = [
  'AddMember',
  'AlertPresets',
  'ApiKeys',
  'CalendarFeed',
  'Devices',
  'EscalationPolicy',
  'Hours',
  'NewAlert',
  'NewRotation',
  'NewSource',
  'OutboundWebhooks',
  'Passkeys',
  'PhoneNumber',
  'Plan',
  'Profile',
  'Readiness',
  'ResponseReport',
  'Rotations',
  'Settings',
  'Sounds',
  'Sources',
  'TeamSettings',
] as const;
const ALL_SCREENS_TIMEOUT_MS = 180_000;

/** Waits for the focused screen's data, and describes each control that lacks a role or a label. */
async function listInaccessibleControls(): Promise<string[]> {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  const hostElements = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  return hostElements.flatMap(({ type, props }) => {
    const isTextInput = String(type) === 'TextInput';
    const isButton = props.onClick !== undefined && props.accessible !== false;
    const role = isTextInput ? 'textbox' : (props.role ?? props.accessibilityRole);
    const label = props['aria-label'] ?? props.accessibilityLabel;
    const isInaccessible = (isTextInput || isButton) && !(role && label);
    return isInaccessible ? `${navigationRef.getCurrentRoute()?.name}: role=${role} label=${label}` : [];
  });
}

test('gives every control on the tabs a role and a label', async () => {
  const { app, team } = await launchAsAna();
  await raiseAlert(team, { title: 'Pump 4 stopped', severity: 'critical' });
  await screen.findByLabelText('Acknowledge Pump 4 stopped');

  for (const name of TAB_NAMES) {
    await app.openTab(name);

    expect(await listInaccessibleControls()).toEqual([]);
  }
});

test("gives every control on an alert's detail a role and a label", async () => {
  const { app, team } = await launchAsAna();
  const alertId = await raiseAlert(team, { title: 'Pump 4 stopped', lat: 53.5, lon: 9.9 });

  await app.navigate('AlertDetail', { alertId });
  await screen.findByLabelText('More actions');

  expect(await listInaccessibleControls()).toEqual([]);
});

test(
  'gives every control on the screens without params a role and a label',
  async () => {
    const { app } = await launchAsAna();
    const inaccessibleControls: string[] = [];

    for (const name of SCREENS_WITHOUT_PARAMS) {
      await app.navigate(name);
      inaccessibleControls.push(...(await listInaccessibleControls()));
      act(() => navigationRef.reset({ routes: [{ name: 'Tabs' }] }));
    }

    expect(inaccessibleControls).toEqual([]);
  },
  ALL_SCREENS_TIMEOUT_MS,
);
