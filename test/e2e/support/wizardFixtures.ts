import type {Page} from '@playwright/test';
import {openCase} from '../pages/cases';
import {startSurvey} from '../pages/wizard';
import {test as baseTest} from './fixtures';

export const test = baseTest.extend<{wizardPage: Page}>({
  /** The surveyor's device, with a new survey of 14 Alder Road open at its first step. */
  wizardPage: async ({api, device, organisation, page}, provide) => {
    await api.createCase();
    await device.signIn(organisation.surveyor);
    await openCase(page, '14 Alder Road');
    await startSurvey(page);
    await provide(page);
  },
});

export {expect} from './fixtures';
