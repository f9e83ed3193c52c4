import { fitLongEdge } from './photos';

test('scales the long edge down', () => {
  expect(fitLongEdge({ width: 3000, height: 4000 }, 1600)).toEqual({ width: 1200, height: 1600 });
});

test('does not scale a small image up', () => {
  expect(fitLongEdge({ width: 640, height: 480 }, 1600)).toEqual({ width: 640, height: 480 });
});
