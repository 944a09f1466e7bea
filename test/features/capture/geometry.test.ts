import {createCoordinates, expandTappedShape} from '../../../src/features/capture/markup';
import {applyZoomStep, INITIAL_ZOOM} from '../../../src/features/capture/zoom';

describe('applyZoomStep', () => {
  const sizes = {image: {width: 400, height: 300}, container: {width: 400, height: 400}};
  const center = {x: 0, y: 0};

  test('keeps the point under a pinch in place', () => {
    const focus = {x: 100, y: -50};

    expect(applyZoomStep(INITIAL_ZOOM, {from: focus, to: focus, scale: 2}, sizes)).toEqual({
      scale: 2,
      x: -100,
      y: 50,
    });
  });

  test('stops a drag at the edges of the image', () => {
    const step = {from: center, to: {x: 999, y: 999}, scale: 1};

    expect(applyZoomStep({...center, scale: 2}, step, sizes)).toEqual({scale: 2, x: 200, y: 100});
  });

  test.each([
    [0.1, 1],
    [20, 5],
  ])('limits a scale of %d to %d', (scale, expectedScale) => {
    expect(applyZoomStep(INITIAL_ZOOM, {from: center, to: center, scale}, sizes).scale).toBe(
      expectedScale,
    );
  });
});

describe('markup', () => {
  test('ends a drag that leaves the image at its edge', () => {
    expect(createCoordinates({x: 0.5, y: 0.5}, {x: 1.4, y: -0.2})).toEqual({
      x1: 0.5,
      y1: 0.5,
      x2: 1,
      y2: 0,
    });
  });

  test.each([
    ['arrow', {x1: 0.32, y1: 0.68, x2: 0.2, y2: 0.8}],
    ['ellipse', {x1: 0.32, y1: 0.68, x2: 0.08, y2: 0.92}],
  ] as const)('aims a tapped %s at the tapped point', (type, expectedCoordinates) => {
    const shape = {id: 'shape', type, x1: 0.2, y1: 0.8, x2: 0.2, y2: 0.8};

    expect(expandTappedShape(shape)).toMatchObject(expectedCoordinates);
  });
});
