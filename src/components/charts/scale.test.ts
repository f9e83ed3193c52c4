import { calculateOffsets, calculateTicks, layOutLabels } from './scale';

test('ticks cover a loss and include 0', () => {
  expect(calculateTicks([-120, 380])).toEqual([-200, 0, 200, 400]);
});

test('a single point is centered', () => {
  expect(calculateOffsets([7], 300)).toEqual([150]);
});

test('a label that is moved in from the edge does not overlap the one before it', () => {
  const labels = layOutLabels([100, 230, 294], { width: 300, labelWidth: 60 });
  expect(labels.map(({ index }) => index)).toEqual([2, 0]);
});
