/** Returns whether `text` contains every word of `searchText`, without regard to case. */
export function matchesSearch(text: string, searchText: string): boolean {
  const lowerCaseText = text.toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every((word) => lowerCaseText.includes(word));
}
