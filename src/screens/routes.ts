import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExamId } from '../domain/bank';

/** A question to review. Without `asked`, it is shown with the student's last answer. */
export interface ReviewItem {
  questionId: string;
  asked?: { chosenIndex: number | null; choiceOrder: number[] };
}

export type Routes = {
  Home: undefined;
  TopicList: { examId: ExamId };
  QuizSetup: { topicId: string };
  Quiz: undefined;
  Results: { attemptId: string };
  QuestionReview: { items: ReviewItem[]; startAt: number };
  /** With a `topicId`, it opens on that topic's missed questions. */
  Progress: { examId: ExamId; topicId?: string };
  History: undefined;
  Bookmarks: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
