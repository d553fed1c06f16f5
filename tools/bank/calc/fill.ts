import type { Scope } from './formula';

const PLACEHOLDER = /\{([A-Za-z]\w*)\}/g;

export const placeholdersIn = (text: string): string[] =>
  [...text.matchAll(PLACEHOLDER)].map(match => match[1]);

/** Whether a value would be misread, bare, between this text and that. */
function needsBrackets(value: string, before: string, after: string): boolean {
  if (!/^[−₱\d(]/.test(value)) return false;
  if (
    /^(\^[^\s^~][^^~\n]*\^|[²³⁴])/.test(after) &&
    before.split('^').length % 2 === 1
  ) {
    return !/^[\d.,]+$/.test(value);
  }
  const isSum = /^[^(]+\s[+−]\s/.test(value);
  if (isSum && /^ ?[×·/÷]/.test(after)) return true;
  if (isSum || value.startsWith('−')) return /[+−×·/÷] ?$/.test(before);
  return /[/÷] ?$/.test(before) && /×|^\d+\/\d/.test(value);
}

/** Puts each `{name}`'s printed value into the text. Unknown names stay. */
export const fill = (text: string, scope: Scope): string =>
  text.replace(PLACEHOLDER, (whole, name: string, offset: number) => {
    const value = scope.get(name)?.text;
    if (value === undefined) return whole;
    return needsBrackets(
      value,
      text.slice(0, offset),
      text.slice(offset + whole.length),
    )
      ? `(${value})`
      : value;
  });
