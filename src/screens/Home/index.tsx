import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { LinkCard } from '../../components/molecules/LinkCard';
import { Notice } from '../../components/molecules/Notice';
import { ScrollScreen } from '../../components/templates/ScrollScreen';
import { useApp } from '../../context/AppContext';
import { isOpen } from '../../domain/quiz';
import { summaryOf } from '../../domain/wording';
import { useScreenStore } from '../../hooks/useScreenStore';
import type { ScreenProps } from '../routes';
import { ExamCard } from './components/ExamCard';
import { Logo } from './components/Logo';
import { Shortcut } from './components/Shortcut';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { bank, history, quiz, shell } = useApp();
  const paused = useScreenStore(quiz, ({ quiz: live }) =>
    live && isOpen(live.session) ? live.session : null,
  );
  const hasNewerData = useScreenStore(shell, state => state.hasNewerData);

  useFocusEffect(
    useCallback(() => {
      history.readAhead();
    }, [history]),
  );

  function resume(): void {
    quiz.resume();
    navigation.navigate('Quiz');
  }

  return (
    <ScrollScreen
      title="Ohmstretch"
      subtitle="Electrical exam reviewer"
      badge={<Logo />}
      footer={
        <>
          <Shortcut icon="history" screen="History" />
          <Shortcut icon="bookmark" screen="Bookmarks" />
          <Shortcut icon="settings" screen="Settings" />
        </>
      }
    >
      {hasNewerData && (
        <Notice
          icon="alert"
          message="Your saved data is from a newer version of Ohmstretch and is left untouched. Update the app to see it. Until then, nothing new is saved."
        />
      )}
      {paused && (
        <LinkCard
          highlighted
          icon="play"
          title="Continue quiz"
          caption={summaryOf(paused, bank.catalog)}
          onPress={resume}
        />
      )}
      {bank.catalog.exams.map(exam => (
        <ExamCard
          key={exam.id}
          exam={exam}
          onPress={() => navigation.navigate('TopicList', { examId: exam.id })}
        />
      ))}
    </ScrollScreen>
  );
}
