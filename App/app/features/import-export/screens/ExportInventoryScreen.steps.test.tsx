import { screen } from '@testing-library/react-native';

import {
  createEntries,
  createEntry,
  createItem,
} from '@shelftally/data/test/factories';

import { getSharedText } from '../../../../test/fakes/createFakeServices';
import { createPickedFile } from '../../../../test/fakes/createPickedFile';
import {
  getButton,
  pressButton,
  pressRadio,
  setSwitch,
  typeText,
} from '../../../../test/screenHelpers';
import { openImportExport } from '../test/openImportExport';

async function openSecondStep(outputName, dataset) {
  const { services } = await openImportExport(dataset);
  await pressButton('Export');
  await pressRadio(outputName);
  await pressButton('Next');
  return services;
}

describe('the report', () => {
  it('has the typed details and the chosen list', async () => {
    const { pdfRenderer } = await openSecondStep('Inventory report');
    await typeText('Store', 'Corner Shop');
    await pressRadio('List at cost');
    await pressRadio('A4');
    await pressButton('Export');
    expect(pdfRenderer.renderPdf).toHaveBeenCalledWith({
      html: expect.stringMatching(/Corner Shop.*Unit cost/s),
      paperSize: 'a4',
    });
  });

  it('is not written with an invalid date', async () => {
    const { pdfRenderer } = await openSecondStep('Inventory report');
    await typeText('Valuation date', '12/31/2026');
    await pressButton('Export');
    expect(screen.getByText(/^Type the date as year-month-day/)).toBeVisible();
    expect(pdfRenderer.renderPdf).not.toHaveBeenCalled();
  });

  it('offers the workbook past the line limit', async () => {
    await openSecondStep('Inventory report', {
      entries: createEntries(5001),
      isUnlocked: true,
    });
    await pressRadio('List at retail');
    await pressButton('Export');
    await pressButton('Export the Excel workbook');
    expect(screen.getByText(/_workbook\.xlsx$/)).toBeVisible();
  });
});

describe('the stock file', () => {
  const dataset = {
    entries: [createEntry({ quantity: 7 }), createEntry({ code: '999' })],
    items: [
      createItem(),
      ...['A', 'B', 'C', 'D', 'E', 'F'].map(code =>
        createItem({ code, description: `Tea ${code}` }),
      ),
    ],
  };

  async function chooseExportedFile(text) {
    const services = await openSecondStep('Its own export, filled in', dataset);
    services.filePicker.pickFile.mockResolvedValue(createPickedFile(text));
    await pressButton('Choose the exported file');
    return services;
  }

  it('is written for the chosen location, after a warning', async () => {
    const header = 'Barcode,In stock [North],In stock [South]';
    const services = await chooseExportedFile(`${header}\n012345678905,1,2`);
    expect(getButton('Export')).toBeDisabled();
    await pressRadio('South');
    expect(
      screen.getByText("Each quantity replaces the item's whole stock"),
    ).toBeVisible();
    await pressButton('Export');
    expect(getSharedText(services)).toBe(`${header}\n012345678905,1,7\n`);
  });

  it('can be written after the answer that rejected its prices is changed', async () => {
    await chooseExportedFile(
      'Item Name,SKU,Price,New Quantity Main\nOats,012345678905,2.29,',
    );
    await pressRadio(/^The item master/);
    expect(screen.getByText(/old prices/)).toBeVisible();
    await pressButton(/^Prices/);
    await pressRadio(/^This file/);
    expect(getButton('Export')).toBeEnabled();
  });

  it('names the fault of an unusable file', async () => {
    await chooseExportedFile('%PDF-1.4');
    expect(screen.getByText(/^This file is a PDF/)).toBeVisible();
  });

  it('lists the zeros and the items with no row', async () => {
    await openSecondStep('Code and quantity', dataset);
    await setSwitch('Include uncounted items', true);
    expect(screen.getByText('Counted, but with no row (1)')).toBeVisible();
    await pressButton('Show all 6');
    expect(screen.getByText('Tea F')).toBeOnTheScreen();
  });

  it('remembers the separator', async () => {
    const services = await openSecondStep('Code and quantity', dataset);
    await pressButton(/^Separator/);
    await pressRadio('Semicolon');
    await pressButton('Cancel');
    await pressButton('Next');
    await pressButton('Export');
    expect(getSharedText(services)).toBe('012345678905;7\r\n');
  });

  it('is rejected when the trial would truncate the count', async () => {
    await openSecondStep('Code and quantity', {
      ...dataset,
      entries: createEntries(26),
    });
    expect(screen.getByText(/^The trial exports only/)).toBeVisible();
    expect(getButton('Export')).toBeDisabled();
  });
});
