import { addDays } from 'date-fns/addDays';
import { getZoneEndpoint, setDutyEndpoint } from '@/domain/api/duty-endpoints';
import {
  createRotationEndpoint,
  deleteRotationEndpoint,
  listRotationsEndpoint,
  previewRotationEndpoint,
  updateRotationEndpoint,
} from '@/domain/api/rotation-endpoints';
import {
  createShiftEndpoint,
  deleteShiftEndpoint,
  listShiftsEndpoint,
  updateShiftEndpoint,
} from '@/domain/api/shift-endpoints';
import {
  acceptSwapEndpoint,
  cancelSwapEndpoint,
  listSwapRequestsEndpoint,
  overrideShiftEndpoint,
  requestSwapEndpoint,
} from '@/domain/api/swap-endpoints';
import { formatUtcDay } from '@/domain/shift';
import { addDaysFromNow, defineSample, getTeammate, type SampleFixture } from './route-sample';

function createShiftInput(fixture: SampleFixture, userId = fixture.caller.id) {
  return { userId, start: addDaysFromNow(fixture, 1), end: addDaysFromNow(fixture, 2) };
}

function createRotationInput({ server, team }: SampleFixture, intervalDays = 7) {
  const startDate = formatUtcDay(addDays(server.clock.now(), 3));
  const userIds = [team.members[0].userId, getTeammate(team).userId];
  return { name: 'Weekly', userIds, startDate, handoffTime: '08:00', intervalDays };
}

export async function arrangeShift(fixture: SampleFixture, userId?: string) {
  const body = createShiftInput(fixture, userId);
  const { id } = await fixture.server.call(fixture.team.members[0], createShiftEndpoint, { body });
  return { shiftId: id };
}

async function arrangeRotation(fixture: SampleFixture) {
  const body = createRotationInput(fixture);
  const { id } = await fixture.server.call(fixture.team.members[0], createRotationEndpoint, { body });
  return { rotationId: id };
}

/** The caller asks for cover. */
async function arrangeSwapRequest(fixture: SampleFixture) {
  const { id } = await fixture.server.call(fixture.caller, requestSwapEndpoint, { body: await arrangeShift(fixture) });
  return { requestId: id };
}

export const dutySamples = [
  defineSample(setDutyEndpoint, () => ({ body: { onDuty: false, handoverNote: 'Pump 4 is still noisy' } })),
  defineSample(getZoneEndpoint),

  defineSample(listShiftsEndpoint, async (fixture) => {
    await arrangeShift(fixture);
    return { query: { from: addDaysFromNow(fixture, 0), to: addDaysFromNow(fixture, 31) } };
  }),
  defineSample(createShiftEndpoint, (fixture) => ({ body: createShiftInput(fixture) })),
  defineSample(updateShiftEndpoint, async (fixture) => ({
    params: await arrangeShift(fixture),
    body: createShiftInput(fixture, getTeammate(fixture.team).userId),
  })),
  defineSample(deleteShiftEndpoint, async (fixture) => ({ params: await arrangeShift(fixture) })),
  defineSample(overrideShiftEndpoint, async (fixture) => ({
    params: await arrangeShift(fixture),
    body: { userId: getTeammate(fixture.team).userId },
  })),

  defineSample(listRotationsEndpoint, async (fixture) => {
    await arrangeRotation(fixture);
    return {};
  }),
  defineSample(createRotationEndpoint, (fixture) => ({ body: createRotationInput(fixture) })),
  defineSample(previewRotationEndpoint, (fixture) => ({ body: createRotationInput(fixture) })),
  defineSample(updateRotationEndpoint, async (fixture) => ({
    params: await arrangeRotation(fixture),
    body: createRotationInput(fixture, 14),
  })),
  defineSample(deleteRotationEndpoint, async (fixture) => ({ params: await arrangeRotation(fixture) })),

  defineSample(listSwapRequestsEndpoint, async (fixture) => {
    await arrangeSwapRequest(fixture);
    return {};
  }),
  defineSample(requestSwapEndpoint, async (fixture) => ({ body: await arrangeShift(fixture) })),
  defineSample(cancelSwapEndpoint, async (fixture) => ({ params: await arrangeSwapRequest(fixture) })),
  defineSample(acceptSwapEndpoint, async (fixture) => {
    const teammate = getTeammate(fixture.team);
    const body = await arrangeShift(fixture, teammate.userId);
    const { id } = await fixture.server.call(teammate, requestSwapEndpoint, { body });
    return { params: { requestId: id } };
  }),
];
