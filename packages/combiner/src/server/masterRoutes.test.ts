import { startTestCombiner } from '../../test/testCombiner';

const MASTER = 'code,description,price,member\n4011,Café,2.50,1.75';

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
});

async function previewMaster(content, overrides) {
  return (
    await combiner.postMaster(content, overrides, 'master/preview')
  ).json();
}

it('previews a file without loading it', async () => {
  expect((await previewMaster(MASTER)).firstItems).toMatchObject([
    { code: '4011', unitPrice: 25_000 },
  ]);
  expect((await combiner.getJson('overview')).master).toBeNull();
});

it('applies a chosen column', async () => {
  const preview = await previewMaster(MASTER, {
    options: { columns: { price: 3 } },
  });
  expect(preview.firstItems[0].unitPrice).toBe(17_500);
});

it('asks for the encoding of a file that is not UTF-8', async () => {
  const { missingChoice } = await previewMaster(Buffer.from(MASTER, 'latin1'));
  expect(missingChoice).toBe('encoding');
});

it('applies a chosen encoding', async () => {
  const preview = await previewMaster(Buffer.from(MASTER, 'latin1'), {
    options: { encoding: 'windows-1252' },
  });
  expect(preview.firstItems[0].description).toBe('Café');
});

it('keeps the loaded master when an import has no loadable row', async () => {
  await combiner.postMaster(MASTER);
  const response = await combiner.postMaster('code,description,price\n', {
    fileName: 'empty.csv',
  });
  expect(response.status).toBe(400);
  expect((await combiner.getJson('overview')).master).toMatchObject({
    fileName: 'items.csv',
    itemCount: 1,
  });
});
