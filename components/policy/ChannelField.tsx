import { Column, FieldError, type IconName, ListGroup, OptionRow } from '@/components/ui';
import { type Channel, CHANNELS } from '@/domain/channel';
import { isChannelInPlan } from '@/domain/plan';
import { useSession } from '@/hooks/session/useSession';

const CHANNEL_CONTENT: Record<Channel, { title: string; icon: IconName }> = {
  push: { title: 'Push', icon: 'cellphone-sound' },
  sms: { title: 'Text message', icon: 'message-text-outline' },
  voice: { title: 'Voice call', icon: 'phone-outline' },
};

interface ChannelFieldProps {
  value: Channel[];
  error?: string;
  onChange: (value: Channel[]) => void;
}

/** A channel outside the plan shows as off and stays in `value`, so that an upgrade restores it. */
export function ChannelField({ value, error, onChange }: ChannelFieldProps) {
  const { plan } = useSession().team;
  const planChannels = CHANNELS.filter((channel) => isChannelInPlan(plan, channel));

  function toggleChannel(channel: Channel) {
    onChange(CHANNELS.filter((other) => (other === channel ? !value.includes(other) : value.includes(other))));
  }

  function getDisabledReason(channel: Channel): string | undefined {
    if (!planChannels.includes(channel)) return 'Not in your plan';
    return planChannels.length === 1 && value.includes(channel) ? 'Always on' : undefined;
  }

  return (
    <Column gap="xs">
      <ListGroup>
        {CHANNELS.map((channel) => (
          <OptionRow
            key={channel}
            {...CHANNEL_CONTENT[channel]}
            role="checkbox"
            isSelected={planChannels.includes(channel) && value.includes(channel)}
            disabledReason={getDisabledReason(channel)}
            onPress={() => toggleChannel(channel)}
          />
        ))}
      </ListGroup>
      <FieldError message={error} />
    </Column>
  );
}
