import type { ShadowNode, View, ViewTree } from './createViewTree';

/** The native side of the text fields, and a hardware keyboard that types into the focused one. */
export function createKeyboard({
  emitEvent,
  emitEvents,
  mountListeners,
}: ViewTree) {
  const fieldStates = new WeakMap<View, { text: string; eventCount: number }>();
  let focusedField: View | null = null;

  function getFieldState(field: View) {
    return (
      fieldStates.get(field) ?? {
        text: String(field.props.text ?? ''),
        eventCount: 0,
      }
    );
  }

  function moveFocus(field: View | null) {
    if (field === focusedField) return;
    if (focusedField) {
      emitEvent(focusedField, 'topEndEditing', getFieldState(focusedField));
      emitEvent(focusedField, 'topBlur');
    }
    focusedField = field;
    if (field) emitEvent(field, 'topFocus');
  }

  function changeText(field: View, text: string) {
    const state = { text, eventCount: getFieldState(field).eventCount + 1 };
    fieldStates.set(field, state);
    const selection = { start: text.length, end: text.length };
    emitEvents(field, { topChange: state, topSelectionChange: { selection } });
  }

  /** As on a device, the key is lost when no field has the focus. */
  function pressKey(key: string) {
    if (!focusedField) return;
    const state = getFieldState(focusedField);
    if (key !== '\n') {
      changeText(focusedField, state.text + key);
      return;
    }
    emitEvent(focusedField, 'topSubmitEditing', state);
    if (focusedField.props.submitBehavior === 'blurAndSubmit') moveFocus(null);
  }

  function dispatchCommand(
    { view }: ShadowNode,
    command: string,
    args: unknown[],
  ) {
    if (command === 'focus') moveFocus(view);
    if (command === 'blur' && view === focusedField) moveFocus(null);
    if (command === 'setTextAndSelection') {
      const [eventCount, text] = args as [number, string | null];
      // The command is dropped when a key has arrived since JavaScript sent it.
      if (text !== null && eventCount === getFieldState(view).eventCount) {
        fieldStates.set(view, { text, eventCount });
      }
    }
  }

  mountListeners.push(view => {
    if (view.props.autoFocus) moveFocus(view);
  });
  return { moveFocus, changeText, pressKey, dispatchCommand };
}
