import {
  FileButton,
  Progress,
  Stack,
  Text,
  UnstyledButton,
} from '@mantine/core';
import { FileUp, Upload } from 'lucide-react';
import { type DragEvent, type Ref, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Illustration } from '../components/Illustration';
import { InfoRow } from '../components/InfoRow';
import classes from './FilePicker.module.css';
import { type FileRefusal, type FileRules, getFileRefusal } from './fileRules';
import { useFileMessages } from './useFileMessages';

interface FilePickerProps {
  label: string;
  rules: FileRules;
  /** Receives only a file that satisfies `rules`. */
  onPick: (file: File) => void;
  /** From 0 to 1 while the file is being sent. */
  progress?: number;
  error?: string;
  /** For a picker that is the main content of its page. */
  isIllustrated?: boolean;
  ref?: Ref<HTMLButtonElement>;
}

/** A button and drop target for one file. */
export function FilePicker({
  label,
  rules,
  onPick,
  progress,
  error,
  isIllustrated,
  ref,
}: FilePickerProps) {
  const { t } = useTranslation('components');
  const { hint, getRefusalMessage } = useFileMessages(rules);
  const [refusal, setRefusal] = useState<FileRefusal | null>(null);
  const resetInputRef = useRef<() => void>(null);
  const isUploading = progress !== undefined;
  const errorMessage = refusal ? getRefusalMessage(refusal) : error;

  function pickFile(file: File | null): void {
    // Otherwise choosing the same file again fires no change event.
    resetInputRef.current?.();
    if (!file || isUploading) {
      return;
    }
    const fileRefusal = getFileRefusal(file, rules);
    setRefusal(fileRefusal);
    if (!fileRefusal) {
      onPick(file);
    }
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    pickFile(event.dataTransfer.files.item(0));
  }

  return (
    <Stack
      gap="xs"
      onDragOver={event => event.preventDefault()}
      onDrop={handleDrop}
    >
      <FileButton
        resetRef={resetInputRef}
        accept={rules.extensions.map(extension => `.${extension}`).join()}
        onChange={pickFile}
      >
        {({ onClick }) => (
          <UnstyledButton
            ref={ref}
            className={classes.dropTarget}
            mod={{ illustrated: isIllustrated }}
            disabled={isUploading}
            onClick={onClick}
          >
            {isIllustrated && <Illustration icon={FileUp} />}
            <InfoRow
              icon={Upload}
              title={isUploading ? t('files.uploading') : label}
              caption={hint}
            />
          </UnstyledButton>
        )}
      </FileButton>
      {isUploading && (
        <Progress
          value={progress * 100}
          animated
          aria-label={t('files.uploading')}
        />
      )}
      {errorMessage && (
        <Text role="alert" size="xs" c="danger">
          {errorMessage}
        </Text>
      )}
    </Stack>
  );
}
