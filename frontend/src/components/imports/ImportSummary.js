import { daysCoveredText } from '../../utils/importText';
import { countText, matchesText } from '../../utils/numberText';
import { Hero, Notice, Text } from '../ui';

/** What an import would do, in figures, and anything that deserves a second look. */
export function ImportSummary({ fileName, preview }) {
  const { added, alreadyThere, withoutWinner, problems, newPlayers, warnings } = preview;
  return (
    <>
      <Hero
        eyebrow={fileName}
        title={added > 0 ? `${matchesText(added)} to add` : 'Nothing to add'}
        stats={[
          { label: 'Already here', value: alreadyThere },
          { label: 'No winner', value: withoutWinner },
        ]}
      >
        {added > 0 && (
          <Text kind="small" tone="heroMuted">
            {daysCoveredText(preview)}
            {newPlayers.length > 0 && ` · ${countText(newPlayers.length, 'new guest')}`}
          </Text>
        )}
      </Hero>
      {problems.length > 0 && (
        <Notice
          text={`${countText(problems.length, 'row')} can’t be imported. The causes are below.`}
        />
      )}
      {withoutWinner * 2 > added && (
        <Notice text="Most of these matches would have no winner, so they would move no rating. Only a set that ends 6–0 to 6–4, 7–5 or 7–6 counts. Check that the score’s columns hold games." />
      )}
      {warnings.map((warning) => (
        <Notice key={warning} text={warning} />
      ))}
    </>
  );
}
