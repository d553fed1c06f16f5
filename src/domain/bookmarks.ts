import { type ExamId, topicIdOf } from './bank';
import type { Catalog } from './catalog';
import type { Bookmark } from './records';

/** Bookmarks are kept newest first. */
export function withBookmark(
  bookmarks: Bookmark[],
  bookmark: Bookmark,
  isOn: boolean,
): Bookmark[] {
  const others = bookmarks.filter(
    ({ questionId }) => questionId !== bookmark.questionId,
  );
  return isOn ? [bookmark, ...others] : others;
}

/** The bookmarked questions of one exam, or of both. */
export const bookmarkedIds = (
  bookmarks: Bookmark[],
  examId: ExamId | null,
  catalog: Catalog,
): string[] =>
  bookmarks
    .map(({ questionId }) => questionId)
    .filter(id => !examId || catalog.topic(topicIdOf(id))?.examId === examId);
