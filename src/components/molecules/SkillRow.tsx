import type { ReactElement } from 'react';
import { Row } from '../atoms/Stack';
import { Tag } from '../atoms/Tag';
import { Touchable } from '../atoms/Touchable';
import { Captioned } from './Captioned';

interface SkillRowProps {
  skill: string;
  caption: string;
  onQuiz(): void;
}

/** A skill that needs work, one tap from a quiz on it. */
export function SkillRow({
  skill,
  caption,
  onQuiz,
}: SkillRowProps): ReactElement {
  return (
    <Touchable onPress={onQuiz}>
      <Row spread>
        <Captioned title={skill} caption={caption} />
        <Tag label="Quiz" icon="play" color="primary" />
      </Row>
    </Touchable>
  );
}
