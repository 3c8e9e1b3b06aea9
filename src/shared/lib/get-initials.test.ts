import { getInitials } from './get-initials';

test.each([
  ['Mira Kova Silva', 'MK'],
  ['  émile  ', 'É'],
  ['🎂 Cake (club)', 'CC'],
  ['佐藤 健二', '佐健'],
  ['🎂🎂', '🎂'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
