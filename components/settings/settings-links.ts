import type { IconName } from '@/components/ui';

interface SettingsLink {
  route:
    | 'Readiness'
    | 'Sounds'
    | 'Devices'
    | 'Hours'
    | 'ResponseReport'
    | 'CalendarFeed'
    | 'Sources'
    | 'EscalationPolicy'
    | 'AlertPresets'
    | 'OutboundWebhooks'
    | 'TeamSettings'
    | 'Plan'
    | 'Passkeys'
    | 'ApiKeys';
  title: string;
  subtitle: string;
  icon: IconName;
  isManagerOnly?: boolean;
}

export const SETTINGS_GROUPS: { title: string; links: SettingsLink[] }[] = [
  {
    title: 'My alerts',
    links: [
      {
        route: 'Readiness',
        icon: 'shield-check-outline',
        title: 'Phone readiness',
        subtitle: 'Check that this phone will ring',
      },
      { route: 'Sounds', icon: 'music-note-outline', title: 'Alert sounds', subtitle: 'One sound for each severity' },
      { route: 'Devices', icon: 'cellphone', title: 'Your phones', subtitle: 'Where your alerts ring' },
    ],
  },
  {
    title: 'Team',
    links: [
      {
        route: 'Sources',
        icon: 'import',
        title: 'Sources',
        subtitle: 'Webhook and email addresses',
        isManagerOnly: true,
      },
      {
        route: 'EscalationPolicy',
        icon: 'stairs-up',
        title: 'Escalation policy',
        subtitle: 'Who is next when nobody answers',
      },
      {
        route: 'AlertPresets',
        icon: 'shape-outline',
        title: 'Templates and categories',
        subtitle: 'For alerts raised in the app',
        isManagerOnly: true,
      },
      {
        route: 'OutboundWebhooks',
        icon: 'webhook',
        title: 'Outbound webhooks',
        subtitle: 'Send alert updates to other systems',
        isManagerOnly: true,
      },
      {
        route: 'TeamSettings',
        icon: 'account-group-outline',
        title: 'Team settings',
        subtitle: 'Name and time zone',
        isManagerOnly: true,
      },
      { route: 'Plan', icon: 'credit-card-outline', title: 'Plan', subtitle: 'The channels that your team can use' },
    ],
  },
  {
    title: 'Reports',
    links: [
      { route: 'Hours', icon: 'clock-outline', title: 'Duty hours', subtitle: 'Totals by week and month' },
      {
        route: 'ResponseReport',
        icon: 'chart-bar',
        title: 'Response times',
        subtitle: 'How fast alerts are taken',
        isManagerOnly: true,
      },
      {
        route: 'CalendarFeed',
        icon: 'calendar-sync-outline',
        title: 'Calendar feed',
        subtitle: 'Your shifts in your calendar app',
      },
    ],
  },
  {
    title: 'Security',
    links: [
      { route: 'Passkeys', icon: 'fingerprint', title: 'Passkeys', subtitle: 'Sign in without a code' },
      { route: 'ApiKeys', icon: 'key-outline', title: 'API keys', subtitle: 'For scripts that act as you' },
    ],
  },
];
