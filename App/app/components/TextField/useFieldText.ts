import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

/** The getters are current between renders, since several keys can precede one. */
export interface FieldText {
  selection: TextInputProps['selection'];
  getText: () => string;
  /** The text that the next key would keep. */
  getUnselectedText: () => string;
  changeText: (text: string) => void;
  selectText: () => void;
  /** Records that a touch has moved the caret. */
  forgetSelection: () => void;
}

export function useFieldText(
  value: string,
  onChangeText: (text: string) => void,
): FieldText {
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const textRef = useRef(value);
  const isSelectedRef = useRef(false);

  useLayoutEffect(() => {
    textRef.current = value;
  });

  // The selection is controlled for one render only, or the caret could not move.
  useEffect(() => {
    if (selection) setSelection(undefined);
  }, [selection]);

  return {
    selection,
    getText: () => textRef.current,
    getUnselectedText: () => (isSelectedRef.current ? '' : textRef.current),
    changeText: text => {
      textRef.current = text;
      isSelectedRef.current = false;
      onChangeText(text);
    },
    selectText: () => {
      isSelectedRef.current = true;
      setSelection({ start: 0, end: textRef.current.length });
    },
    forgetSelection: () => {
      isSelectedRef.current = false;
    },
  };
}
