import { math, type Scalar } from '../../calc/math';
import { Refusal } from '../../fault';

export function checkFinite(result: Scalar): Scalar {
  const { re, im } = math.complex(result);
  if (Number.isFinite(re) && Number.isFinite(im)) return result;
  throw new Refusal(
    'finite-result',
    `The result is ${result}. Choose numbers that the formula can take.`,
  );
}
