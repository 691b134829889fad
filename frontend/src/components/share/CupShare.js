import { StyleSheet } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { cupMessage } from '../../utils/chatText';
import { PosterText } from './Poster';
import { ShareSheet } from './ShareSheet';

export function CupShare({ tournament }) {
  const { id, name, teams, championIndex } = tournament;
  return (
    <ShareSheet
      name="champions"
      screen="Tournament"
      params={{ tournamentId: id }}
      write={(context) => cupMessage(tournament, context)}
      poster={{ art: 'cup', title: name, detail: `${teams.length} teams` }}
    >
      <PosterText tone="notice" strong style={[styles.centred, styles.honour]}>
        Champions
      </PosterText>
      <PosterText size={32} tone="action" serif style={[styles.centred, styles.names]}>
        {useRoster().teamName(teams[championIndex])}
      </PosterText>
    </ShareSheet>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  honour: { paddingTop: 10, letterSpacing: 2, textTransform: 'uppercase' },
  names: { paddingBottom: 16 },
});
