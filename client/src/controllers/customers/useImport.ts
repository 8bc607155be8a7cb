import { problems } from '@aplomb/domain/api/problem';
import {
  importEndpoint,
  type ImportReport,
  MAX_IMPORT_BYTES,
  type SheetField,
} from '@aplomb/domain/customers/import';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { upload } from '@/api/http';
import { queryClient } from '@/api/queries';
import { type PickedFile, pickFile } from '@/device/documents';

export interface Importing {
  file?: PickedFile;
  /** The preview, then what was done. */
  report?: ImportReport;
  reading: boolean;
  status: 'idle' | 'pending' | 'error' | 'success';
  progress: number;
  error: Error | null;
  choose(): Promise<void>;
  match(column: number, field: SheetField): void;
  start(): void;
}

// Systems disagree on a CSV file's type, so any file may be chosen and the server judges it.
const ANY_FILE = ['*/*'];
// Each part sends the file again, so there are few of them.
const MOST_PARTS = 8;
const FEWEST_ROWS = 2000;

const matchingOf = ({ columns }: ImportReport): string => columns.map(({ field }) => field).join();

async function importInParts(
  file: PickedFile,
  preview: ImportReport,
  onProgress: (share: number) => void,
): Promise<ImportReport> {
  const limit = Math.max(FEWEST_ROWS, Math.ceil(preview.rows / MOST_PARTS));
  const total = { ...preview, created: 0, sitesCreated: 0, skipped: 0 };
  for (let offset = 0; offset < preview.rows; offset += limit) {
    onProgress(offset / preview.rows);
    const part = await upload(
      importEndpoint,
      { columns: matchingOf(preview), offset, limit },
      file.part,
    );
    total.created += part.created;
    total.sitesCreated += part.sitesCreated;
    total.skipped += part.skipped;
  }
  return total;
}

async function previewOf({
  file,
  columns,
}: {
  file: PickedFile;
  columns?: string;
}): Promise<ImportReport> {
  if (file.size > MAX_IMPORT_BYTES) throw problems.tooLarge(MAX_IMPORT_BYTES);
  return upload(importEndpoint, { preview: true, columns }, file.part);
}

export function useImport(): Importing {
  const [file, setFile] = useState<PickedFile>();
  const [report, setReport] = useState<ImportReport>();
  const [progress, setProgress] = useState(0);
  const preview = useMutation({ mutationFn: previewOf });
  const run = useMutation({
    mutationFn: (chosen: { file: PickedFile; report: ImportReport }) =>
      importInParts(chosen.file, chosen.report, setProgress),
    onSettled: () => void queryClient.invalidateQueries(),
  });
  const show = { onSuccess: (answer: ImportReport) => setReport(answer) };

  return {
    file,
    report,
    progress,
    reading: preview.isPending,
    status: run.status,
    error: preview.error ?? run.error,
    choose: async () => {
      const picked = await pickFile(ANY_FILE);
      if (!picked) return;
      run.reset();
      setFile(picked);
      setReport(undefined);
      preview.mutate({ file: picked }, show);
    },
    match: (index, field) => {
      if (!file || !report) return;
      const columns = report.columns.map((column, at) =>
        at === index ? { ...column, field } : column,
      );
      const changed = { ...report, columns };
      setReport(changed);
      preview.mutate({ file, columns: matchingOf(changed) }, show);
    },
    start: () => file && report && run.mutate({ file, report }, show),
  };
}
