import {
  assessHazardBand,
  computeHazardScore,
  computeScoreFields,
  copyHazardScore,
  createHazardScore,
  describeStartingSpread,
  formatHazardScore,
  setMostLikelyHarmClass,
  stepOutcome,
} from '../../src';
import {buildScore} from './builders';

describe('computeHazardScore', () => {
  test.each([
    [277, [90, 10, 0, 0], 3285, 'B'],
    [1000, [90, 10, 0, 0], 910, 'D'],
    [1961, [90, 10, 0, 0], 464, 'E'],
    [7853, [90, 10, 0, 0], 116, 'F'],
    [330, [34, 6, 18, 42], 1066, 'C'],
    [320, [31.6, 4.6, 21.5, 42.3], 1023, 'C'],
  ])(
    'matches the published example of 1 in %d with %j',
    (likelihoodOneIn, outcomeSpread, score, band) => {
      expect(computeHazardScore({likelihoodOneIn, outcomeSpread})).toMatchObject({
        score: expect.closeTo(score, 0),
        band,
      });
    },
  );

  test.each([
    [500, [0, 1, 10, 89], 9.78, 'J', 'low', false],
    [50, [0, 1, 10, 89], 97.8, 'G', 'low', false],
    [30, [0, 1, 10, 89], 163, 'F', 'medium', false],
    [5, [0, 1, 10, 89], 978, 'D', 'medium', false],
    [3, [0, 1, 10, 89], 1630, 'C', 'high', true],
    [500, [30, 5, 20, 45], 622.9, 'D', 'medium', false],
    [1000, [90, 10, 0, 0], 910, 'D', 'medium', false],
    [50, [2, 5, 83, 10], 1000, 'C', 'high', true],
    [5, [0.1, 0.1, 10, 89.8], 999.6, 'D', 'medium', false],
    [1, [100, 0, 0, 0], 1_000_000, 'A', 'high', true],
    [5000, [0, 0, 0, 100], 0.2, 'J', 'low', false],
    [100, [0, 0, 0, 100], 10, 'I', 'low', false],
    [50, [0, 0, 0, 100], 20, 'H', 'low', false],
    [10, [0, 0, 0, 100], 100, 'F', 'medium', false],
  ])(
    'scores 1 in %d with %j as %d on the 2026 scale',
    (likelihoodOneIn, outcomeSpread, score, band, band2026, isSerious) => {
      expect(computeHazardScore({likelihoodOneIn, outcomeSpread})).toEqual({
        score: expect.closeTo(score, 4),
        band,
        band2026,
        isSerious,
      });
    },
  );

  test.each([
    [0, [0, 0, 0, 100], 'likelihoodOneIn must be at least 1, received 0'],
    [10, [0, 1, 10, 88], 'sum to 100, received [0, 1, 10, 88]'],
    [10, [50, 50, 10, -10], 'sum to 100, received [50, 50, 10, -10]'],
  ])('throws for 1 in %d with %j', (likelihoodOneIn, outcomeSpread, message) => {
    expect(() => computeHazardScore({likelihoodOneIn, outcomeSpread})).toThrow(message);
  });

  test.each([
    [1, 0.978],
    [16, 4890],
    [null, null],
  ])('likelihoodClass %j of a mould score gives %j', (likelihoodClass, expected) => {
    expect(computeScoreFields(buildScore({likelihoodClass})).score).toBe(expected);
  });
});

describe('display', () => {
  test.each([
    [999.6, '999'],
    [1630, '1,630'],
  ])('rounds %d down to %s', (score, expected) => {
    expect(formatHazardScore(score)).toBe(expected);
  });

  test.each([
    ['C', 'Serious: band C', 'danger', 'High band, Category 1'],
    ['D', 'Band D', 'warning', 'Medium band, Category 2'],
  ] as const)('explains band %s', (band, label, tone, detail) => {
    expect(assessHazardBand(band)).toEqual({label, tone, detail: expect.stringContaining(detail)});
  });
});

describe('outcome spreads', () => {
  test.each([
    ['damp', [0, 1, 10, 89], 'moderate'],
    ['excessCold', [30, 5, 20, 45], 'moderate'],
    ['radon', [90, 10, 0, 0], 'extreme'],
    ['noise', [0, 0, 0, 100], 'moderate'],
  ] as const)('%s starts at %j', (hazard, outcomeSpread, mostLikelyHarmClass) => {
    expect(createHazardScore({id: 'score-1', hazard})).toMatchObject({
      outcomeSpread,
      mostLikelyHarmClass,
      score: null,
    });
  });

  test.each([
    ['damp', 'based on 2006 averages'],
    ['noise', 'no built-in average'],
  ] as const)('the starting spread of %s is labelled "%s"', (hazard, expected) => {
    expect(describeStartingSpread(hazard)).toContain(expected);
  });

  test.each([
    ['extreme', 1, [0.1, 1, 10, 88.9]],
    ['severe', -1, [0, 0.5, 10, 89.5]],
    ['serious', 1, [0, 1, 20, 79]],
  ] as const)('stepping %s by %d gives %j', (harmClass, direction, expected) => {
    expect(stepOutcome(buildScore(), harmClass, direction)?.outcomeSpread).toEqual(expected);
  });

  test.each([
    ['below the scale', 'extreme', -1],
    ['above the scale', 'severe', 1],
    ['past a total of 100', 'extreme', 1],
    ['for the remainder class', 'moderate', 1],
  ] as const)('there is no step %s', (_title, harmClass, direction) => {
    expect(
      stepOutcome(buildScore({outcomeSpread: [0, 50, 50, 0]}), harmClass, direction),
    ).toBeNull();
  });

  test('a new most likely class takes the remainder and leaves the others on scale points', () => {
    expect(setMostLikelyHarmClass(buildScore(), 'serious')).toEqual({
      mostLikelyHarmClass: 'serious',
      outcomeSpread: [0, 1, 89, 10],
    });
  });

  test('a copied score keeps the id, hazard and justification of its target', () => {
    const target = buildScore({
      id: 'score-2',
      hazard: 'damp',
      likelihoodClass: null,
      justification: 'Typed',
    });

    expect(copyHazardScore(buildScore(), target)).toMatchObject({
      id: 'score-2',
      hazard: 'damp',
      justification: 'Typed',
      score: 1630,
    });
  });
});
