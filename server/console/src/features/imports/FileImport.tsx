import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {httpClient} from '@/api';
import type {ImportKind} from './importKinds';
import {ProgressStep} from './ProgressStep';
import {ResultStep} from './ResultStep';
import {ReviewStep} from './ReviewStep';
import {buildUploadRequest, type ImportOptions} from './upload';

interface FileImportProps {
  kind: ImportKind;
  file: File;
  onRestart: () => void;
}

/** Takes one file from its preview to its result. */
export function FileImport({kind, file, onRestart}: FileImportProps) {
  const [options, setOptions] = useState<ImportOptions>({});
  const upload = {kind, file, options};
  const mutation = useMutation({
    mutationFn: () => httpClient.POST(`/${kind.collection}/imports`, buildUploadRequest(upload)),
  });
  const result = mutation.data?.data;

  if (mutation.isPending) {
    return <ProgressStep upload={upload} />;
  }
  if (result) {
    return <ResultStep upload={upload} result={result} onRestart={onRestart} />;
  }
  return (
    <ReviewStep
      upload={upload}
      importError={mutation.error}
      onChangeOptions={setOptions}
      onImport={() => mutation.mutate()}
      onRestart={onRestart}
    />
  );
}
