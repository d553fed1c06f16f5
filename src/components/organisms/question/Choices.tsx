import type { ReactElement } from 'react';
import type { Question } from '../../../domain/bank';
import { Stack } from '../../atoms/Stack';
import { Choice, type ChoiceMark } from './Choice';

interface ChoicesProps {
  question: Question;
  order: number[];
  chosenIndex?: number | null;
  /** Given while the question is open. Without it, the key is shown. */
  onChoose?(index: number): void;
}

export function Choices({
  question,
  order,
  chosenIndex,
  onChoose,
}: ChoicesProps): ReactElement {
  function markOf(index: number): ChoiceMark | undefined {
    if (onChoose) return undefined;
    if (index === question.correctIndex)
      return index === chosenIndex ? 'right' : 'revealed';
    return index === chosenIndex ? 'wrong' : undefined;
  }
  return (
    <Stack gap="sm">
      {order.map((index, place) => (
        <Choice
          key={place}
          place={place}
          text={question.choices[index]}
          mark={markOf(index)}
          onPress={onChoose && (() => onChoose(index))}
        />
      ))}
    </Stack>
  );
}
