import { formatCsvText } from '@shelftally/data/exports/csv';

import type { Purchase } from './orders';

const HEADER = 'order,email,created_at,device_id,bound_at';

export function formatPurchasesCsv(purchases: Purchase[]): string {
  const lines = purchases.map(purchase =>
    [
      purchase.orderReference,
      purchase.email,
      purchase.createdAt.toISOString(),
      purchase.deviceId ?? '',
      purchase.boundAt?.toISOString() ?? '',
    ]
      .map(formatCsvText)
      .join(','),
  );
  return [HEADER, ...lines].join('\n');
}
