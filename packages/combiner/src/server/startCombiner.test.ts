import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { startTestCombiner } from '../../test/testCombiner';

let firstCombiner;
beforeEach(async () => {
  firstCombiner = await startTestCombiner();
});

it.each([
  ['uploadPort', '--port'],
  ['pagePort', '--page-port'],
])(
  'names the option to change when %s is in use',
  async (property, optionName) => {
    const { port } = firstCombiner.uploadAddress;
    await expect(startTestCombiner({ [property]: port })).rejects.toThrow(
      `Port ${port} is in use. Stop the program that uses it, or choose another with ${optionName}.`,
    );
  },
);

it('releases the directory after a failed start', async () => {
  const directory = createTemporaryDirectory();
  const pagePort = firstCombiner.uploadAddress.port;
  await expect(startTestCombiner({ directory, pagePort })).rejects.toThrow(
    'in use',
  );
  await expect(startTestCombiner({ directory })).resolves.toMatchObject({
    directory,
  });
});

it('rejects a directory that another combiner has open', async () => {
  const { directory } = firstCombiner;
  await expect(startTestCombiner({ directory })).rejects.toThrow(
    `Another combiner (process ${process.pid}) has ${directory} open.`,
  );
});
