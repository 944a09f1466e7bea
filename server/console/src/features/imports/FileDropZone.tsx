import {formatByteCount, formatNumber, LIMITS} from '@dewmark/domain';
import {type DragEvent, useRef, useState} from 'react';
import {IoCloudUploadOutline} from 'react-icons/io5';
import {Banner, Button, Caption, IconTile} from '@/ui';
import styles from './FileDropZone.module.css';

const SIZE_LIMIT = formatByteCount(LIMITS.importBytes).replace('.0', '');

export function FileDropZone({onChoose}: {onChoose: (file: File) => void}) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDraggingOver, setIsDraggingOver] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chooseFile([file, otherFile]: File[]) {
    if (!file || otherFile) {
      setErrorMessage('Choose one file at a time.');
    } else if (file.size > LIMITS.importBytes) {
      setErrorMessage(
        `${file.name} is over the limit of ${SIZE_LIMIT}. Split it into smaller files.`,
      );
    } else {
      try {
        // A copy, so that what is imported is what was previewed, even if the file is saved again.
        onChoose(new File([await file.arrayBuffer()], file.name));
      } catch {
        setErrorMessage(`${file.name} could not be opened. Choose it again.`);
      }
    }
  }

  function handleDragOver(event: DragEvent) {
    event.preventDefault();
    setIsDraggingOver(true);
  }

  async function handleDrop(event: DragEvent) {
    event.preventDefault();
    setIsDraggingOver(false);
    await chooseFile(Array.from(event.dataTransfer.files));
  }

  async function handleInputChange(input: HTMLInputElement) {
    const files = Array.from(input.files ?? []);
    // Otherwise choosing the same file again fires no change event.
    input.value = '';
    await chooseFile(files);
  }

  return (
    <div
      className={styles.dropZone}
      data-dragging={isDraggingOver}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDraggingOver(false)}
      onDrop={handleDrop}>
      <IconTile icon={IoCloudUploadOutline} />
      <div>
        <h2>Drop your spreadsheet here</h2>
        <Caption>
          Excel (.xlsx) or CSV, up to {SIZE_LIMIT} and {formatNumber(LIMITS.importRows)} rows
        </Caption>
      </div>
      <Button variant="primary" onClick={() => inputRef.current?.click()}>
        Choose a file
      </Button>
      <input
        ref={inputRef}
        type="file"
        accept=".xlsx,.csv,.tsv,.txt"
        aria-label="Spreadsheet"
        hidden
        onChange={event => handleInputChange(event.target)}
      />
      {errorMessage ? (
        <Banner tone="danger">{errorMessage}</Banner>
      ) : (
        <Caption>Nothing is saved until you have checked it.</Caption>
      )}
    </div>
  );
}
