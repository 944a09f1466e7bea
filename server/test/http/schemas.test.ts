import {RANGES} from '@dewmark/domain';
import {expect, test} from 'vitest';
import {createNumberSchema, noteSchema} from '../../src/http/schemas';

test.each([
  ['Use at most 4,000 characters', noteSchema, 'x'.repeat(4001)],
  ['Enter 50 or less', createNumberSchema(RANGES.airTempC), 51],
  ['Enter -20 or more', createNumberSchema(RANGES.airTempC), -21],
  ['Enter more than 0', createNumberSchema(RANGES.lambda), 0],
])('answers a value that is out of range with "%s"', (expectedMessage, schema, value) => {
  expect(schema.safeParse(value).error?.issues).toMatchObject([{message: expectedMessage}]);
});
