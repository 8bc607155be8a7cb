import type { Row } from '../../db/tables';

export type FileKind = 'image' | 'audio' | 'pdf';

export interface FileFacts {
  id: string;
  kind: FileKind;
  contentType: string;
  bytes: number;
  sha256: string;
  width: number | null;
  height: number | null;
}

/** Who may download a file, and the record that it is erased with. */
export interface FileOwner {
  audience: 'uploader' | 'job' | 'office' | 'admins' | 'company';
  interventionId?: string | null;
  customerId?: string | null;
}

export type StoredFile = FileFacts &
  Required<FileOwner> & { uploadedBy: string | null; createdAt: string };

declare module '../../db/tables' {
  interface Tables {
    files: Row<StoredFile, 'audience' | 'createdAt'>;
  }
}
