import type { IconName } from '@/components/ui';
import type { SourceKind } from '@/domain/source';

interface SetupStep {
  text: string;
  /** Something to paste into the tool. */
  snippet?: { label: string; value: string };
}

export interface SetupGuide {
  tool: string;
  icon: IconName;
  steps: SetupStep[];
}

const createStep = (text: string, label: string, value: string): SetupStep => ({ text, snippet: { label, value } });

function listMonitoringGuides(url: string): SetupGuide[] {
  return [
    {
      tool: 'Prometheus Alertmanager',
      icon: 'fire',
      steps: [
        createStep(
          'Add this under receivers in alertmanager.yml.',
          'Receiver',
          `- name: rousewell\n  webhook_configs:\n    - url: ${url}\n      send_resolved: true\n      max_alerts: 500`,
        ),
        { text: 'Send a route to the receiver rousewell, and reload Alertmanager.' },
      ],
    },
    {
      tool: 'Grafana',
      icon: 'chart-areaspline',
      steps: [
        createStep('Under Alerting, add a contact point of type Webhook.', 'URL', url),
        { text: 'Choose it in a notification policy or an alert rule.' },
      ],
    },
    {
      tool: 'Zabbix',
      icon: 'server-network',
      steps: [
        createStep('Open the built-in Opsgenie media type and set this parameter.', 'opsgenie_api', `${url}/v2/alerts`),
        { text: 'Set opsgenie_token to any text and opsgenie_web to any URL, and enable the media type.' },
        { text: 'Assign it to a user in a trigger action.' },
      ],
    },
    {
      tool: 'Uptime Kuma',
      icon: 'pulse',
      steps: [
        createStep('Under Settings, Notifications, add a Webhook.', 'Post URL', url),
        { text: 'Choose the application/json preset as the body, and turn it on for your monitors.' },
      ],
    },
    {
      tool: 'Azure Monitor',
      icon: 'microsoft-azure',
      steps: [
        createStep('Add a Webhook action to an action group.', 'URI', url),
        { text: 'Enable the common alert schema, and add the group to your alert rules.' },
      ],
    },
    {
      tool: 'AWS CloudWatch and SNS',
      icon: 'aws',
      steps: [
        createStep('Add an HTTPS subscription to an SNS topic.', 'Endpoint', url),
        { text: 'An alert arrives here with a confirmation link. Open it.' },
        { text: 'Give each alarm the topic as both its alarm action and its OK action.' },
      ],
    },
  ];
}

function listServiceGuides(url: string): SetupGuide[] {
  return [
    {
      tool: 'Jira Service Management',
      icon: 'jira',
      steps: [
        createStep('Under System, WebHooks, create a webhook.', 'URL', url),
        { text: 'Choose issue created, updated and deleted, with a JQL filter for the issues that should alert.' },
      ],
    },
    {
      tool: 'ServiceNow',
      icon: 'ticket-confirmation-outline',
      steps: [
        { text: 'Add an asynchronous business rule on Incident, for insert and update.' },
        createStep(
          'Let it post sys_id, number, short_description, description, priority and state as JSON.',
          'Endpoint',
          url,
        ),
      ],
    },
    {
      tool: 'OPC UA and Node-RED',
      icon: 'factory',
      steps: [
        createStep('Add an http request node with the method POST.', 'URL', url),
        {
          text: 'Wire the OPC UA client’s events to it. Include SourceName, Severity, ConditionId and ActiveState/Id.',
        },
      ],
    },
    {
      tool: 'Tools that send to PagerDuty',
      icon: 'swap-horizontal',
      steps: [
        createStep('Replace the Events API v2 address.', 'Events API address', `${url}/v2/enqueue`),
        { text: 'The routing key can be any text.' },
      ],
    },
    {
      tool: 'Tools that send to Opsgenie',
      icon: 'swap-horizontal',
      steps: [
        createStep('Replace https://api.opsgenie.com with this.', 'API URL', url),
        { text: 'The API key can be any text.' },
      ],
    },
    {
      tool: 'Checkmk, Ignition and SIGNL4 senders',
      icon: 'swap-horizontal',
      steps: [
        createStep('Replace the SIGNL4 webhook address.', 'URL', url),
        { text: 'Checkmk has that address in its plug-in: change it in a local copy of the plug-in.' },
      ],
    },
    {
      tool: 'Scripts, CloudEvents and any JSON',
      icon: 'code-json',
      steps: [
        createStep(
          'Post JSON, a form, plain text or a CloudEvent.',
          'Example',
          `curl ${url} --json '{"title": "Pump 4 stopped", "dedupKey": "pump-4"}'`,
        ),
        { text: 'Send the same dedupKey with "status": "resolved" to close the alert.' },
        { text: 'If your tool names its fields differently, set them under Field mapping.' },
      ],
    },
  ];
}

function listVoiceGuides(url: string): SetupGuide[] {
  return [
    {
      tool: 'Siri Shortcuts',
      icon: 'apple',
      steps: [
        { text: 'Start a shortcut with Dictate Text.' },
        createStep('Add Get Contents of URL: POST, with a JSON field title set to the dictated text.', 'URL', url),
        { text: 'Add Get Dictionary Value for message, then Speak Text.' },
      ],
    },
    {
      tool: 'Home Assistant',
      icon: 'home-assistant',
      steps: [
        createStep(
          'Add this under rest_command in configuration.yaml.',
          'Command',
          `rousewell_alert:\n  url: ${url}\n  method: post\n  content_type: application/json\n  payload: '{{ {"title": title} | to_json }}'`,
        ),
        { text: 'Call it from an automation with a sentence trigger such as “report {title}”.' },
      ],
    },
    {
      tool: 'Alexa',
      icon: 'speaker',
      steps: [
        createStep('Create a custom skill with an HTTPS endpoint.', 'Endpoint', url),
        { text: 'Add RaiseAlertIntent with the sample “report {title}”, where title is an AMAZON.SearchQuery slot.' },
      ],
    },
  ];
}

function listMailGuides(address: string): SetupGuide[] {
  return [
    {
      tool: 'Anything that sends email',
      icon: 'email-outline',
      steps: [
        createStep('Add this as a recipient of the tool’s or device’s notifications.', 'Recipient', address),
        { text: 'The subject becomes the title, and the body the text. An mp3 of up to 10 MB is attached.' },
      ],
    },
  ];
}

/** Returns the guides for a kind of source, with its `address` filled in. */
export function listSetupGuides(kind: SourceKind, address: string): SetupGuide[] {
  if (kind === 'webhook') return [...listMonitoringGuides(address), ...listServiceGuides(address)];
  return kind === 'email' ? listMailGuides(address) : listVoiceGuides(address);
}
