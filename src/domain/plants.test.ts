import { applyPlantAction } from './plants';

test.each([
  ['flowering', 'advanceStage', 'fruiting'],
  ['flowering', 'revertStage', 'vegetative'],
  ['flowering', 'complete', 'completed'],
  ['completed', 'revertStage', 'harvesting'],
])('from %s, %s leads to %s', (stage, type, expectedStage) => {
  expect(applyPlantAction({ stage, health: 'healthy' }, { type })).toEqual({
    stage: expectedStage,
    health: 'healthy',
  });
});

test.each([
  ['seed', 'healthy', { type: 'revertStage' }, 'firstStage'],
  ['completed', 'healthy', { type: 'advanceStage' }, 'completed'],
  ['flowering', 'dead', { type: 'advanceStage' }, 'dead'],
  ['flowering', 'stressed', { type: 'setHealth', health: 'stressed' }, 'unchanged'],
])('a plant at %s that is %s skips %j as %s', (stage, health, action, expectedReason) => {
  expect(applyPlantAction({ stage, health }, action)).toBe(expectedReason);
});
