import {getKeys, removeRoom, type SurveyRecord} from '@dewmark/domain';
import fc from 'fast-check';
import type {CaseDetail, SurveyDetail} from '../../../../src/services/session';
import {addRoom, buildReading, setReasons} from '../../../support/builders';
import {createNetworkError, PULL, PUSH, UPLOAD} from '../../../support/fakeTransport';
import {waitUntilIdle} from '../../../support/testBed';
import {requireValue, type TestDevice} from '../../../support/testDevice';
import type {Scenario} from './scenario';

/** A command's device and case. `choice` selects the survey, room or user that it acts on. */
interface Target extends Scenario {
  device: TestDevice;
  caseDetail: CaseDetail;
  choice: number;
}

const isDraft = (survey: SurveyDetail) => survey.status === 'draft';

function chooseItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

async function runOnSurvey(
  {caseDetail, choice}: Target,
  isEligible: (survey: SurveyDetail) => boolean,
  action: (survey: SurveyDetail) => Promise<unknown>,
): Promise<void> {
  const survey = chooseItem(caseDetail.surveys.filter(isEligible), choice);
  await (survey && action(survey));
}

function editDraft(target: Target, edit: (record: SurveyRecord) => SurveyRecord): Promise<void> {
  return runOnSurvey(target, isDraft, ({id}) =>
    target.device.session.surveys.editSurvey(id, target.ledger.trackEdit(edit)),
  );
}

/** What a user does on one device, with no network. */
const LOCAL_COMMANDS = {
  startSurvey: ({device, caseDetail}) => device.createDraft(caseDetail.id),
  setField: target => editDraft(target, setReasons(target.ledger.createValue())),
  addRoom: target => editDraft(target, addRoom(target.ledger.createValue())),
  renameRoom: target =>
    editDraft(target, record => {
      const chosenRoom = chooseItem(record.rooms, target.choice);
      const name = target.ledger.createValue();
      return {
        ...record,
        rooms: record.rooms.map(room => (room === chosenRoom ? {...room, name} : room)),
      };
    }),
  deleteRoom: target =>
    editDraft(target, record =>
      removeRoom(record, chooseItem(record.rooms, target.choice)?.id ?? ''),
    ),
  addPhoto: target =>
    runOnSurvey(
      target,
      survey => isDraft(survey) && survey.record.rooms.length > 0,
      async ({id, record: {rooms}}) => {
        const {device, ledger, choice} = target;
        const roomId = chooseItem(rooms, choice)?.id ?? '';
        const location = ledger.saveValue();
        await device.session.surveys.attachPhoto(id, device.capturePhoto(), (record, photo) => ({
          ...record,
          readings: [...record.readings, buildReading({roomId, location, photoIds: [photo.id]})],
        }));
      },
    ),
  finalise: target =>
    runOnSurvey(target, isDraft, ({id}) => target.device.session.surveys.finaliseSurvey(id)),
  returnToDraft: target =>
    runOnSurvey(
      target,
      ({status}) => status === 'finalised',
      ({id}) => target.device.session.surveys.returnToDraft(id),
    ),
  discardDraft: target =>
    runOnSurvey(target, isDraft, ({id, record}) => {
      target.ledger.recordChange(record, null);
      return target.device.session.surveys.discardDraft(id);
    }),
  startCorrection: target =>
    runOnSurvey(
      target,
      survey => survey.isNewestVersion && survey.pendingCorrectionId === null,
      ({id}) => target.device.session.surveys.startCorrection(id, 'A value was mistyped'),
    ),
  editCase: ({device, caseDetail, ledger}) =>
    device.session.cases.editCase(
      caseDetail.id,
      ledger.trackEdit(record => ({...record, tenantName: ledger.createValue()})),
    ),
  recordEvent: ({device, caseDetail, ledger}) =>
    device.session.cases.recordEvents(caseDetail.id, [
      {
        type: 'contactLogged',
        method: 'phone',
        result: 'noAnswer',
        note: ledger.saveValue(),
        photo: null,
      },
    ]),
} satisfies Record<string, (target: Target) => Promise<unknown>>;

type NetworkTarget = Omit<Target, 'caseDetail'> & {caseId: string};

function dropNextRequest({transport}: TestDevice, route: string): void {
  transport.interceptNext(route, () => Promise.reject(createNetworkError()));
}

function forwardNextRequest({transport}: TestDevice, route: string): void {
  transport.interceptNext(route, (request, forward) => forward(request));
}

/** Syncs with a fault in the first or second request of `route`, and sometimes in the next pull. */
async function syncWithFault(
  {device, choice}: NetworkTarget,
  route: string,
  addFault: (route: string) => void,
): Promise<void> {
  if (choice % 2 === 1) {
    forwardNextRequest(device, route);
  }
  if (choice < 4) {
    forwardNextRequest(device, PULL);
    dropNextRequest(device, PULL);
  }
  addFault(route);
  await device.sync();
  device.transport.reset();
}

const NETWORK_COMMANDS = {
  sync: ({device}) => device.sync(),
  syncConcurrently: ({devices}) => Promise.all(devices.map(device => device.sync())),
  losePushRequest: target =>
    syncWithFault(target, PUSH, route => dropNextRequest(target.device, route)),
  losePushResponse: target => syncWithFault(target, PUSH, target.device.transport.loseNextResponse),
  loseUploadResponse: target =>
    syncWithFault(target, UPLOAD, target.device.transport.loseNextResponse),
  duplicatePush: target =>
    syncWithFault(target, PUSH, target.device.transport.duplicateNextRequest),
  async restartOffline({device}) {
    device.transport.isConnected = false;
    await device.restart();
    await waitUntilIdle(device);
    device.transport.isConnected = true;
  },
  reassign: ({leadDevice, surveyorDevices, caseId, choice}) =>
    leadDevice.pushCaseEdit(caseId, {
      assigneeId: chooseItem(surveyorDevices, choice)?.session.user.id,
    }),
} satisfies Record<string, (target: NetworkTarget) => Promise<unknown>>;

type LocalCommandName = keyof typeof LOCAL_COMMANDS;
type CommandName = LocalCommandName | keyof typeof NETWORK_COMMANDS;

export interface Command {
  name: CommandName;
  deviceIndex: number;
  caseIndex: number;
  choice: number;
}

/** Repeated entries make those commands, and conflicts on the first case, more frequent. */
const commandArbitrary: fc.Arbitrary<Command> = fc.record({
  name: fc.constantFrom<CommandName>(
    ...getKeys(LOCAL_COMMANDS),
    ...getKeys(NETWORK_COMMANDS),
    'finalise',
    'finalise',
    'startCorrection',
    'setField',
    'sync',
  ),
  deviceIndex: fc.nat(2),
  caseIndex: fc.constantFrom(0, 0, 0, 1),
  choice: fc.nat(5),
});

/** Orders of commands on one draft that independent choices would rarely produce. */
const COMMAND_PATTERNS: CommandName[][] = [
  ['setField', 'losePushResponse', 'addRoom'],
  ['setField', 'losePushRequest', 'setField'],
];

const patternArbitrary = fc
  .tuple(commandArbitrary, fc.constantFrom(...COMMAND_PATTERNS))
  .map(([command, names]) => names.map(name => ({...command, name})));

export const sequenceArbitrary: fc.Arbitrary<Command[]> = fc
  .array(
    fc.oneof(
      {arbitrary: fc.tuple(commandArbitrary), weight: 9},
      {arbitrary: patternArbitrary, weight: 1},
    ),
    {maxLength: 50, size: 'max'},
  )
  .map(steps => steps.flat());

function isLocalCommand(name: CommandName): name is LocalCommandName {
  return name in LOCAL_COMMANDS;
}

/** A local command does nothing if its device lacks the case, or has nothing that it applies to. */
export async function runCommand(
  scenario: Scenario,
  {name, deviceIndex, caseIndex, choice}: Command,
): Promise<void> {
  const device = requireValue(scenario.devices[deviceIndex]);
  const caseId = requireValue(scenario.caseIds[caseIndex]);
  if (isLocalCommand(name)) {
    const caseDetail = await device.session.cases.getCase(caseId);
    await (caseDetail && LOCAL_COMMANDS[name]({...scenario, device, caseDetail, choice}));
  } else {
    await NETWORK_COMMANDS[name]({...scenario, device, caseId, choice});
  }
}
