import { START_TIME } from '../../test/factories';
import { formatExportFileName } from './exportOptions';

it('names a file by local time and mode', () => {
  expect(formatExportFileName(START_TIME, 'summarized', 'asc')).toBe(
    'inventory_20270115_0930_summarized.asc',
  );
});
