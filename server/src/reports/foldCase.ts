/** Lowercases `text` for search. A Greek sigma would otherwise depend on where the term ends. */
export function foldCase(text: string): string {
  return text.toLowerCase().replaceAll('ς', 'σ');
}
