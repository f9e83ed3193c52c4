const NO_BREAK_SPACE = '\u00A0';

/** Keeps `text` on one line, so that a unit or a currency symbol stays with its number. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** For text that can be wider than a whole line, where it would otherwise break between digits. */
export function allowLineBreaks(text: string): string {
  return text.replaceAll(NO_BREAK_SPACE, ' ');
}
