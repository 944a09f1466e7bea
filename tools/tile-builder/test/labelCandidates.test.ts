import type {Feature, Position} from 'geojson';
import {expect, test} from 'vitest';
import {listLabelCandidates} from '../src/labelCandidates';

function buildStreet(...coordinates: Position[]): Feature {
  return {
    type: 'Feature',
    properties: {name: 'Alder Road'},
    geometry: {type: 'LineString', coordinates},
  };
}

test('keeps the name of a street drawn from east to west upright', () => {
  const street = buildStreet([-2, 52], [-2.01, 52]);

  expect(listLabelCandidates([], [street], 15)).toMatchObject([
    {text: 'Alder Road', angle: expect.closeTo(0)},
  ]);
});

test('does not name a street that is shorter than its name', () => {
  const street = buildStreet([-2, 52], [-2.001, 52]);

  expect(listLabelCandidates([], [street], 15)).toEqual([]);
});
