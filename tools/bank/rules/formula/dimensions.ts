import { math, type Quantity, type Scalar } from '../../calc/math';
import { oneOf } from '../../calc/units';
import { Refusal } from '../../fault';

/** How many of the unit the result is. Refuses a result of another dimension. */
export function inUnit(result: Quantity, label: string): Scalar {
  const count = math.divide(result, oneOf(label) as Quantity) as Quantity;
  if (!math.isUnit(count)) return count;
  const found = math.isUnit(result)
    ? `in ${result.simplify().formatUnits()}`
    : 'a plain number';
  throw new Refusal(
    'dimensions',
    `The result is ${found}, not ${label ? `in ${label}` : 'a plain number'}. Mend the formula or its unit; wrap a mistake that ignores units in bare().`,
  );
}
