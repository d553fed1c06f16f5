export interface Span {
  text: string;
  shift: 'none' | 'sub' | 'sup';
}

const SHIFTED = /\\([~^])|~([^~^\n]+)~|\^([^~^\n]+)\^/g;

/** Splits bank text at `~subscripts~` and `^exponents^`. `\~` and `\^` are literal. */
export function parseMarkup(text: string): Span[] {
  const spans: Span[] = [];
  let from = 0;
  for (const match of text.matchAll(SHIFTED)) {
    const [whole, escaped, sub, sup] = match;
    spans.push(
      { text: text.slice(from, match.index) + (escaped ?? ''), shift: 'none' },
      { text: sub ?? sup ?? '', shift: sub ? 'sub' : 'sup' },
    );
    from = match.index + whole.length;
  }
  spans.push({ text: text.slice(from), shift: 'none' });
  return spans.filter(span => span.text !== '');
}

export const hasStrayMarkup = (text: string): boolean =>
  /[~^]/.test(text.replace(SHIFTED, ''));

export const plainText = (text: string): string =>
  parseMarkup(text)
    .map(span => span.text)
    .join('');

const SPOKEN = { sub: 'sub', sup: 'to the power' };

/** The text as a screen reader should say it, so that 10^3^ is not "103". */
export const spokenText = (text: string): string =>
  parseMarkup(text)
    .map(span =>
      span.shift === 'none'
        ? span.text
        : ` ${SPOKEN[span.shift]} ${span.text} `,
    )
    .join('');
