import type { InboundEvent, TriggerEvent } from '@/domain/inbound-event';
import { getText, isJsonObject, type JsonObject, listJsonFields } from '@/domain/json-fields';
import { parseJsonOrText } from '../bounded-json';
import { joinTitle } from '../title';
import { type FormatParser, omitFields } from './format';
import { applyStatus, parseGenericTrigger } from './generic';

/** A CloudWatch alarm: inside an SNS envelope, or alone with raw message delivery. */
export const parseCloudWatchAlarm: FormatParser = (alarm) => {
  const name = getText(alarm, 'AlarmName');
  const state = getText(alarm, 'NewStateValue');
  if (name === undefined || state === undefined) return undefined;
  const dedupKey = getText(alarm, 'AlarmArn') ?? name;
  if (state.toUpperCase() === 'OK') return [{ action: 'resolve', dedupKey }];
  const params = listJsonFields(omitFields(alarm, ['AlarmName', 'NewStateReason']));
  return [{ action: 'trigger', title: name, text: getText(alarm, 'NewStateReason'), dedupKey, params }];
};

/** The link is shown and never fetched: the payload is not proof that AWS sent it. */
function createSubscriptionEvent(envelope: JsonObject, title: string, topicArn: string): TriggerEvent {
  return {
    action: 'trigger',
    title: joinTitle(title, topicArn.split(':').at(-1)),
    text: `Open this link to receive the messages of ${topicArn}:\n${getText(envelope, 'SubscribeURL') ?? ''}`,
    severity: 'info',
    dedupKey: `subscription:${topicArn}`,
  };
}

function parseNotification(envelope: JsonObject, topicArn: string): InboundEvent[] {
  const messageText = getText(envelope, 'Message') ?? '';
  const message = parseJsonOrText(messageText);
  const alarmEvents = isJsonObject(message) ? parseCloudWatchAlarm(message) : undefined;
  if (alarmEvents) return alarmEvents;

  const generic = parseGenericTrigger(message);
  const trigger: TriggerEvent = {
    ...generic,
    title: getText(envelope, 'Subject') ?? generic.title,
    text: generic.text ?? messageText,
    dedupKey: generic.dedupKey ?? getText(envelope, 'MessageId'),
    params: [{ key: 'TopicArn', value: topicArn }, ...(generic.params ?? [])],
  };
  return [generic.dedupKey === undefined ? trigger : applyStatus(trigger, getText(message, 'status'))];
}

export const parseAwsSns: FormatParser = (envelope) => {
  const type = getText(envelope, 'Type');
  const topicArn = getText(envelope, 'TopicArn');
  if (type === undefined || topicArn === undefined) return undefined;
  if (type === 'SubscriptionConfirmation') {
    return [createSubscriptionEvent(envelope, 'Confirm the AWS SNS subscription', topicArn)];
  }
  if (type === 'UnsubscribeConfirmation') {
    return [createSubscriptionEvent(envelope, 'The AWS SNS subscription has ended', topicArn)];
  }
  // A retry has the same MessageId, and may arrive after the alarm's OK.
  const messageId = getText(envelope, 'MessageId');
  return parseNotification(envelope, topicArn).map((event) => ({
    ...event,
    redeliveryKey: messageId && `sns:${messageId}`,
  }));
};
