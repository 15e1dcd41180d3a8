import { useContext, useRef } from 'react';
import type { TextInputChangeEvent } from 'react-native';

import {
  extractPairingText,
  hasPairingText,
  removePairingText,
} from '@shelftally/data/pairing/pairingCode';

import { StrayScanContext } from '../ScanRouter/StrayScanContext';
import { usePairingCodeFilter } from '../ScanRouter/usePairingCodeFilter';
import { diffText } from './diffText';
import {
  appendEdit,
  findScan,
  getScannedText,
  type LineTerminator,
  type TextEdit,
} from './scanDetection';
import type { FieldText } from './useFieldText';

// Up to Android 10, the Enter of a ten-key pad inserts a line break.
const LINE_BREAK = /[\r\n]/;

interface TimedEvent {
  timeStamp: number;
}

interface Options {
  acceptsScans: boolean;
  onScan: ((text: string) => void) | undefined;
  onSubmit: (scannedText?: string) => void;
}

interface KeyFilter {
  handleChange: (event: TextInputChangeEvent) => void;
  /**
   * Removes a scan from the text, or else submits the text unless `kind` is `blur`.
   * A key of the in-app keypad has no `event`.
   */
  endLine: (kind: LineTerminator['kind'], event?: TimedEvent) => void;
}

/** Applies a native input's events to `fieldText`, without scans and line breaks. */
export function useKeyFilter(
  fieldText: FieldText,
  { acceptsScans, onScan, onSubmit }: Options,
): KeyFilter {
  const rejectScan = useContext(StrayScanContext);
  const consumePairingCode = usePairingCodeFilter();
  const editsRef = useRef<TextEdit[]>([]);
  const nativeTextRef = useRef('');

  // The native side keeps a submitted line if a key arrives before the render
  // that removes its line break. It must not be submitted twice.
  function skipSubmittedLines(nativeText: string): string {
    const previousNativeText = nativeTextRef.current;
    nativeTextRef.current = nativeText;
    return LINE_BREAK.test(previousNativeText) &&
      nativeText.length > previousNativeText.length &&
      nativeText.startsWith(previousNativeText)
      ? fieldText.getUnselectedText() +
          nativeText.slice(previousNativeText.length)
      : nativeText;
  }

  function handleChange(event: TextInputChangeEvent): void {
    const newText = skipSubmittedLines(event.nativeEvent.text);
    const previousText = fieldText.getText();
    const unselectedText = fieldText.getUnselectedText();
    const { prefix, insertedText, suffix } = diffText(unselectedText, newText);
    const [keys = '', ...laterLines] = insertedText.split(LINE_BREAK);

    // A line break by itself must not replace the selected text.
    if (keys !== '' || laterLines.length === 0) {
      editsRef.current = appendEdit(editsRef.current, {
        previousText,
        wasTextSelected: unselectedText !== previousText,
        insertedText: keys,
        timestamp: event.timeStamp,
      });
      fieldText.changeText(prefix + keys + suffix);
    }
    if (laterLines.length === 0) return;

    endLine('lineBreak', event);
    // The submit can move the focus, so the lines after it have no known target.
    laterLines
      .filter(line => line !== '' && !consumePairingCode(line))
      .forEach(line => rejectScan(line));
  }

  function endLine(kind: LineTerminator['kind'], event?: TimedEvent): void {
    const edits = editsRef.current.splice(0);
    const text = fieldText.getText();
    const isPairing = hasPairingText(text);
    const scan = event && findScan(edits, { kind, timestamp: event.timeStamp });
    if (
      scan &&
      (!acceptsScans || isPairing) &&
      !hasPairingText(scan.previousText)
    ) {
      fieldText.changeText(scan.previousText);
      if (scan.wasTextSelected && kind !== 'blur') fieldText.selectText();
      if (!consumePairingCode(scan.insertedText)) {
        (onScan ?? rejectScan)(scan.insertedText);
      }
    } else if (isPairing) {
      // A pairing code is recognized at any speed.
      fieldText.changeText(removePairingText(text));
      consumePairingCode(extractPairingText(text));
    } else if (kind !== 'blur') {
      onSubmit(scan ? getScannedText(scan, text) : undefined);
    }
  }

  return { handleChange, endLine };
}
