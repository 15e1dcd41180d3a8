import path from 'node:path';

export const SAMPLE_MASTER_PATH = path.join(
  __dirname,
  '../dev/sample-item-master.csv',
);

export const OATS = '012345678905';
export const OTHER_OATS = '012345678912';
export const MILK = '012345002014';
export const CHEESE_LABEL = '212345006498';
