import { buildGridLines, findCommonBatchId, getBagState, listBagsBetween } from './bagGrid';

const buildPlant = (fields = {}) => ({
  batchId: 'pepper',
  stage: 'seedling',
  health: 'healthy',
  ...fields,
});
const buildBag = (rowIndex, position, fields = {}) => ({
  id: `${rowIndex}:${position}`,
  rowIndex,
  position,
  livingPlants: [],
  ...fields,
});

test('a bag with several plants shows their earliest stage and worst health', () => {
  const livingPlants = [
    buildPlant({ stage: 'fruiting', health: 'diseased' }),
    buildPlant({ stage: 'flowering' }),
  ];
  expect(getBagState(buildBag(1, 1, { livingPlants }))).toMatchObject({
    stage: 'flowering',
    health: 'diseased',
  });
});

test('a range across rows is the rectangle between its corners', () => {
  const bags = [1, 2, 3].flatMap((rowIndex) =>
    [1, 2, 3].map((position) => buildBag(rowIndex, position)),
  );
  const range = listBagsBetween(bags, buildBag(2, 2), buildBag(1, 3));
  expect(range.map((bag) => bag.id)).toEqual(['1:2', '1:3', '2:2', '2:3']);
});

test('bag 99 is followed by bag 100', () => {
  const lines = buildGridLines([buildBag(1, 100), buildBag(2, 99)]);
  expect(lines.map((line) => line.position)).toEqual([99, 100]);
});

test('a gap belongs to the batch of the plant that died in it', () => {
  expect(findCommonBatchId([buildBag(1, 1, { deadPlant: buildPlant() })])).toBe('pepper');
});

test('bags of two batches have no common batch', () => {
  const bags = ['pepper', 'tomato'].map((batchId, index) =>
    buildBag(1, index + 1, { livingPlants: [buildPlant({ batchId })] }),
  );
  expect(findCommonBatchId(bags)).toBeUndefined();
});
