import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemoteList } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { SectionNote } from '@/components/trades/SectionNote';
import { openDocument, startDocument } from '@/controllers/billing/documents';
import { DocumentRow } from './DocumentRow';

/** A customer's quotes and invoices. An `erased` one gets no new ones. */
export function CustomerDocuments({
  customerId,
  erased,
}: {
  customerId: string;
  erased?: boolean;
}): ReactNode {
  const { t } = useTranslation('billing');
  const list = useRemoteList(documentEndpoints.list, { customerId, limit: 6 });
  return (
    <Section flush title={t('documents')}>
      <Loaded remote={list} rows={2}>
        {(documents) =>
          documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              onPress={() => openDocument(document)}
            />
          ))
        }
      </Loaded>
      {list.data?.length === 0 && <SectionNote text={t('noDocuments')} />}
      {list.hasMore && <Button look="link" label={t('showMore')} onPress={list.loadMore} />}
      {!erased && (
        <Row wrap style={styles.actions}>
          {(['quote', 'invoice'] as const).map((kind) => (
            <Button
              key={kind}
              look="outline"
              icon={Plus}
              label={t(`new_${kind}`)}
              onPress={() => startDocument(kind, { customerId })}
            />
          ))}
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { padding: 6 } });
