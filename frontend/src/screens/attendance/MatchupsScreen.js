import { ConnectPrompt } from '../../components/attendance/ConnectPrompt';
import { SuggestedCourts } from '../../components/attendance/SuggestedCourts';
import { Page } from '../../components/layout/Page';
import { EmptyState, Text } from '../../components/ui';
import { useGroup } from '../../hooks/useGroup';

export function MatchupsScreen() {
  const { isAdmin, attendanceSource } = useGroup();
  return (
    <Page title="Suggested matchups">
      {attendanceSource ? (
        <>
          <Text kind="small" tone="muted">
            Today’s players in fours by rating, the 1st and 4th against the 2nd and 3rd. Record
            whoever really plays.
          </Text>
          <SuggestedCourts />
        </>
      ) : (
        <EmptyState
          title="No suggestions yet"
          text="Matchups appear once an admin has connected attendance."
        >
          {isAdmin && <ConnectPrompt />}
        </EmptyState>
      )}
    </Page>
  );
}
