import {
  MATERIALS,
  WALL_TYPE_LABELS,
  addLayer,
  computeCavityResistance,
  computeElementUValue,
  computeUValue,
  createElementFromConstruction,
  createLayer,
  getKeys,
  moveLayer,
  searchMaterials,
  setElementType,
  setLayerThickness,
  sortLayers,
  suggestConstructions,
} from '../../src';
import type {ThermalLayer} from '../../src';
import {buildLayer, buildWall, createIdGenerator} from './builders';

const CAVITY = buildLayer({thicknessMm: 50, lambda: null, resistance: 0.18});
const THREE_LAYER_WALL = buildWall(['a', 'b', 'c'].map((id, order) => buildLayer({id, order})));

function buildSolid(thicknessMm: number, lambda: number): ThermalLayer {
  return {thicknessMm, lambda};
}

describe('computeUValue', () => {
  test.each([
    ['solid brick wall', 2.09, [buildSolid(220, 0.77), buildSolid(13, 0.57)]],
    [
      'brick cavity wall',
      1.44,
      [buildSolid(105, 0.77), {resistance: 0.18}, buildSolid(105, 0.56), buildSolid(13, 0.57)],
    ],
    [
      'insulated block wall',
      0.18,
      [
        buildSolid(19, 1),
        buildSolid(100, 1.33),
        {resistance: 0.44},
        buildSolid(100, 0.021),
        buildSolid(100, 1.33),
        buildSolid(13, 0.18),
      ],
    ],
  ])('gives the published value of a %s, %d', (_name, expected, layers) => {
    expect(computeUValue('wall', layers)).toBeCloseTo(expected, 2);
  });

  test.each([
    ['wall', 2.7],
    ['roof', 2.94],
    ['floor', 2.44],
  ] as const)('uses the surface resistance of a %s', (element, expected) => {
    expect(computeUValue(element, [buildSolid(100, 0.5)])).toBeCloseTo(expected, 2);
  });

  test.each([
    [[buildSolid(-5, 0.5)], 'thicknessMm must be greater than 0, received -5'],
    [[buildSolid(100, 0)], 'lambda must be greater than 0, received 0'],
    [[{resistance: NaN}], 'resistance must be greater than 0, received NaN'],
    [[], 'layers must not be empty'],
  ])('throws for %j', (layers, message) => {
    expect(() => computeUValue('wall', layers)).toThrow(message);
  });

  test('an element has no U-value while a layer is incomplete', () => {
    expect(computeElementUValue(buildWall([buildLayer(), buildLayer({lambda: null})]))).toBeNull();
  });
});

describe('cavities', () => {
  test.each([
    ['wall', 50, 0.18],
    ['wall', 20, 0.175],
    ['roof', 50, 0.16],
    ['floor', 100, 0.22],
    ['floor', 900, 0.23],
  ] as const)('a %s cavity of %d mm has resistance %d', (element, thicknessMm, expected) => {
    expect(computeCavityResistance(element, thicknessMm)).toBe(expected);
  });

  test.each([
    [10, 0.15],
    [null, 0.18],
  ])('setting the thickness to %j leaves resistance %d', (thicknessMm, resistance) => {
    expect(setLayerThickness(CAVITY, 'wall', thicknessMm)).toMatchObject({thicknessMm, resistance});
  });

  test('changing the element type recomputes the resistance', () => {
    expect(setElementType(buildWall([CAVITY]), 'floor')).toMatchObject({
      name: 'Floor',
      layers: [{resistance: 0.21}],
    });
  });
});

describe('layer order', () => {
  test.each([
    ['b', -1, 'bac'],
    ['b', 1, 'acb'],
    ['a', -1, 'abc'],
    ['c', 1, 'abc'],
    ['unknown', 1, 'abc'],
  ] as const)('moving %s by %d gives %s', (layerId, offset, expected) => {
    const layers = sortLayers(moveLayer(THREE_LAYER_WALL, layerId, offset).layers);

    expect(layers.map(layer => layer.id).join('')).toBe(expected);
  });

  test('a layer added after a removal goes on the inside face', () => {
    const plaster = createLayer({id: 'd', material: MATERIALS.densePlaster});
    const wall = {
      ...THREE_LAYER_WALL,
      layers: THREE_LAYER_WALL.layers.filter(({id}) => id !== 'a'),
    };

    expect(addLayer(wall, plaster).layers).toMatchObject([
      {id: 'b', order: 1},
      {id: 'c', order: 2},
      {id: 'd', order: 3, material: 'Dense plaster', thicknessMm: 13, lambda: 0.57},
    ]);
  });
});

describe('suggestConstructions', () => {
  test.each([
    ['solidBrick', 'before1920', 2.09],
    ['cavityUnfilled', 'from1920', 1.44],
  ] as const)(
    'suggests first, for %s and %s, the wall published at %d',
    (wallType, yearBand, expected) => {
      const [construction] = suggestConstructions('wall', {wallType, yearBand});

      expect(createElementFromConstruction(construction!, createIdGenerator()).uValue).toBeCloseTo(
        expected,
        2,
      );
    },
  );

  test('puts the construction of the period first', () => {
    const [construction] = suggestConstructions('wall', {
      wallType: 'cavityFilled',
      yearBand: 'from2003',
    });

    expect(construction?.name).toBe('Modern filled cavity wall');
  });

  test.each(getKeys(WALL_TYPE_LABELS))('suggests only walls of type %s', wallType => {
    const constructions = suggestConstructions('wall', {wallType, yearBand: null});

    expect(new Set(constructions.map(construction => construction.wallType))).toEqual(
      new Set([wallType]),
    );
  });

  test('suggests roofs whatever the wall type', () => {
    expect(suggestConstructions('roof', {wallType: 'stone', yearBand: null})).toHaveLength(4);
  });
});

test.each([
  ['LEAF outer', ['Brick, outer leaf']],
  ['insulation wool ', ['Mineral wool']],
  ['cheese', []],
])('searchMaterials(%j) matches every word in any order', (query, expected) => {
  expect(searchMaterials(query).map(material => material.name)).toEqual(expected);
});
