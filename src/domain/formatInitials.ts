/** The first letters of the first and last words of `name`. */
export function formatInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  const initials = letters.length > 1 ? [letters[0], letters[letters.length - 1]] : letters;
  return initials.join('').toUpperCase();
}
