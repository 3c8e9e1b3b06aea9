const FIRST_LETTER_OR_DIGIT = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the uppercase initials of the first two words of `name`, or else its first symbol. */
export function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .flatMap((word) => word.match(FIRST_LETTER_OR_DIGIT) ?? [])
    .slice(0, 2)
    .join('');
  return initials.toUpperCase() || ([...name.trim()][0] ?? '');
}
