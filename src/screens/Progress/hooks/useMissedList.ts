import { useMemo, useState } from 'react';
import { useApp } from '../../../context/AppContext';
import type { ExamId } from '../../../domain/bank';
import { missedByTopic, type MissedGroup } from '../../../domain/progress';
import type { QuestionStat, Stats } from '../../../domain/records';

/** A longer list of several topics starts with its topics closed. */
const SHORT_LIST = 30;

interface MissedList {
  missed: QuestionStat[];
  /** Each topic, followed by its questions when it is open. */
  items: (MissedGroup | QuestionStat)[];
  isOpen(group: MissedGroup): boolean;
  toggle(group: MissedGroup): void;
}

export function useMissedList(
  stats: Stats,
  examId: ExamId,
  topicId?: string,
): MissedList {
  const { catalog } = useApp().bank;
  const [chosen, setChosen] = useState<Partial<Record<string, boolean>>>({});
  const groups = useMemo(
    () =>
      missedByTopic(
        catalog.topicsOf(examId).filter(({ id }) => !topicId || id === topicId),
        stats,
      ),
    [catalog, examId, topicId, stats],
  );
  const missed = groups.flatMap(group => group.missed);
  const isOpen = ({ topic }: MissedGroup) =>
    chosen[topic.id] ?? (groups.length === 1 || missed.length <= SHORT_LIST);

  return {
    missed,
    items: groups.flatMap(group => [
      group,
      ...(isOpen(group) ? group.missed : []),
    ]),
    isOpen,
    toggle: group => setChosen({ ...chosen, [group.topic.id]: !isOpen(group) }),
  };
}
