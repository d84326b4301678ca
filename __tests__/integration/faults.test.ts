import fc from 'fast-check';
import { SEVERITIES } from '@/domain/severity';
import { roundTaskType } from '@/functions/src/services/notifications/round';
import { removePreconditions } from '../support/faults/crashing-worker';
import { type GatewayState, Simulation, type Step } from '../support/faults/simulation';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();
jest.setTimeout(180_000);

const STEP_COUNT = 30;
const NO_CRASH = Infinity;
/** A notification of two members passes two commits and two sends, each with a boundary before and after it. */
const BOUNDARY_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];

const crashIndex = fc.oneof(fc.constant(NO_CRASH), fc.nat(11));
const type = <const Name>(name: Name) => fc.constant(name);
const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: type('event'), severity: fc.constantFrom(...SEVERITIES), crashIndex }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: type('acknowledge'),
      alertIndex: fc.nat(20),
      crashIndexes: fc.array(crashIndex, { minLength: 1, maxLength: 3 }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: type('duty'), memberIndex: fc.nat(4), onDuty: fc.boolean(), crashIndex }) },
  { weight: 1, arbitrary: fc.record({ type: type('removal'), crashIndex }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: type('gateway'),
      state: fc.constantFrom<GatewayState>('working', 'gateway_timeout', 'gateway_error', 'rejected'),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: type('scheduler'),
      elapsedSeconds: fc.constantFrom(2, 10, 30, 60, 3600),
      crashIndexes: fc.array(crashIndex, { maxLength: 2 }),
    }),
  },
);

const event: Step = { type: 'event', severity: 'major', crashIndex: NO_CRASH };

test.each([1, 2, 3, 4])('keeps every invariant through random faults with seed %i', async (seed) => {
  const simulation = await Simulation.create(server);

  const violations = await simulation.run(fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true }));

  expect(violations).toEqual([]);
  expect(simulation.crashCount).toBeGreaterThan(0);
});

test.each(BOUNDARY_INDEXES)('keeps every invariant when ingestion crashes at boundary %i', async (index) => {
  const simulation = await Simulation.create(server);

  const violations = await simulation.run([{ ...event, crashIndex: index }]);

  expect([violations, simulation.crashCount]).toEqual([[], 1]);
});

test.each(BOUNDARY_INDEXES)('keeps every invariant when an escalation crashes at boundary %i', async (index) => {
  const simulation = await Simulation.create(server);

  const violations = await simulation.run([event, { type: 'scheduler', elapsedSeconds: 60, crashIndexes: [index] }]);

  expect([violations, simulation.crashCount]).toEqual([[], 1]);
});

describe('the simulation notices', () => {
  const workers = [NO_CRASH, NO_CRASH, NO_CRASH];

  test('two acknowledgements when preconditions are removed', async () => {
    const simulation = await Simulation.create(server, { context: removePreconditions(server.context) });
    const races = [0, 1, 2, 3, 4].flatMap((alertIndex): Step[] => [
      event,
      { type: 'acknowledge', alertIndex, crashIndexes: workers },
    ]);

    expect(await simulation.run(races)).toContainEqual(expect.objectContaining({ invariant: 'one_acknowledgement' }));
  });

  test('a level applied twice when preconditions are removed', async () => {
    const simulation = await Simulation.create(server, { context: removePreconditions(server.context) });
    const overlappingRuns: Step = { type: 'scheduler', elapsedSeconds: 120, crashIndexes: workers };

    const violations = await simulation.run([event, ...Array<Step>(4).fill(overlappingRuns)]);

    expect(violations).toContainEqual(expect.objectContaining({ invariant: 'levels_in_order' }));
  });

  test('a delivery that stays pending when the retry is removed', async () => {
    const simulation = await Simulation.create(server, { ignoredTaskType: roundTaskType.name });

    const violations = await simulation.run([{ ...event, crashIndex: 1 }]);

    expect(violations).toEqual([{ invariant: 'delivered_or_visible', title: 'Event 1' }]);
  });
});
