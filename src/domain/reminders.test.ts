import { getReminderRange } from './reminders';

test.each([
  ['2027-01-09T06:59', '2027-01-09', '2027-02-07'],
  ['2027-01-09T07:00', '2027-01-10', '2027-02-08'],
])('at %s the reminders cover %s through %s', (localTime, startDate, endDate) => {
  expect(getReminderRange(new Date(localTime).getTime())).toEqual({ startDate, endDate });
});
