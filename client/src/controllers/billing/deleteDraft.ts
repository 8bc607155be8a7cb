import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { call } from '@/api/http';
import { keyOf, queryClient } from '@/api/queries';
import { confirm } from '@/context/feedback';
import { i18n } from '@/i18n';

/** False if the person thought better of it. */
export async function deleteDraft(id: string): Promise<boolean> {
  const t = i18n.getFixedT(null, 'billing');
  const agreed = await confirm({
    title: t('deleteTitle'),
    body: t('deleteBody'),
    confirmLabel: t('deleteDraft'),
    destructive: true,
  });
  if (!agreed) return false;
  await call(documentEndpoints.remove, { id });
  // Only the lists: the draft's own page would ask for it again, and be refused.
  await queryClient.invalidateQueries({ queryKey: keyOf(documentEndpoints.list) });
  return true;
}
