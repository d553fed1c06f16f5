import { type Amount, math, type Scalar } from './math';

const sizeOf = (value: Scalar): number => Number(math.abs(value));

/** How far `other` lies from `reference`, as a share of it. Unlike things are infinitely far. */
export function gap(other: Amount, reference: Amount): number {
  if (Array.isArray(other) || Array.isArray(reference)) {
    const [others, references] = [[other].flat(), [reference].flat()];
    if (others.length !== references.length) return Infinity;
    return Math.max(
      ...others.map((item, index) => gap(item, references[index])),
    );
  }
  if (other === reference) return 0;
  if ([other, reference].some(value => typeof value === 'string'))
    return Infinity;
  const distance = sizeOf(
    math.subtract(other as Scalar, reference as Scalar) as Scalar,
  );
  return distance && distance / sizeOf(reference as Scalar);
}
