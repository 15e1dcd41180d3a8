import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { DEFAULT_UPLOAD_PORT } from '@shelftally/data/exports/uploadPort';
import type { Localizer } from '@shelftally/data/i18n/localizer';
import { createMessage, type Message } from '@shelftally/data/i18n/message';
import type { Settings } from '@shelftally/data/schema';
import {
  parseSettingText,
  TEXT_SETTING_NAMES,
  type TextSettingName,
} from '@shelftally/data/settings/parseSettingText';

import { announceNotice } from '@app/features/notices/thunks';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectSettings } from '../selectors';
import { updateSettings } from '../thunks';

/** Unsaved text. It has an `error` once a save has rejected it. */
interface Draft {
  text: string;
  error?: Message;
}
type Drafts = Partial<Record<TextSettingName, Draft>>;

interface SettingFieldProps {
  label: string;
  value: string;
  error: string | null;
  selectTextOnFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onBlur: () => void;
}

/**
 * Returns the function that binds a field to a setting. The field saves on
 * Enter or blur. Rejected text stays, and is retried when another field saves,
 * so that a minimum and its maximum can change in either order.
 */
export function useSettingFields(): (
  name: TextSettingName,
) => SettingFieldProps {
  const localizer = useLocalizer();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const [drafts, setDrafts] = useState<Drafts>({});
  // The last key, its Enter and the blur can all precede one render.
  const latestDraftsRef = useRef(drafts);

  // A change of tab hides a field's error, so a toast replaces it.
  const isScreenFocused = useIsFocused();
  const rejectedName = TEXT_SETTING_NAMES.find(name => drafts[name]?.error);
  const discardRejectedDraft = useEffectEvent((name: TextSettingName) => {
    const label = createMessage(`settings.fields.${name}`);
    const messages = [
      createMessage('settings.rejectedField.notSaved', { label }),
    ];
    dispatch(announceNotice({ level: 'error', messages }));
    setDraft(name, undefined);
  });
  useEffect(() => {
    if (!isScreenFocused && rejectedName) discardRejectedDraft(rejectedName);
  }, [isScreenFocused, rejectedName]);

  function setDraft(name: TextSettingName, draft: Draft | undefined): void {
    latestDraftsRef.current = { ...latestDraftsRef.current, [name]: draft };
    setDrafts(latestDraftsRef.current);
  }

  function saveDraft(name: TextSettingName): void {
    const text = latestDraftsRef.current[name]?.text;
    if (text === undefined) return;
    const result = parseSettingText(name, text);
    if ('error' in result) {
      setDraft(name, { text, error: result.error });
      return;
    }
    const error = dispatch(updateSettings(result.changes));
    if (error !== null) {
      setDraft(name, { text, error });
      return;
    }
    // A pasted address also replaces the port's draft.
    for (const savedName of TEXT_SETTING_NAMES) {
      if (savedName in result.changes) setDraft(savedName, undefined);
    }
  }

  function commitField(name: TextSettingName): void {
    saveDraft(name);
    for (const otherName of TEXT_SETTING_NAMES) {
      if (latestDraftsRef.current[otherName]?.error) saveDraft(otherName);
    }
  }

  return name => {
    const draft = drafts[name];
    return {
      label: localizer.t(`settings.fields.${name}`),
      value: draft?.text ?? String(settings[name] ?? ''),
      error: draft?.error
        ? describeRejection(draft.error, name, settings, localizer)
        : null,
      selectTextOnFocus: true,
      onChangeText: text => setDraft(name, { text }),
      onSubmit: () => {
        commitField(name);
        Keyboard.dismiss();
      },
      onBlur: () => commitField(name),
    };
  };
}

function describeRejection(
  reason: Message,
  name: TextSettingName,
  settings: Settings,
  { t }: Localizer,
): string {
  const value =
    name === 'wifiPort'
      ? (settings.wifiPort ?? DEFAULT_UPLOAD_PORT)
      : settings[name];
  return value === null
    ? t('settings.rejectedField.withoutHost', { reason })
    : t('settings.rejectedField.withSavedValue', { reason, value });
}
