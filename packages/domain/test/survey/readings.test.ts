import fc from 'fast-check';
import {assessReading, computeCondensationGauge, computeReading, formatSurfaceRh} from '../../src';
import type {ReadingInput} from '../../src';

type InputValues = [air: number, rh: number, surface: number | null, external: number | null];
type ReadingVector = [
  input: InputValues,
  dewPointC: number,
  surfaceRhPct: number,
  fRsi: number,
  fRsiMin: number,
  pass: boolean,
];

const MAGNUS_VECTORS: ReadingVector[] = [
  [[20, 60, 12, 0], 11.995, 99.97, 0.6, 0.7716, false],
  [[20, 50, 14, -5], 9.255, 73.11, 0.76, 0.7047, true],
  [[20, 50, 12, -5], 9.255, 83.31, 0.68, 0.7047, false],
  [[18, 75, 13, 3], 13.5, 103.31, 0.6667, 0.9318, false],
  [[16, 80, 12.5, 2], 12.549, 100.32, 0.75, 1, false],
  [[12, 85, 9, 1], 9.554, 103.8, 0.7273, 1.084, false],
  [[24, 95, 17, 7], 23.148, 146.27, 0.5882, 1.1702, false],
  [[22, 55, 19, 12], 12.541, 66.17, 0.7, 0.3991, true],
];

/** The output of PsychroLib 2.5.0, which uses a different saturation pressure formula. */
const PSYCHROLIB_VECTORS: ReadingVector[] = [
  [[20, 60, 12, 0], 12.007, 100.05, 0.6, 0.7719, false],
  [[20, 50, 14, -5], 9.272, 73.15, 0.76, 0.7051, true],
  [[20, 50, 12, -5], 9.272, 83.37, 0.68, 0.7051, false],
  [[18, 75, 13, 3], 13.507, 103.37, 0.6667, 0.9319, false],
  [[16, 80, 12.5, 2], 12.555, 100.36, 0.75, 1, false],
  [[12, 85, 9, 1], 9.559, 103.84, 0.7273, 1.0839, false],
  [[24, 95, 17, 7], 23.149, 146.33, 0.5882, 1.1701, false],
  [[22, 55, 19, 12], 12.553, 66.19, 0.7, 0.3999, true],
];

function buildInput([airTempC, rhPct, surfaceTempC, externalTempC]: InputValues): ReadingInput {
  return {airTempC, rhPct, surfaceTempC, externalTempC};
}

describe('computeReading', () => {
  test.each(MAGNUS_VECTORS)(
    'applies the Magnus formula to %j',
    (values, dewPointC, surfaceRhPct, fRsi, fRsiMin, pass) => {
      expect(computeReading(buildInput(values))).toEqual({
        dewPointC: expect.closeTo(dewPointC, 3),
        surfaceRhPct: expect.closeTo(surfaceRhPct, 2),
        fRsi: expect.closeTo(fRsi, 4),
        fRsiMin: expect.closeTo(fRsiMin, 4),
        pass,
      });
    },
  );

  test.each(PSYCHROLIB_VECTORS)(
    'agrees with PsychroLib for %j',
    (values, dewPointC, surfaceRhPct, fRsi, fRsiMin, pass) => {
      const result = computeReading(buildInput(values));

      expect(result).toMatchObject({
        dewPointC: expect.closeTo(dewPointC, 1),
        fRsi: expect.closeTo(fRsi, 4),
        fRsiMin: expect.closeTo(fRsiMin, 2),
        pass,
      });
      expect(Math.abs(Number(result.surfaceRhPct) - surfaceRhPct)).toBeLessThan(0.3);
    },
  );

  test('keeps only dew point and surface humidity below a 5 °C difference', () => {
    expect(computeReading(buildInput([20, 60, 12, 15.1]))).toEqual({
      dewPointC: expect.closeTo(12, 1),
      surfaceRhPct: expect.closeTo(100, 1),
      fRsi: null,
      fRsiMin: null,
      pass: null,
    });
  });

  test('accepts a difference of exactly 5 °C despite floating-point error', () => {
    expect(computeReading(buildInput([16.4, 50, 15.4, 11.4])).fRsi).toBeCloseTo(0.8);
  });

  test('passes a surface that is exactly at 80% humidity', () => {
    expect(computeReading(buildInput([16, 80, 16, 2])).pass).toBe(true);
  });

  test('gives null rather than NaN at 0% humidity', () => {
    expect(computeReading(buildInput([20, 0, 12, 0]))).toEqual({
      dewPointC: null,
      surfaceRhPct: 0,
      fRsi: 0.6,
      fRsiMin: null,
      pass: null,
    });
  });

  test('gives the dew point before the other temperatures are entered', () => {
    expect(computeReading(buildInput([20, 60, null, null]))).toMatchObject({
      dewPointC: expect.closeTo(12, 1),
      surfaceRhPct: null,
      pass: null,
    });
  });
});

describe('computeCondensationGauge', () => {
  test.each([
    [11.5, 'condensation'],
    [11.6, 'mouldRisk'],
    [14.9, 'mouldRisk'],
    [15, 'lowRisk'],
  ])('puts a surface at %d °C in the %s zone', (surfaceTempC, zone) => {
    expect(computeCondensationGauge(buildInput([19, 62, surfaceTempC, null]))?.zone).toBe(zone);
  });

  test('gives the surface temperature at which humidity is 80%', () => {
    expect(computeCondensationGauge(buildInput([20, 60, 12, 0]))?.minSurfaceTempC).toBeCloseTo(
      15.431,
      3,
    );
  });

  test('gives a warming and a room humidity that each make the reading pass', () => {
    const surfaceTemperatures = fc.integer({min: 20, max: 200}).map(tenths => tenths / 10);
    fc.assert(
      fc.property(fc.integer({min: 1, max: 100}), surfaceTemperatures, (rhPct, surfaceTempC) => {
        const input = buildInput([20, rhPct, surfaceTempC, 0]);
        const {requiredWarmingC, maxRoomRhPct} = computeCondensationGauge(input)!;

        expect(computeReading({...input, surfaceTempC: surfaceTempC + requiredWarmingC}).pass).toBe(
          true,
        );
        expect(computeReading({...input, rhPct: maxRoomRhPct}).pass).toBe(true);
      }),
      {seed: 13788},
    );
  });
});

describe('assessReading', () => {
  test.each<[InputValues, string, string]>([
    [
      [19, 62, 13.4, 4],
      'Mould can grow on this surface.',
      'It would pass if it were 1.6 °C warmer, or if room humidity were 55% or lower.',
    ],
    [
      [12, 85, 9, 1],
      'Water condenses on this surface.',
      'Room humidity alone causes this failure. It would pass if room humidity were 65% or lower.',
    ],
    [
      [20, 50, 14, -5],
      'Mould is unlikely on this surface.',
      'It passes with room humidity up to 54%.',
    ],
    [
      [20, 60, 18, 25],
      'Temperature difference too small',
      'A pass or fail needs the room to be at least 5 °C warmer than outside.',
    ],
    [
      [20, 0, 12, 0],
      'No result at 0% humidity',
      'Completely dry air has no dew point. Check the meter.',
    ],
  ])('explains %j as "%s"', (values, label, detail) => {
    expect(assessReading(buildInput(values))).toMatchObject({label, detail});
  });

  test('gives no finding while a value is missing', () => {
    expect(assessReading(buildInput([19, 62, 13.4, null]))).toBeNull();
  });
});

test('formatSurfaceRh caps the displayed value at 100%', () => {
  expect(formatSurfaceRh(146.27)).toBe('100%');
});
