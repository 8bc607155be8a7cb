import { customerEndpoints, siteEndpoints } from '@aplomb/domain/customers/endpoints';
import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { PropsWithChildren, ReactNode } from 'react';
import { useRemote } from '@/api/queries';
import { Card } from '@/components/shared/Card';
import { LinkRow } from '@/components/shared/LinkRow';
import { Loaded } from '@/components/shared/States';

/** Names a site and leads to its customer. Its children come first. */
export function SiteCard({ siteId, children }: PropsWithChildren<{ siteId: string }>): ReactNode {
  const router = useRouter();
  const site = useRemote(siteEndpoints.read, { id: siteId });
  const customer = useRemote(
    customerEndpoints.read,
    site.data ? { id: site.data.customerId } : null,
  ).data;
  return (
    <Card tight gap={0}>
      {children}
      <Loaded remote={site} rows={1}>
        {({ address, customerId }) => (
          <LinkRow
            icon={MapPin}
            title={customer?.name ?? ''}
            detail={address}
            onPress={() => router.push(`/customers/${customerId}`)}
          />
        )}
      </Loaded>
    </Card>
  );
}
