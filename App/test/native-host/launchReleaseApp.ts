import type { Device } from './createDevice';
import { listVisibleViews, type View } from './createViewTree';
import { startBundle } from './startBundle';

// Longer than a transition, and than the guards against a double tap.
const ACTION_INTERVAL_MS = 1000;

/** Starts the release bundle on `device`, and returns what a user can do with it. */
export async function launchReleaseApp(device: Device) {
  const { viewTree, keyboard, advanceTime, emitDeviceEvent } =
    startBundle(device);
  const finishAction = () => advanceTime(ACTION_INTERVAL_MS);

  /** Returns the visible texts and accessibility labels, one on each line. */
  function getScreenText() {
    return listVisibleViews(viewTree.rootView)
      .map(getLabel)
      .filter(Boolean)
      .join('\n');
  }

  /** Of several matches, returns the last: a control follows a title of the same name. */
  function findView(
    label: string | RegExp,
    isCandidate: (view: View) => boolean,
  ) {
    const view = listVisibleViews(viewTree.rootView)
      .filter(isCandidate)
      .findLast(candidate =>
        listVisibleViews(candidate)
          .map(getLabel)
          .some(text =>
            typeof label === 'string' ? text === label : label.test(text),
          ),
      );
    if (!view) {
      throw new Error(
        `No control has the label ${label}. The screen shows:\n${getScreenText()}`,
      );
    }
    return view;
  }

  await finishAction();

  // Each action resolves to the durations of the tasks that it caused.
  return {
    advanceTime,
    getScreenText,

    pressControl(label: string | RegExp) {
      viewTree.emitEvent(
        findView(
          label,
          view => view.name === 'RCTView' && view.props.accessible === true,
        ),
        'topClick',
      );
      return finishAction();
    },

    /** Replaces a field's text and presses Enter. */
    async submitText(label: string | RegExp, text: string) {
      const field = findView(label, view => view.name.includes('TextInput'));
      keyboard.moveFocus(field);
      keyboard.changeText(field, text);
      await finishAction();
      keyboard.pressKey('\n');
      return finishAction();
    },

    /** Sends each key and Enter to the focused field, as a scanner does. */
    sendLine(line: string) {
      [...line, '\n'].forEach(keyboard.pressKey);
      return finishAction();
    },

    pressAndroidBack() {
      emitDeviceEvent('hardwareBackPress');
      return finishAction();
    },
  };
}

function getLabel(view: View): string {
  return String(
    view.props.accessibilityLabel ??
      (view.name === 'RCTText' ? getText(view) : ''),
  );
}

function getText({ name, props, children }: View): string {
  return name === 'RCTRawText'
    ? String(props.text)
    : children.map(getText).join('');
}
