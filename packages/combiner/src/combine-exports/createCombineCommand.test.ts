import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';

import {
  createExport,
  createRecord,
  createRecords,
  encodeJson,
} from '../../test/factories';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { getErrorMessage } from '../errors';
import { createCombineCommand } from './createCombineCommand';

const directory = createTemporaryDirectory();

function createFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function createExportFile(deviceId, minute, records, mode) {
  return createFile(
    `${deviceId}-${minute}.json`,
    encodeJson(createExport(deviceId, minute, records, mode)),
  );
}

async function runCombineCommand(...commandArguments) {
  const output = new PassThrough();
  const bytes = buffer(output);
  const notes = [];
  await createCombineCommand(output, note => notes.push(note))
    .exitOverride()
    .configureOutput({ writeErr: () => {} })
    .parseAsync(commandArguments, { from: 'user' })
    .catch(error => {
      throw new Error(getErrorMessage(error));
    });
  return { bytes: await bytes, notes };
}

async function combineToSummary(...commandArguments) {
  const { bytes, notes } = await runCombineCommand(
    ...commandArguments,
    '--format=csv',
    '--mode=summarized',
  );
  return { rows: String(bytes).split('\r\n').slice(1, -1), notes };
}

const LABEL = '212345007495';
const firstFile = createExportFile('d1', 10, [
  createRecord(LABEL, 1, { quantity: 2 }),
]);
const secondFile = createExportFile('d2', 10, [
  createRecord(LABEL, 2, { quantity: 3 }),
]);

it('names each conflict and its files when no policy is given', async () => {
  await expect(combineToSummary(firstFile, secondFile)).rejects.toThrow(
    `A1/S1: ${firstFile} (d1), ${secondFile} (d2)`,
  );
});

it.each([
  ['add', `${LABEL},,5,,`],
  ['latest', `${LABEL},,3,,`],
])('applies --on-conflict %s', async (policy, expectedRow) => {
  const { rows } = await combineToSummary(
    firstFile,
    secondFile,
    '--on-conflict',
    policy,
  );
  expect(rows).toEqual([expectedRow]);
});

it('notes the count that --on-conflict latest leaves out', async () => {
  const { notes } = await combineToSummary(
    firstFile,
    secondFile,
    '--on-conflict=latest',
  );
  expect(notes).toEqual([
    expect.stringContaining(`${firstFile}: Left out of A1/S1: 1 entry of `),
  ]);
});

it('prices scale labels with --master and --label-pattern', async () => {
  const masterFile = createFile(
    'labels.csv',
    'code,description,price\n212345000007,Ham,1.00',
  );
  const { rows } = await combineToSummary(
    firstFile,
    '--master',
    masterFile,
    '--label-pattern',
    '2IIIIIXPPPPC',
  );
  expect(rows).toEqual([`${LABEL},Ham,2,7.49,14.98`]);
});

it("reads the master with check-master's options", async () => {
  const masterFile = createFile(
    'member.csv',
    `code,description,price,member\n${LABEL},Ham,1.00,0.80`,
  );
  const { rows } = await combineToSummary(
    firstFile,
    '--master',
    masterFile,
    '--price',
    'member',
  );
  expect(rows).toEqual([`${LABEL},Ham,2,0.80,1.60`]);
});

it.each([
  ['is not UTF-8', Buffer.from('1,Crème,2.00', 'latin1')],
  ['has no items', 'code,description,price'],
])('names --master when that file %s', async (_description, content) => {
  await expect(
    combineToSummary(firstFile, '--master', createFile('invalid.csv', content)),
  ).rejects.toThrow(/^--master: /);
});

it('writes a workbook without --mode', async () => {
  const { bytes } = await runCombineCommand(firstFile, '--format=xlsx');
  const parts = Object.values(unzipSync(bytes)).map(part => strFromU8(part));
  expect(parts.join('')).toContain(LABEL);
});

it('requires --mode for CSV', async () => {
  await expect(runCombineCommand(firstFile, '--format=csv')).rejects.toThrow(
    '--format csv needs --mode',
  );
});

it('rejects an invalid label pattern', async () => {
  await expect(
    combineToSummary(firstFile, '--label-pattern', '2?'),
  ).rejects.toThrow('Use only digits');
});

it('names the file that is not an export', async () => {
  const invalidFile = createFile('invalid.json', 'code,quantity');
  await expect(combineToSummary(firstFile, invalidFile)).rejects.toThrow(
    `${invalidFile}: Not a Shelftally JSON export`,
  );
});

it('notes why a file is omitted', async () => {
  const summaryFile = createExportFile(
    'd1',
    5,
    [createRecord(LABEL, 1)],
    'summarized',
  );
  const { notes } = await combineToSummary(firstFile, summaryFile);
  expect(notes).toEqual([
    `${summaryFile}: Left out: a detailed export holds the same count.`,
  ]);
});

it('notes an export of exactly 25 entries', async () => {
  const { notes } = await combineToSummary(
    createExportFile('d3', 50, createRecords(25)),
  );
  expect(notes).toEqual([expect.stringContaining('possibly cut by the trial')]);
});

const X = createRecord('X', 1, { quantity: 10 });
const Y = createRecord('Y', 15, { section: 'S2' });

describe.each([
  [
    '--on-gap',
    [createExportFile('gap', 10, [createRecord('Y', -1440), X])],
    ['Y,,1,,', 'X,,10,,'],
    ['X,,10,,'],
  ],
  [
    '--on-cleared',
    [createExportFile('clear', 20, [Y]), createExportFile('clear', 10, [X])],
    ['X,,10,,', 'Y,,1,,'],
    ['Y,,1,,'],
  ],
  [
    '--on-newer-summary',
    [
      createExportFile('summary', 10, [X]),
      createExportFile('summary', 20, [X, Y], 'summarized'),
    ],
    ['X,,10,,', 'Y,,1,,'],
    ['X,,10,,'],
  ],
  [
    '--on-summary',
    [
      createExportFile('detailed', 10, [X]),
      createExportFile('overlap', 20, [X], 'summarized'),
    ],
    ['X,,20,,'],
    ['X,,10,,'],
  ],
  [
    '--on-clock-change',
    [
      createExportFile('clock', 10, [X]),
      createExportFile('clock', -50, [{ ...X, quantity: 4 }]),
    ],
    ['X,,10,,'],
    ['X,,4,,'],
  ],
])('%s', (option, files, keptRows, omittedRows) => {
  it('is named when it is needed', async () => {
    await expect(combineToSummary(...files)).rejects.toThrow(
      `Use ${option} keep or ${option} omit.`,
    );
  });

  it('keeps the entries in question', async () => {
    expect((await combineToSummary(...files, option, 'keep')).rows).toEqual(
      keptRows,
    );
  });

  it('omits them, and notes their date', async () => {
    expect(await combineToSummary(...files, option, 'omit')).toEqual({
      rows: omittedRows,
      notes: [expect.stringMatching(/json: Left out: .+ Jan 1\d, 2027/)],
    });
  });
});

it('does not guess which of two overlapping counts --on-cleared omits', async () => {
  const files = [
    createExportFile('overlapping', 20, [X, Y]),
    createExportFile('overlapping', 10, [createRecord('Z', 5)]),
  ];
  await expect(combineToSummary(...files, '--on-cleared=omit')).rejects.toThrow(
    'clock was set back',
  );
});

it('values with the decimals of --currency', async () => {
  const masterFile = createFile('dinars.csv', `${LABEL},Bread,0.124`);
  const { rows } = await combineToSummary(
    firstFile,
    `--master=${masterFile}`,
    '--currency=KWD',
  );
  expect(rows).toEqual([`${LABEL},Bread,2,0.124,0.248`]);
});
