import { formatDay, formatDayAndTime } from './dates';

const WEDNESDAY = new Date(2027, 2, 10, 0, 30);

test.each([
  [10, 'en', 'Today'],
  [9, 'en', 'Yesterday'],
  [8, 'en', 'Monday'],
  [8, 'fr', 'Lundi'],
  [5, 'uk', 'П’ятниця'],
  [3, 'en', 'Mar 3, 2027'],
  [3, 'ja', '2027/03/03'],
  [12, 'en', 'Mar 12, 2027'],
])('on 10 March, day %i in "%s" reads "%s"', (dayOfMonth, language, expected) => {
  expect(formatDay(new Date(2027, 2, dayOfMonth, 23, 50).toISOString(), WEDNESDAY, language)).toBe(
    expected,
  );
});

test('a completion time is in the given language', () => {
  expect(formatDayAndTime(new Date(2027, 2, 9, 9, 41).toISOString(), WEDNESDAY, 'de')).toBe(
    'gestern um 09:41',
  );
});
