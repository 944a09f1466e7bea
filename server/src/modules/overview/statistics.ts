import {
  addCalendarDays,
  convertToLondonDate,
  getKeys,
  MILESTONE_LABELS,
  parseCalendarDate,
} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import type {Principal} from '../auth/principal';
import {createCaseReader} from '../cases/loadCases';
import {type DailyResult, findChainCheck, selectCaseCounts, selectDailyResults} from './queries';
import type {Overview} from './schemas';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 12;
/** Must cover `WEEK_COUNT` weeks. */
const PERIOD_DAY_COUNT = 90;

function sumResults(results: DailyResult[]) {
  const counts = {metCount: 0, missedCount: 0};
  for (const {isMet, milestoneCount} of results) {
    counts[isMet ? 'metCount' : 'missedCount'] += milestoneCount;
  }
  return counts;
}

function sumByWeek(results: DailyResult[], today: string): Overview['weeklyResults'] {
  const daysSinceMonday =
    (parseCalendarDate(today).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const firstMonday = addCalendarDays(today, -daysSinceMonday - (WEEK_COUNT - 1) * DAYS_PER_WEEK);
  return Array.from({length: WEEK_COUNT}, (_, weekIndex) => {
    const startDate = addCalendarDays(firstMonday, weekIndex * DAYS_PER_WEEK);
    const nextMonday = addCalendarDays(startDate, DAYS_PER_WEEK);
    return {
      startDate,
      ...sumResults(results.filter(({date}) => date >= startDate && date < nextMonday)),
    };
  });
}

export async function getOverview(context: Context, principal: Principal): Promise<Overview> {
  const reader = await createCaseReader(context, principal);
  const today = convertToLondonDate(reader.now);
  const [caseCounts, results, chainCheck = null] = await Promise.all([
    selectCaseCounts(reader),
    selectDailyResults(reader, addCalendarDays(today, 1 - PERIOD_DAY_COUNT)),
    findChainCheck(context.database, principal.orgId),
  ]);
  return {
    caseCounts,
    weeklyResults: sumByWeek(results, today),
    kindResults: getKeys(MILESTONE_LABELS).map(kind => ({
      kind,
      ...sumResults(results.filter(result => result.kind === kind)),
    })),
    chainCheck,
  };
}
