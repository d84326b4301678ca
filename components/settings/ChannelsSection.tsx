import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, Section, SwitchRow } from '@/components/ui';
import { updateChannelsEndpoint } from '@/domain/api/account-endpoints';
import { isChannelInPlan } from '@/domain/plan';
import { useSession } from '@/hooks/session/useSession';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { CHANNEL_ROWS } from './channel-rows';

const SETTING_NAMES = { sms: 'smsEnabled', voice: 'voiceEnabled' } as const;

function ChannelSwitch({ channel }: { channel: keyof typeof SETTING_NAMES }) {
  const { member, team } = useSession();
  const { mutate, isPending, variables } = useApiCommand(updateChannelsEndpoint);
  const settingName = SETTING_NAMES[channel];
  const phoneReason = member.phone === null ? 'Add your number first' : undefined;
  const disabledReason = isChannelInPlan(team.plan, channel) ? phoneReason : 'Not in your plan';
  const isEnabled = isPending ? variables.body[settingName] === true : member[settingName];

  return (
    <SwitchRow
      {...CHANNEL_ROWS[channel]}
      disabledReason={disabledReason}
      value={isEnabled && disabledReason === undefined}
      onValueChange={(value) => mutate({ body: { [settingName]: value } })}
    />
  );
}

export function ChannelsSection() {
  const navigation = useNavigation();
  const { plan } = useSession().team;
  const hasAllChannels = isChannelInPlan(plan, 'sms') && isChannelInPlan(plan, 'voice');

  return (
    <Section
      title="How alerts reach you"
      action={hasAllChannels ? undefined : { label: 'See plans', onPress: () => navigation.navigate('Plan') }}
      footer="Your team's escalation policy decides when a text or a call goes out."
    >
      <ListGroup>
        <ListRow {...CHANNEL_ROWS.push} value="Always on" />
        <ChannelSwitch channel="sms" />
        <ChannelSwitch channel="voice" />
      </ListGroup>
    </Section>
  );
}
