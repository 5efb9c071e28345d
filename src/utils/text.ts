/** Counts code points, as the server does for its length limits. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** The first code point of `name`, in upper case. */
export function getInitial(name: string): string {
  const [initial = ''] = name.trim();
  return initial.toUpperCase();
}
