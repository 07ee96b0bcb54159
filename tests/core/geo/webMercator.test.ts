import { expect, it } from 'vitest';
import { projectToWorld, unprojectFromWorld } from '../../../core/geo/webMercator';
import { BERGEN, HILO, TAVEUNI } from '../../support/locations';

it.each([
  [0, 0, 0.5, 0.5],
  [66.51326, 90, 0.75, 0.25],
  [90, -180, 0, 0],
  [-90, 180, 1, 1],
])('projects %d, %d to %d, %d', (lat, lon, x, y) => {
  expect(projectToWorld({ lat, lon })).toEqual({ x, y: expect.closeTo(y, 6) });
});

it.each([BERGEN, HILO, TAVEUNI])('inverts the projection of $name', ({ lat, lon }) => {
  const coordinates = unprojectFromWorld(projectToWorld({ lat, lon }));

  expect(coordinates).toEqual({ lat: expect.closeTo(lat, 9), lon: expect.closeTo(lon, 9) });
});
