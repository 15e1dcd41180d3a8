import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { startTestCombiner } from '../../test/testCombiner';
import { getErrorMessage } from '../errors';

let firstCombiner;
beforeEach(async () => {
  firstCombiner = await startTestCombiner();
});

function getStartError(options) {
  return startTestCombiner(options).catch(getErrorMessage);
}

it.each([
  ['uploadPort', '--port'],
  ['pagePort', '--page-port'],
])(
  'names the option to change when %s is in use',
  async (property, optionName) => {
    const { port } = firstCombiner.uploadAddress;
    expect(await getStartError({ [property]: port })).toBe(
      `Port ${port} is in use. Stop the program that uses it, or choose another with ${optionName}.`,
    );
  },
);

it('releases the directory after a failed start', async () => {
  const directory = createTemporaryDirectory();
  const pagePort = firstCombiner.uploadAddress.port;
  expect(await getStartError({ directory, pagePort })).toContain('in use');
  await expect(startTestCombiner({ directory })).resolves.toMatchObject({
    directory,
  });
});

it('rejects a directory that another combiner has open', async () => {
  const { directory } = firstCombiner;
  expect(await getStartError({ directory })).toContain(
    `Another combiner (process ${process.pid}) has ${directory} open.`,
  );
});
