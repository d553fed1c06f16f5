import type { ReactElement } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { ChoiceNote } from '../../../components/organisms/question/ChoiceNote';
import type { Question } from '../../../domain/bank';

interface OtherChoicesProps {
  question: Question;
  order: number[];
  chosenIndex: number | null | undefined;
}

/** The notes that the feedback has not already shown. */
export function OtherChoices({
  question,
  order,
  chosenIndex,
}: OtherChoicesProps): ReactElement {
  return (
    <Card>
      <Heading title="Why the other choices are wrong" />
      {order
        .filter(
          index => index !== question.correctIndex && index !== chosenIndex,
        )
        .map(index => (
          <ChoiceNote
            key={index}
            question={question}
            index={index}
            color="muted"
          />
        ))}
    </Card>
  );
}
