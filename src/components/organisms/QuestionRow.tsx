import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuestion } from '../../hooks/useQuestion';
import { type ColorRole, textVariants } from '../../theme';
import { BankText } from '../atoms/BankText';
import { ListRow } from '../molecules/ListRow';

interface QuestionRowProps {
  questionId: string;
  stripe: ColorRole;
  onPress(): void;
  action?: ReactNode;
  /** The line above the question. */
  children: ReactNode;
}

const LINES = 2;

// The room is kept while the topic loads, so that the list does not jump.
const styles = StyleSheet.create({
  stem: { minHeight: LINES * textVariants.bankSmall.lineHeight },
});

export function QuestionRow({
  questionId,
  children,
  ...row
}: QuestionRowProps): ReactElement {
  const { question, hasFailed } = useQuestion(questionId);
  return (
    <ListRow {...row}>
      {children}
      <View style={styles.stem}>
        <BankText
          small
          numberOfLines={LINES}
          text={question?.stem ?? (hasFailed ? questionId : '')}
        />
      </View>
    </ListRow>
  );
}
