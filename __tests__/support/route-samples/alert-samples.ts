import {
  acknowledgeAlertEndpoint,
  annotateAlertEndpoint,
  assignAlertEndpoint,
  closeAlertEndpoint,
  createAlertEndpoint,
  createTestAlertEndpoint,
  escalateAlertEndpoint,
  getAlertEndpoint,
  listAlertsEndpoint,
  listAnnotationsEndpoint,
  listAuditEntriesEndpoint,
  listDeliveriesEndpoint,
  remindAlertEndpoint,
  setAlertLocationEndpoint,
  viewAlertEndpoint,
} from '@/domain/api/alert-endpoints';
import { defineSample, getTeammate, type SampleFixture } from './route-sample';

const NEW_ALERT = { title: 'Pump 4 stopped' };

/** The caller raises an alert. */
export async function arrangeAlert({ server, caller }: SampleFixture) {
  const { id } = await server.call(caller, createAlertEndpoint, { body: NEW_ALERT });
  return { params: { alertId: id } };
}

export const alertSamples = [
  defineSample(createAlertEndpoint, () => ({ body: NEW_ALERT })),
  defineSample(createTestAlertEndpoint, () => ({ body: {} })),
  defineSample(listAlertsEndpoint, async (fixture) => {
    await arrangeAlert(fixture);
    return {};
  }),
  ...[
    getAlertEndpoint,
    acknowledgeAlertEndpoint,
    closeAlertEndpoint,
    viewAlertEndpoint,
    escalateAlertEndpoint,
    listAnnotationsEndpoint,
    listAuditEntriesEndpoint,
    listDeliveriesEndpoint,
  ].map((endpoint) => defineSample(endpoint, arrangeAlert)),
  defineSample(assignAlertEndpoint, async (fixture) => ({
    ...(await arrangeAlert(fixture)),
    body: { userId: getTeammate(fixture.team).userId },
  })),
  defineSample(annotateAlertEndpoint, async (fixture) => ({
    ...(await arrangeAlert(fixture)),
    body: { text: 'Fuse replaced' },
  })),
  defineSample(setAlertLocationEndpoint, async (fixture) => ({
    ...(await arrangeAlert(fixture)),
    body: { lat: 52.52, lon: 13.4 },
  })),
  defineSample(remindAlertEndpoint, async (fixture) => {
    const { params } = await arrangeAlert(fixture);
    await fixture.server.call(fixture.caller, acknowledgeAlertEndpoint, { params });
    return { params, body: { minutes: 30 } };
  }),
];
