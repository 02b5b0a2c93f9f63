/** Returns the first letters of the first and last word: "Sanne de Vries" gives "SV". */
export function getInitials(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
