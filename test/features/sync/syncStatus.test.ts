import {describeClockOffset, describeQueue} from '../../../src/features/sync/syncStatus';

test.each([
  {recordCount: 1, photoCount: 2, expected: '1 record and 2 photos'},
  {recordCount: 3, photoCount: 0, expected: '3 records'},
  {recordCount: 0, photoCount: 1, expected: '1 photo'},
  {recordCount: 0, photoCount: 0, expected: ''},
])(
  'describes $recordCount records and $photoCount photos as "$expected"',
  ({expected, ...counts}) => {
    expect(describeQueue(counts)).toBe(expected);
  },
);

test.each([
  {clockOffsetMs: 299_999, expected: null},
  {clockOffsetMs: 300_000, expected: '5 minutes fast'},
  {clockOffsetMs: -10_800_000, expected: '3 hours slow'},
  {clockOffsetMs: 259_200_000, expected: '3 days fast'},
])('describes clockOffsetMs $clockOffsetMs as $expected', ({clockOffsetMs, expected}) => {
  expect(describeClockOffset(clockOffsetMs)).toBe(expected);
});
