import { formatInitials } from './formatInitials';

it.each([
  ['Dana Ortiz', 'DO'],
  ['  maría de la cruz ', 'MC'],
  ['Sukarno', 'S'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('formats the initials of "%s" as "%s"', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
