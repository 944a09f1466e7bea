import {
  assessAirQuality,
  assessAsbestosMaterial,
  assessMoistureReading,
  assessRadon,
  assessRoomTemperature,
  convertCoToMgPerM3,
  createAirQualityMeasurement,
  createAsbestosMaterial,
  createRadonMeasurement,
} from '../../src';

describe('assessRadon', () => {
  test.each([
    [20, 'Below target level'],
    [99, 'Below target level'],
    [101, 'Consider reduction'],
    [199, 'Consider reduction'],
    [200, 'Reduce radon'],
    [201, 'Reduce radon'],
  ])('%d Bq/m³ is "%s"', (level, expected) => {
    expect(assessRadon(level)?.label).toBe(expected);
  });

  test('gives no result for a new measurement', () => {
    expect(assessRadon(createRadonMeasurement({id: 'radon-1'}).annualAverageBqPerM3)).toBeNull();
  });
});

describe('assessAsbestosMaterial', () => {
  test.each([
    [2, 1, 1, 1, 5, 'Low'],
    [1, 0, 0, 1, 2, 'Very low'],
    [1, 1, 1, 1, 4, 'Very low'],
    [2, 1, 1, 2, 6, 'Low'],
    [2, 1, 2, 2, 7, 'Medium'],
    [2, 3, 2, 2, 9, 'Medium'],
    [3, 2, 2, 3, 10, 'High'],
    [3, 3, 3, 3, 12, 'High'],
  ])(
    '%d + %d + %d + %d totals %d, which is %s',
    (productType, damage, surfaceTreatment, asbestosType, total, band) => {
      expect(
        assessAsbestosMaterial({productType, damage, surfaceTreatment, asbestosType}),
      ).toMatchObject({total, label: `${band} release potential`});
    },
  );

  test('gives no result while a factor is unscored', () => {
    const material = {...createAsbestosMaterial({id: 'asbestos-1'}), productType: 3, damage: 3};

    expect(assessAsbestosMaterial(material)).toBeNull();
  });
});

describe('assessAirQuality', () => {
  test.each([
    [799, 'co2', 60, 'Well ventilated'],
    [800, 'co2', 60, 'Ventilation could improve'],
    [1500, 'co2', 60, 'Ventilation could improve'],
    [1501, 'co2', 60, 'Poorly ventilated'],
    [3, 'co', 1440, 'Within guidance'],
    [4, 'co', 1440, 'Above guidance'],
    [8, 'co', 480, 'High if it continues'],
    [9, 'co', 480, 'Above guidance'],
    [26, 'co', 60, 'High if it continues'],
    [27, 'co', 60, 'Above guidance'],
    [53, 'co', 30, 'Above guidance'],
    [88, 'co', 1, 'Above guidance'],
    [88, 'co', null, 'Above guidance'],
    [5, 'pm25', 1440, 'Within guidance'],
    [15, 'pm25', 1440, 'High if it continues'],
    [16, 'pm25', 1440, 'Above guidance'],
    [16, 'pm25', 30, 'High if it continues'],
  ] as const)(
    '%d of %s over %j minutes is "%s"',
    (concentration, pollutant, durationMinutes, expected) => {
      expect(assessAirQuality({pollutant, concentration, durationMinutes})?.label).toBe(expected);
    },
  );

  test('names the CO guideline in both units', () => {
    expect(
      assessAirQuality({pollutant: 'co', concentration: 9, durationMinutes: 480})?.detail,
    ).toBe('Above the WHO 8-hour guideline of 8.7 ppm (10 mg/m³).');
  });

  test('converts CO at 25 °C', () => {
    expect(convertCoToMgPerM3(100)).toBeCloseTo(114.56, 2);
  });

  test('gives no result for a new measurement', () => {
    expect(
      assessAirQuality(createAirQualityMeasurement({id: 'air-1', pollutant: 'co'})),
    ).toBeNull();
  });
});

test.each([
  [19, 'Warm enough'],
  [18.9, 'Some risk'],
  [16, 'Some risk'],
  [15.9, 'Serious risk'],
  [9.9, 'Hypothermia risk'],
])('a room at %d °C is "%s"', (airTempC, expected) => {
  expect(assessRoomTemperature(airTempC).label).toBe(expected);
});

test.each([
  ['pin', 'timber', 20, 'Decay risk'],
  ['pin', 'timber', 19.9, 'Below decay level'],
  ['search', 'timber', 400, undefined],
  ['pin', 'plaster', 30, undefined],
] as const)('a %s reading in %s of %d is %j', (mode, material, value, expected) => {
  expect(assessMoistureReading({material, mode, value})?.label).toBe(expected);
});
