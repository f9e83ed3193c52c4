import {
  assertValidRecurrence,
  findNextDueDate,
  listProjectedDates,
  NO_RECURRENCE,
} from './recurrence';

function buildOccurrence(repeat, dueDate, fields = {}) {
  return { ...NO_RECURRENCE, repeat, dueDate, seriesStartDate: dueDate, ...fields };
}

test.each([
  ['weekly', '2027-07-06', '2027-07-06', '2027-07-13'],
  ['weekly', '2027-07-06', '2027-07-08', '2027-07-13'],
  ['weekly', '2027-07-06', '2027-07-13', '2027-07-20'],
  ['weekly', '2027-07-06', '2027-07-01', '2027-07-13'],
  ['daily', '2027-07-01', '2027-07-04', '2027-07-05'],
  ['monthly', '2028-01-31', '2028-01-31', '2028-02-29'],
  ['none', '2027-07-01', '2027-07-01', null],
])('a %s task due %s and finished %s is followed on %s', (repeat, dueDate, today, expected) => {
  expect(findNextDueDate(buildOccurrence(repeat, dueDate), today)).toBe(expected);
});

test('a monthly series returns to its original day', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-04-30' };
  expect(listProjectedDates(buildOccurrence('monthly', '2027-01-31'), '2027-01-31', range)).toEqual(
    ['2027-02-28', '2027-03-31', '2027-04-30'],
  );
});

test('a late task that repeats every 3 days keeps the dates of its series', () => {
  const occurrence = buildOccurrence('daily', '2027-07-01', { repeatInterval: 3 });
  expect(findNextDueDate(occurrence, '2027-07-05')).toBe('2027-07-07');
});

test('a series on Monday and Thursday falls on those weekdays', () => {
  const occurrence = buildOccurrence('weekly', '2027-01-04', { repeatWeekdays: [1, 4] });
  const range = { startDate: '2027-01-04', endDate: '2027-01-17' };
  expect(listProjectedDates(occurrence, '2027-01-04', range)).toEqual([
    '2027-01-07',
    '2027-01-11',
    '2027-01-14',
  ]);
});

test('an overdue task is not projected onto the days that it missed', () => {
  const range = { startDate: '2027-07-01', endDate: '2027-07-06' };
  expect(listProjectedDates(buildOccurrence('daily', '2027-07-01'), '2027-07-04', range)).toEqual([
    '2027-07-05',
    '2027-07-06',
  ]);
});

test.each([
  { repeatInterval: 0 },
  { repeatInterval: 1.5 },
  { repeatWeekdays: [] },
  { repeatWeekdays: [8] },
])('the recurrence %j is refused', (fields) => {
  expect(() => assertValidRecurrence({ ...NO_RECURRENCE, ...fields })).toThrow(
    'tasks.errors.invalidRepeat',
  );
});
