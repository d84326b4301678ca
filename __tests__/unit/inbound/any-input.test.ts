import fc from 'fast-check';
import { z } from 'zod';
import { parseBody } from '@/__tests__/support/inbound/parse-body';
import { alertParamSchema, audienceSchema } from '@/domain/alert';
import { REFUSAL_MESSAGES } from '@/domain/inbound-limits';
import { severitySchema } from '@/domain/severity';
import { parseAlexaRequest } from '@/functions/src/inbound/alexa/parse-alexa';
import { parseOpsgenieAlert } from '@/functions/src/inbound/formats/opsgenie';
import { parsePagerDutyEvent } from '@/functions/src/inbound/formats/pagerduty';
import { finalizeEvents } from '@/functions/src/inbound/parse-webhook';

const RUN_OPTIONS = { seed: 20_270_111, numRuns: 2000 };

const nonBlankSchema = z.string().regex(/\S/);
const eventSchema = z.union([
  z.object({
    action: z.literal('trigger'),
    title: nonBlankSchema,
    text: z.string().optional(),
    severity: severitySchema.optional(),
    category: nonBlankSchema.optional(),
    audience: audienceSchema.optional(),
    location: z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }).optional(),
    params: z.array(alertParamSchema).optional(),
    dedupKey: z.string().optional(),
  }),
  z.object({ action: z.enum(['acknowledge', 'resolve']), dedupKey: nonBlankSchema }),
  z.object({ action: z.literal('annotate'), dedupKey: nonBlankSchema, text: nonBlankSchema }),
]);
const resultSchema = z.union([
  z.object({ status: z.literal('parsed'), events: z.array(eventSchema) }),
  z.object({ status: z.literal('refused'), code: z.enum(Object.keys(REFUSAL_MESSAGES)) }),
]);

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('resolved', 'done', 'OK', 'critical', '__proto__', 'constructor', ' ', '\uD83D', 1, 6, 900, false),
);

/** Keeps the shape of `template`, but any key may be missing and any value may be replaced. */
function mutate(template: unknown): fc.Arbitrary<unknown> {
  let original: fc.Arbitrary<unknown> = fc.constant(template);
  if (Array.isArray(template)) original = fc.tuple(...template.map(mutate));
  else if (typeof template === 'object' && template) {
    const fields = Object.entries(template).map(([key, value]) => [
      key,
      fc.option(mutate(value), { nil: undefined, freq: 10 }),
    ]);
    original = fc.record(Object.fromEntries(fields));
  }
  return fc.oneof({ arbitrary: original, weight: 4 }, anyValue);
}

/** Random JSON alone would almost never reach a vendor's parser. */
const vendorLikeValue = fc.oneof(
  ...[
    {
      title: 't',
      text: 'x',
      severity: 'high',
      lat: 1,
      lon: 2,
      category: 'c',
      audience: 'team',
      dedupKey: 'k',
      status: 's',
    },
    { alerts: [{ status: 'firing', labels: { alertname: 'a', severity: 'info' }, annotations: { summary: 's' } }] },
    { routing_key: 'r', event_action: 'trigger', dedup_key: 'k', payload: { summary: 's', custom_details: {} } },
    { message: 'm', alias: 'a', priority: 'P1', details: { severity: 'info' } },
    { 'X-S4-Status': 'new', 'X-S4-Location': '1,2', 'X-S4-Service': 's', ServiceState: 'OK', HostState: 'UP' },
    { heartbeat: { status: 0, msg: 'm' }, monitor: { id: 1, name: 'n', url: 'https://a.example' }, msg: 'm' },
    { schemaId: 's', data: { essentials: { alertId: 'a', alertRule: 'r', monitorCondition: 'Fired' } } },
    {
      Type: 'Notification',
      TopicArn: 't',
      MessageId: 'm',
      Subject: 's',
      Message: '{"AlarmName":"a","NewStateValue":"OK"}',
    },
    {
      webhookEvent: 'w',
      issue: { id: 1, fields: { description: { content: [{ text: 't' }] }, priority: { name: 'n' } } },
    },
    { sys_id: 's', short_description: 'd', priority: 1, state: 1 },
    { SourceName: 's', Severity: 5, ConditionId: 'c', Message: { text: 't' }, ActiveState: { id: true } },
    { specversion: '1.0', id: 'i', source: 's', type: 't', data: { title: 't' } },
    {
      request: {
        type: 'IntentRequest',
        intent: {
          name: 'n',
          slots: { title: { value: 'v', resolutions: { resolutionsPerAuthority: [{ values: [{}] }] } } },
        },
      },
    },
  ].map(mutate),
);
const anyJson = fc.oneof(fc.jsonValue(), { arbitrary: vendorLikeValue, weight: 4 });

test('any JSON value yields valid events or a typed refusal', async () => {
  await fc.assert(
    fc.asyncProperty(anyJson, async (value) => {
      expect(resultSchema.safeParse(await parseBody(JSON.stringify(value))).error).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});

test('any JSON value yields valid events on the PagerDuty, Opsgenie and Alexa paths', () => {
  fc.assert(
    fc.property(anyJson, (value) => {
      const command = parseAlexaRequest(value);
      const alexaEvents = command.type === 'raise' ? [command.event] : [];
      const events = [parsePagerDutyEvent(value, 'key'), parseOpsgenieAlert(value, 'alias'), ...alexaEvents];

      expect(resultSchema.safeParse(finalizeEvents(events, 'Plant')).error).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});

test('any bytes yield valid events or a typed refusal', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (bytes) => {
      expect(resultSchema.safeParse(await parseBody(Buffer.from(bytes))).error).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});
