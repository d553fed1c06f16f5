import type { ReactElement } from 'react';
import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { Tag } from '../../../components/atoms/Tag';
import { Text } from '../../../components/atoms/Text';
import { bandColor } from '../../../components/bandColor';
import { RingRow } from '../../../components/molecules/RingRow';
import { useApp } from '../../../context/AppContext';
import type { ExamId } from '../../../domain/bank';
import {
  type Band,
  bandOf,
  FEWEST_FOR_STANDING,
  PAPER_FLOOR,
  PASS_MARK,
  standingOf,
  tallyOf,
} from '../../../domain/progress';
import type { Stats } from '../../../domain/records';
import { formatCount } from '../../../domain/wording';

const BAND_WORDS: Record<Band, string> = {
  passing: `Meets the ${PASS_MARK}% mark`,
  belowPass: `Under the ${PASS_MARK}% mark`,
  belowFloor: `Under the ${PAPER_FLOOR}% floor`,
};

export function PaperStandings({
  examId,
  stats,
}: {
  examId: ExamId;
  stats: Stats;
}): ReactElement {
  const { catalog } = useApp().bank;
  return (
    <Card>
      <Heading title="Standing by board paper" />
      {catalog.papersOf(examId).map(({ paper, topics }) => {
        const tally = tallyOf(topics, stats);
        const standing = standingOf(tally);
        return (
          <RingRow
            key={paper.id}
            percent={standing}
            label={paper.name}
            marks={[PAPER_FLOOR, PASS_MARK]}
          >
            <Text variant="strong">{paper.name}</Text>
            {standing !== null && (
              <Tag
                label={BAND_WORDS[bandOf(standing)]}
                color={bandColor(standing)}
              />
            )}
            <Text variant="caption" color="muted">
              {standing === null
                ? `${tally.attempted} answered. Answer ${FEWEST_FOR_STANDING} to see your standing.`
                : `${formatCount(tally.right)} right of ${formatCount(tally.attempted)} answered`}
            </Text>
          </RingRow>
        );
      })}
      <Text variant="caption" color="muted">
        Each question counts by your last try. The notches mark what the board
        asks: a {PASS_MARK}% average, with no paper under {PAPER_FLOOR}%. This
        does not predict your result.
      </Text>
    </Card>
  );
}
