import { useState } from 'react';
import { ImportReview } from '../../components/imports/ImportReview';
import { ImportSource } from '../../components/imports/ImportSource';
import { PastImports } from '../../components/imports/PastImports';
import { Page } from '../../components/layout/Page';

export function ImportScreen() {
  const [file, setFile] = useState(null);
  const [pasted, setPasted] = useState('');
  if (file) return <ImportReview file={file} onClose={() => setFile(null)} />;
  return (
    <Page title="Import past matches">
      <ImportSource pasted={pasted} onPastedChange={setPasted} onFile={setFile} />
      <PastImports />
    </Page>
  );
}
