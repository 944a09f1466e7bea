import {expect, test} from 'vitest';
import {parseCellDate} from '../../src/modules/imports/cells/dates';

test.each([
  '2026-09-01',
  '2026/09/01',
  '20260901',
  '01/09/2026',
  '1/9/26',
  '01.09.2026',
  '1 Sep 2026',
  '01-Sept-26',
  'Tuesday 1st September 2026',
  'Sep 1, 2026',
  '46266',
])('reads %s as 1 September 2026', text => {
  expect(parseCellDate(text, 'dayFirst')).toEqual({date: '2026-09-01', time: null});
});

test.each([
  '01/09/2026 14:30',
  '01/09/2026 2:30 pm',
  '2026-09-01 14:30:00.000',
  '2026-09-01T14:30:00',
  '2026-09-01T13:30:00Z',
  '2026-09-01 15:30+02:00',
  '46266.6041667',
])('reads %s as 14:30 in London', text => {
  expect(parseCellDate(text, 'dayFirst')).toEqual({date: '2026-09-01', time: '14:30'});
});

test('reads the month first when told to', () => {
  expect(parseCellDate('01/09/2026', 'monthFirst')).toEqual({date: '2026-01-09', time: null});
});

test.each([
  '30/02/2026',
  '12/14/2026',
  '01/09/2026 25:00',
  '9999-12-31T23:59:00-05:00',
  '1 Sep',
  'Sep-26',
  '2026',
  'yes',
  '########',
])('refuses %s', text => {
  expect(parseCellDate(text, 'dayFirst')).toBeNull();
});
