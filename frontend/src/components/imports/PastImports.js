import { useImports, useUndoImport } from '../../hooks/imports/queries';
import { useAction } from '../../hooks/useAction';
import { useRoster } from '../../hooks/useGroup';
import { confirm, showToast } from '../../store/overlay';
import { momentText } from '../../utils/dayText';
import { daysCoveredText } from '../../utils/importText';
import { matchesText } from '../../utils/numberText';
import { Button, Card, QueryView, Row, Section, Stack, Text } from '../ui';

function PastImport({ record }) {
  const importer = useRoster().get(record.importedBy);
  const undoImport = useUndoImport();
  const undo = useAction('Couldn’t undo the import', async () => {
    await undoImport(record.id);
    showToast('The import is undone.');
  });

  async function askToUndo() {
    const isSure = await confirm({
      title: 'Undo this import?',
      message: `This removes its ${matchesText(record.added)}, with any corrections made since, and the guests who only played in them. Ratings are worked out again. You can import the file again later.`,
      confirmLabel: 'Undo import',
      destructive: true,
    });
    if (isSure) undo.run();
  }

  return (
    <Card>
      <Row>
        <Stack gap="none" grow>
          <Text strong>{record.fileName}</Text>
          <Text kind="small">
            {matchesText(record.added)}, {daysCoveredText(record)}
          </Text>
          <Text kind="small" tone="muted">
            By {importer.label}, {momentText(record.createdAt)}
          </Text>
        </Stack>
        <Button
          kind="dangerLink"
          icon="undo"
          label="Undo"
          accessibilityLabel={`Undo ${record.fileName}`}
          isBusy={undo.isBusy}
          onPress={askToUndo}
        />
      </Row>
    </Card>
  );
}

export function PastImports() {
  return (
    <QueryView query={useImports()} blocks={1}>
      {(records) =>
        records.length > 0 && (
          <Section title="Earlier imports">
            {records.map((record) => (
              <PastImport key={record.id} record={record} />
            ))}
          </Section>
        )
      }
    </QueryView>
  );
}
