import { listHistoryEvents } from './plantHistory';

const buildState = (day, stage, health = 'healthy') => ({
  at: `2027-01-${day}T02:00:00.000Z`,
  stage,
  health,
});

test('a change of health does not restart the days in a stage', () => {
  expect(
    listHistoryEvents([
      buildState('01', 'seedling'),
      buildState('05', 'seedling', 'stressed'),
      buildState('13', 'vegetative', 'stressed'),
    ]),
  ).toMatchObject([
    { change: 'planted' },
    { health: 'stressed', previousHealth: 'healthy' },
    { change: 'advanced', previousStage: 'seedling', dayCount: 12 },
  ]);
});

test('a return to the previous stage is a reversion', () => {
  const events = listHistoryEvents([buildState('01', 'seedling'), buildState('02', 'seed')]);
  expect(events.at(-1)).toMatchObject({ change: 'reverted', stage: 'seed' });
});
