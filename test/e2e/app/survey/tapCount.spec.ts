import type {Page} from '@playwright/test';
import {takePhoto} from '../../pages/camera';
import {openCase} from '../../pages/cases';
import {chooseOption, pressButton} from '../../pages/controls';
import {openListItem, startSurvey} from '../../pages/wizard';
import {VIEWPORTS} from '../../support/baseConfig';
import {expect, test} from '../../support/fixtures';

const MAX_PRESS_COUNT = 90;

const CONTEXT_CHOICES = ['Flat', '1946–1979', 'Unfilled cavity', 'Storage heaters', 'Windows only'];

/** Air temperature, humidity, surface temperature and, until it carries over, the external one. */
const READINGS_BY_ROOM = {
  'Living room': ['19', '62', '13.4', '4'],
  Kitchen: ['20', '68', '15'],
  Bedroom: ['17.5', '71', '11.8'],
  Bathroom: ['21', '78', '16'],
};

/** Counts each touch and each key that is not a character, such as the keyboard's Next. */
async function startPressCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = {pressCount: 0};
    window.addEventListener('pointerdown', () => (state.pressCount += 1), true);
    window.addEventListener(
      'keydown',
      ({key}) => (state.pressCount += Number(key.length > 1)),
      true,
    );
    return state;
  });
  return () => counter.evaluate(state => state.pressCount);
}

/** Presses the first field and moves on with Next. `fill` would focus a field without a press. */
async function typeValues(page: Page, firstFieldName: string, values: string[]): Promise<void> {
  await page.getByRole('textbox', {name: firstFieldName}).click();
  await page.keyboard.type(values.join('\n'));
}

async function surveyRoom(page: Page, roomName: string, readingValues: string[]): Promise<void> {
  await openListItem(page, roomName);
  await pressButton(page, 'External wall');
  await chooseOption(page, /Moderate/);
  await page.getByRole('switch', {name: 'Mould present'}).click();
  await typeValues(page, 'Affected area', ['1.5']);
  await pressButton(page, 'Add reading');
  await typeValues(page, 'Air temperature', readingValues);
  await takePhoto(page);
}

async function completeSurvey(page: Page): Promise<void> {
  await startSurvey(page);
  for (const choice of CONTEXT_CHOICES) {
    await chooseOption(page, choice);
  }
  await pressButton(page, 'Increase occupants');
  await pressButton(page, 'Increase occupants');
  await page.getByRole('switch', {name: 'Vulnerable occupant'}).click();

  await pressButton(page, 'Next: Rooms');
  await pressButton(page, '1-bed flat');
  for (const [roomName, readingValues] of Object.entries(READINGS_BY_ROOM)) {
    await surveyRoom(page, roomName, readingValues);
  }

  await pressButton(page, 'Next: Readings');
  await pressButton(page, 'Next: Fabric');
  await pressButton(page, /^Brick and block cavity wall/);

  await pressButton(page, 'Next: Hazards');
  await openListItem(page, 'Damp');
  await chooseOption(page, '1 in 3');
  await openListItem(page, 'Mould');
  await pressButton(page, 'Copy the damp score');
  await openListItem(page, 'Conclusion and works');
  await chooseOption(page, 'Significant hazard');
  await typeValues(page, 'Reasons', ['Mould in every room.']);
  await page.getByRole('checkbox', {name: 'Inadequate ventilation'}).click();
  await pressButton(page, /^Repair or upgrade the ventilation/);

  await pressButton(page, 'Next: Review');
  await pressButton(page, 'Finalise');
}

for (const viewportName of ['tablet', 'phone'] as const) {
  test(
    `finalises a four-room survey in ${MAX_PRESS_COUNT} presses or fewer on a ${viewportName}`,
    {tag: '@tap-count'},
    async ({api, device, organisation, page}, testInfo) => {
      const {id: caseId} = await api.createCase();
      await page.setViewportSize(VIEWPORTS[viewportName]);
      await device.signIn(organisation.surveyor);
      await openCase(page, '14 Alder Road');
      const getPressCount = await startPressCounter(page);

      await completeSurvey(page);

      const pressCount = await getPressCount();
      testInfo.annotations.push({type: 'pressCount', description: String(pressCount)});
      expect(pressCount).toBeLessThanOrEqual(MAX_PRESS_COUNT);
      await expect
        .poll(async () => (await api.getCase(caseId)).surveys[0])
        .toMatchObject({
          status: 'sealed',
          context: {ventilation: 'windowsOnly', occupantCount: 2, hasVulnerableOccupant: true},
          rooms: Array(4).fill({observations: [{severity: 2, mould: true, areaM2: 1.5}]}),
          readings: Array(4).fill({externalTempC: 4, photoIds: [expect.any(String)]}),
          fabricElements: [{element: 'wall'}],
          hazardScores: [{band: 'C'}, {band: 'C'}],
          conclusion: {outcome: 'significantHazard', workItems: [{trade: 'electrician'}]},
        });
    },
  );
}
