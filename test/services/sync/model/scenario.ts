import type {TestServer} from '../../../support/fakeServices';
import {createTestOrganisation} from '../../../support/organisation';
import {addSignedInDevice, disposeDevices} from '../../../support/testBed';
import {createLedger} from './ledger';

/** Replaces any earlier devices with those of a new organisation's lead and two surveyors. */
export async function createDeviceGroup(server: TestServer) {
  await disposeDevices();
  const {lead, surveyor, secondSurveyor} = await createTestOrganisation(server.baseUrl);
  const devices = await Promise.all([
    addSignedInDevice(server, lead),
    addSignedInDevice(server, surveyor),
    addSignedInDevice(server, secondSurveyor),
  ]);
  const [leadDevice, ...surveyorDevices] = devices;
  return {devices, leadDevice, surveyorDevices, scenarioCount: 0};
}

export type DeviceGroup = Awaited<ReturnType<typeof createDeviceGroup>>;

/** Gives each surveyor a case with a draft at one new property. The first also has a seal. */
export async function createScenario(group: DeviceGroup) {
  const uprn = String(++group.scenarioCount);
  const [firstDevice, secondDevice] = group.surveyorDevices;
  const caseIds = [
    await firstDevice.createCase({uprn}),
    await secondDevice.createCase({uprn}),
  ] as const;
  await firstDevice.createDraft(caseIds[0]);
  await firstDevice.createSealedSurvey(caseIds[0]);
  await secondDevice.createDraft(caseIds[1]);
  await secondDevice.sync();
  await group.leadDevice.sync();
  return {...group, uprn, caseIds, ledger: createLedger()};
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Syncs every device with no faults. A former assignee gets the case back to retry an item. */
export async function drainOutboxes({devices, leadDevice}: Scenario): Promise<void> {
  for (const device of devices) {
    await device.sync();
    for (const {id, caseId} of device.getSummary().failedItems) {
      await leadDevice.pushCaseEdit(caseId, {assigneeId: device.session.user.id});
      await device.session.sync.retryItem(id);
    }
  }
  await Promise.all(devices.map(device => device.sync()));
}
