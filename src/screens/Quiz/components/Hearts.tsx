import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Row } from '../../../components/atoms/Stack';
import { usePalette } from '../../../context/PaletteContext';
import { HEARTS } from '../../../domain/quiz';

const HEART = 'M14 24.5L4.6 15A6.3 6.3 0 0 1 14 6.7A6.3 6.3 0 0 1 23.4 15Z';

export function Hearts({ mistakes }: { mistakes: number }): ReactElement {
  const { headerAccent } = usePalette();
  const left = HEARTS - mistakes;
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`${left} of ${HEARTS} hearts left`}
    >
      {Array.from({ length: HEARTS }, (_, index) => (
        <Svg key={index} width={28} height={28}>
          <Path
            d={HEART}
            fill={index < left ? headerAccent : 'none'}
            stroke={headerAccent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      ))}
    </Row>
  );
}
