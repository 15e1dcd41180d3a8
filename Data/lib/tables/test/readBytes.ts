import { getThrownText } from '../../../test/getThrownText';
import { runToCompletion } from '../../batchJob';
import { readTableFile } from '../readTableFile';

export function readBytes(bytes, encoding) {
  return runToCompletion(readTableFile(bytes, () => false, encoding));
}

/** Returns the English reason for rejecting `bytes`, or null. */
export function getReadError(bytes) {
  return getThrownText(() => readBytes(bytes));
}
