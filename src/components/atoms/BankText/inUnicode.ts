import type { Span } from '../../../domain/markup';

const pairs = (plain: string, small: string): Map<string, string> =>
  new Map([...plain].map((character, index) => [character, small[index]]));

const SCRIPTS = {
  sub: pairs(
    '0123456789+−-=()aehijklmnoprstuvx',
    '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ',
  ),
  sup: pairs(
    '0123456789+−-=()abcdefghijklmnoprstuvwxyz',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ',
  ),
};

function shifted({ text, shift }: Span): string | undefined {
  if (shift === 'none') return text;
  const characters = [...text].map(character => SCRIPTS[shift].get(character));
  return characters.includes(undefined) ? undefined : characters.join('');
}

/**
 * Each span as ordinary text, or undefined where Unicode cannot raise or lower it.
 * Its small letters are not mixed with drawn ones, which look different.
 */
export function inUnicode(spans: Span[]): (string | undefined)[] {
  const texts = spans.map(shifted);
  if (!texts.includes(undefined)) return texts;
  return spans.map(({ text, shift }, index) =>
    shift !== 'none' && /[a-z]/.test(text) ? undefined : texts[index],
  );
}
