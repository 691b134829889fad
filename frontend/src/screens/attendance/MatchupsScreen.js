import { ConnectPrompt } from '../../components/attendance/ConnectPrompt';
import { CourtLimit } from '../../components/attendance/CourtLimit';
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
          <SuggestedCourts />
          <CourtLimit />
          <Text kind="small" tone="muted">
            Round 1 puts today’s players in fours by rating, the 1st and 4th against the 2nd and
            3rd. After that, whoever has played least goes on, with a new partner where there is
            one. Record whoever really plays.
          </Text>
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
