import { memo, type ReactElement } from 'react';
import { useApp } from '../../context/AppContext';
import { useProgress } from '../../hooks/useScreenStore';
import { IconButton } from '../atoms/IconButton';

export const BookmarkButton = memo(function BookmarkToggle({
  questionId,
}: {
  questionId: string;
}): ReactElement {
  const { progress, shell } = useApp();
  const isOn = useProgress(({ bookmarks }) =>
    bookmarks.some(bookmark => bookmark.questionId === questionId),
  );
  return (
    <IconButton
      icon="bookmark"
      label={isOn ? 'Remove bookmark' : 'Bookmark'}
      filled={isOn}
      onPress={() => {
        shell.shieldTaps();
        progress.setBookmark(questionId, !isOn);
      }}
    />
  );
});
