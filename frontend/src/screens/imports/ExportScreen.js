import { Page } from '../../components/layout/Page';
import { Button, Card, Hero, Text } from '../../components/ui';
import { useExport } from '../../hooks/imports/useExport';
import { useGroup } from '../../hooks/useGroup';

function Format({ format, kind, label, text }) {
  const { run, isBusy } = useExport();
  return (
    <Card>
      <Text kind="small" tone="muted">
        {text}
      </Text>
      <Button
        kind={kind}
        icon="download"
        label={label}
        isBusy={isBusy}
        onPress={() => run(format)}
      />
    </Card>
  );
}

export function ExportScreen() {
  return (
    <Page title="Export history" refreshable={false}>
      <Hero eyebrow={useGroup().name} title="Every match, to keep">
        <Text kind="small" tone="heroMuted">
          Either file can be imported into a new group, and gives the same ratings. Neither holds
          anyone’s email address.
        </Text>
      </Hero>
      <Format
        format="xlsx"
        label="Export a workbook"
        text="The matches, everyone’s rating and each season’s table, for Excel, Numbers or Google Sheets."
      />
      <Format
        format="csv"
        kind="secondary"
        label="Export a CSV file"
        text="The matches alone, as plain text that any program reads."
      />
    </Page>
  );
}
