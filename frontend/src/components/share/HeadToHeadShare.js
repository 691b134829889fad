import { StyleSheet, View } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { headToHeadMessage } from '../../utils/chatText';
import { partnershipText, rivalryText } from '../../utils/figureText';
import { recordLines, sideNames } from '../players/MeetingRecord';
import { PosterText } from './Poster';
import { PosterColumns } from './PosterColumns';
import { ShareSheet } from './ShareSheet';

function Contest({ name, left, right, size }) {
  const side = (own, other, style) => (
    <PosterText
      size={size}
      serif
      tone={own > other ? 'action' : 'muted'}
      style={[styles.side, style]}
    >
      {own}
    </PosterText>
  );
  return (
    <View style={styles.contest}>
      {side(left, right)}
      <PosterText tone="muted">{name}</PosterText>
      {side(right, left, styles.right)}
    </View>
  );
}

const Record = ({ record, heads }) => (
  <PosterColumns
    items={[['', ...heads], ...recordLines(record)]}
    spacing={6}
    draw={([name, left, right]) =>
      name ? (
        <Contest name={name} left={left} right={right} size={name === 'Wins' ? 40 : 22} />
      ) : (
        <View style={styles.contest}>
          <PosterText size={18} strong>
            {left}
          </PosterText>
          <PosterText size={18} strong>
            {right}
          </PosterText>
        </View>
      )
    }
  />
);

/** The picture is of the record on show, `as` opponents or partners. The text has both. */
export function HeadToHeadShare({ as, ...subject }) {
  const { a, b, season } = subject;
  const heads = sideNames(useRoster(), { a, b, as });
  const isRivalry = as === 'opponents';
  const record = subject[as];
  return (
    <ShareSheet
      name="head-to-head"
      screen="HeadToHead"
      params={{ playerA: a.id, playerB: b.id, as, ...(season && { seasonId: season.id }) }}
      write={(context) => headToHeadMessage(subject, context)}
      poster={{
        art: 'rivals',
        title: `${a.label} ${isRivalry ? 'v' : '&'} ${b.label}`,
        detail: `As ${as} · ${season?.name ?? 'All time'}`,
      }}
    >
      <Record record={record} heads={heads} />
      <PosterText>{isRivalry ? rivalryText(record, a, b) : partnershipText(record)}</PosterText>
    </ShareSheet>
  );
}

const styles = StyleSheet.create({
  contest: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { flex: 1 },
  right: { textAlign: 'right' },
});
