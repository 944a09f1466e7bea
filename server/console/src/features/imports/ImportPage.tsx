import {useState} from 'react';
import {Page} from '@/ui';
import {ChooseFileStep} from './ChooseFileStep';
import {FileImport} from './FileImport';
import {CASE_IMPORT, type ImportKind, PROPERTY_IMPORT} from './importKinds';

function ImportPage({kind}: {kind: ImportKind}) {
  const [file, setFile] = useState<File | null>(null);
  return (
    <Page
      title={kind.title}
      subtitle={kind.subtitle}
      backLink={{to: `/${kind.collection}`, label: kind.listTitle}}>
      {file ? (
        <FileImport kind={kind} file={file} onRestart={() => setFile(null)} />
      ) : (
        <ChooseFileStep kind={kind} onChoose={setFile} />
      )}
    </Page>
  );
}

export function PropertyImportPage() {
  return <ImportPage kind={PROPERTY_IMPORT} />;
}

export function CaseImportPage() {
  return <ImportPage kind={CASE_IMPORT} />;
}
