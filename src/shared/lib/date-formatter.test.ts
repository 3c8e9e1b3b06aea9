import { createDateFormatter } from './date-formatter';

const createFormatter = (options) =>
  createDateFormatter({
    language: 'en',
    uses24HourClock: true,
    todayLabel: 'Today',
    yesterdayLabel: 'Yesterday',
    ...options,
  });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-11T10:32:00', '10:32'],
  ['2027-01-10T23:59:00', 'Yesterday'],
  ['2027-01-09T08:00:00', 'Sat'],
  ['2027-01-04T08:00:00', 'Jan 4'],
  ['2026-12-28T08:00:00', 'Dec 28, 2026'],
])('a list shows %s as %s', (date, expected) => {
  expect(createFormatter().formatListDate(date)).toBe(expected);
});

test('a time follows the 12-hour setting of the device', () => {
  const formatter = createFormatter({ uses24HourClock: false });

  expect(formatter.formatTime('2027-01-11T15:05:00')).toMatch(/^3:05\sPM$/);
});

test('a weekday is named in the interface language', () => {
  expect(createFormatter({ language: 'de' }).formatDay('2027-01-09')).toBe('Samstag');
});

test('a relative date is in the interface language', () => {
  const formatter = createFormatter({ language: 'es' });

  expect(formatter.formatRelative('2027-01-09T12:00:00')).toBe('hace 2 días');
});

test('a date from a server clock that runs ahead is shown as past', () => {
  expect(createFormatter().formatRelative('2027-01-11T12:00:20')).toBe('1 second ago');
});

test('a range of calendar days keeps its days', () => {
  expect(createFormatter().formatDateRange('2026-12-28', '2027-01-03')).toBe('Dec 28 – Jan 3');
});

test.each([
  ['en', 'Jan 4 – 10'],
  ['ja', '1月4日 – 10日'],
  ['de', '4. Jan. – 10. Jan.'],
])('a range within one month in %s is %s', (language, expected) => {
  expect(createFormatter({ language }).formatDateRange('2027-01-04', '2027-01-10')).toBe(expected);
});

test('a range within a month of another year names the year', () => {
  expect(createFormatter().formatDateRange('2026-12-14', '2026-12-20')).toBe(
    'Dec 14 – Dec 20, 2026',
  );
});
