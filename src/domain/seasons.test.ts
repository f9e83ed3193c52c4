import {
  calculatePeakBags,
  createTimeline,
  findCurrentSeason,
  getSeasonPreset,
  listSeasonChoices,
  parsePresetName,
} from './seasons';

const YALA = { name: 'Yala 2027', startDate: '2027-03-01', endDate: '2027-08-31' };
const MAHA = { name: 'Maha 2027/28', startDate: '2027-09-01', endDate: '2028-02-29' };

test.each([
  ['2027-03-01', YALA],
  ['2027-08-31', YALA],
  ['2027-09-01', MAHA],
  ['2028-02-29', MAHA],
])('%s falls in its preset season', (date, expected) => {
  expect(getSeasonPreset(date)).toEqual(expected);
});

test('a typed season name is not a preset', () => {
  expect(parsePresetName('Yala trial')).toBeNull();
});

test('the choices are three presets and the open custom seasons', () => {
  const planned = [
    YALA,
    { ...YALA, name: 'Trial' },
    { name: 'Old trial', startDate: '2026-01-01', endDate: '2026-02-01' },
  ];
  expect(listSeasonChoices(planned, '2027-08-31').map(({ name }) => name)).toEqual([
    'Yala 2027',
    'Maha 2027/28',
    'Yala 2028',
    'Trial',
  ]);
});

test.each([
  ['2027-01-09', YALA],
  ['2027-10-01', MAHA],
  ['2029-01-01', MAHA],
])('on %s the current season is the running, next or last one', (today, expected) => {
  expect(findCurrentSeason([YALA, MAHA], today)).toEqual(expected);
});

describe('the peak of bags', () => {
  const firstPlan = { startDate: '2027-03-01', endDate: '2027-05-31', targetBags: 600 };

  test('adds plans that share a day', () => {
    const secondPlan = { startDate: '2027-05-31', endDate: '2027-08-31', targetBags: 500 };
    expect(calculatePeakBags([firstPlan, secondPlan], YALA)).toBe(1100);
  });

  test('does not add consecutive plans', () => {
    const secondPlan = { startDate: '2027-06-01', endDate: '2027-08-31', targetBags: 500 };
    expect(calculatePeakBags([firstPlan, secondPlan], YALA)).toBe(600);
  });

  test('includes a plan that began before the range', () => {
    expect(calculatePeakBags([{ ...firstPlan, startDate: '2027-01-01' }], YALA)).toBe(600);
  });
});

test('a timeline covers whole months', () => {
  expect(createTimeline({ startDate: '2026-12-15', endDate: '2027-01-02' })).toEqual({
    startDate: '2026-12-01',
    endDate: '2027-01-31',
    monthStarts: ['2026-12-01', '2027-01-01'],
  });
});
