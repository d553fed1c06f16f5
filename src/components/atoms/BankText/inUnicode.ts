import type { Span } from '../../../domain/markup';

const pairs = (plain: string, shifted: string): Map<string, string> =>
  new Map([...plain].map((character, index) => [character, shifted[index]]));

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

/** The span as ordinary text, or undefined where Unicode lacks a raised or lowered form. */
export function inUnicode({ text, shift }: Span): string | undefined {
  if (shift === 'none') return text;
  const characters = [...text].map(character => SCRIPTS[shift].get(character));
  return characters.includes(undefined) ? undefined : characters.join('');
}
