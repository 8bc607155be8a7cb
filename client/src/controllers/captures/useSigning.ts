import type { FieldJob } from '@aplomb/domain/field/days';
import { newSignature } from '@aplomb/domain/interventions/captures';
import { type RefObject, useState } from 'react';
import { newId } from '@/device/ids';
import type { Pad } from '@/device/SignaturePad';
import { useRecord } from '../field/useFieldDays';
import { useFormDraft } from '../field/useFormDraft';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';

type Ink = 'none' | 'missed' | 'drawn';

interface Signing {
  form: EntryForm<{ signerName: string }>;
  /** `missed` once someone has tried to confirm an empty pad. */
  ink: Ink;
  noteStroke(): void;
  clear(): void;
}

export function useSigning(
  job: FieldJob,
  pad: RefObject<Pad | null>,
  onSigned: () => void,
): Signing {
  const record = useRecord();
  const [ink, setInk] = useState<Ink>('none');
  const form = useEntryForm({
    schema: newSignature.pick({ signerName: true }),
    initial: { signerName: job.signature?.signerName ?? job.site.contactName },
    save: async ({ signerName }) => {
      const uri = await pad.current?.read();
      if (!uri) return setInk('missed');
      await record(
        { type: 'sign', id: newId(), interventionId: job.id, signerName },
        { job, media: { uri, type: 'image/png' } },
      );
      onSigned();
    },
  });
  useFormDraft(form, job.id, 'signer');
  return {
    form,
    ink,
    noteStroke: () => setInk('drawn'),
    clear: () => {
      pad.current?.clear();
      setInk('none');
    },
  };
}
