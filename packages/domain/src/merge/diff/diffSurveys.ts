import {describeSurvey, getFullItemTitle} from '../../survey/description';
import type {DescribedItem, DescribedSection} from '../../survey/description';
import type {SurveyRecord} from '../../survey/types';
import {diffItems, omitGeneratedFields} from './diffItems';
import type {FieldChange} from './diffItems';

function flattenSections(sections: readonly DescribedSection[]): DescribedItem[] {
  return sections.flatMap(({id, items}) =>
    items.map(item => ({...item, key: `${id}/${item.key}`})),
  );
}

function listContentItems(survey: SurveyRecord): DescribedItem[] {
  return flattenSections(describeSurvey(survey).filter(section => section.id !== 'visit'));
}

function listEnteredItems(survey: SurveyRecord): DescribedItem[] {
  return flattenSections(describeSurvey(survey)).map(omitGeneratedFields);
}

/** Lists changed values and results. The times and correction reason of each version are omitted. */
export function diffSurveys(before: SurveyRecord, after: SurveyRecord): FieldChange[] {
  return diffItems(listContentItems(before), listContentItems(after));
}

/** Lists only the changes to values that a user entered. */
export function diffEnteredValues(before: SurveyRecord, after: SurveyRecord): FieldChange[] {
  return diffItems(listEnteredItems(before), listEnteredItems(after));
}

export function listAddedItemTitles(before: SurveyRecord, after: SurveyRecord): string[] {
  const beforeKeys = new Set(listContentItems(before).map(item => item.key));
  return listContentItems(after)
    .filter(item => !beforeKeys.has(item.key))
    .map(getFullItemTitle);
}
