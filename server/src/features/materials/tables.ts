import type { Labour, Material } from '@aplomb/domain/materials/material';
import type { PriceItem } from '@aplomb/domain/materials/priceList';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    priceItems: Row<PriceItem>;
    materials: Row<Material & { interventionId: string }>;
    labourCorrections: Row<Labour & { interventionId: string }>;
  }
}
