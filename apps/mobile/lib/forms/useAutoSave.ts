import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useOpenForm } from '@/lib/store/openForms';
import type { Typed } from './typedSchemas';

interface Options<Value> {
  stored: Value;
  toText: (value: Value) => string;
  schema: Typed<Value>;
  save: (value: Value) => Promise<boolean>;
}

interface AutoSaved<Value> {
  field: {
    value: string;
    error: string | undefined;
    onChange: (text: string) => void;
    onBlur: () => void;
    onSubmit: () => void;
  };
  /** Replaces whatever is typed, as a stepper does. */
  setValue: (value: Value) => void;
}

interface Typing<Value> {
  text: string;
  /** Put back if the text turns bad, so that the "3" on the way to "3,50" is not left stored. */
  before: Value;
  /** What this field last stored, or began with. Any other stored value came from elsewhere. */
  own: Value;
  state: 'typing' | 'paused' | 'failed';
}

/** A field calls this while it holds text that could not be stored, and then what it returns. */
export const HoldScreenContext = createContext<() => () => void>(() => () => undefined);

const PAUSE_MS = 700;

/**
 * A text field with no Save button: it stores itself on a pause, and on leaving the field, the screen
 * or the app. Once stored, it writes nothing more and follows a newer value.
 */
export function useAutoSave<Value>(options: Options<Value>): AutoSaved<Value> {
  const { stored, toText, schema, save } = options;
  const [lastTyped, setTyping] = useState<Typing<Value> | null>(null);
  const lastParsed = lastTyped && schema.safeParse(lastTyped.text);
  const isOvertaken =
    lastTyped?.state === 'paused' && lastParsed?.success && lastTyped.own !== stored;
  const [typing, parsed] = isOvertaken ? [] : [lastTyped, lastParsed];

  async function store(leaving: boolean): Promise<void> {
    if (!typing || !parsed) return;
    const { text, before, own, state } = typing;
    const fallback = stored === own ? before : own;
    const value = parsed.success ? parsed.data : fallback;
    const isNew = value !== stored && (value !== own || state === 'failed');
    if (isNew) setTyping((latest) => latest && { ...latest, own: value });
    const saved = !isNew || (await save(value));
    setTyping((latest) => {
      if (latest?.text !== text) return latest;
      if (!saved) return { ...latest, own, state: 'failed' };
      return leaving && parsed.success ? null : { ...latest, own: value, state: 'paused' };
    });
  }

  const storeLatest = useEffectEvent(store);
  const unsettledText = typing?.state === 'typing' ? typing.text : null;
  useEffect(() => {
    if (unsettledText === null) return;
    const timer = setTimeout(() => void storeLatest(false), PAUSE_MS);
    // Android stops timers in the background, and either system may end the app there.
    const appState = AppState.addEventListener('change', () => void storeLatest(false));
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [unsettledText]);
  useEffect(() => () => void storeLatest(true), []);
  useOpenForm(() => {
    if (unsettledText !== null && parsed?.success) void store(false);
    return undefined;
  });

  const holdScreen = use(HoldScreenContext);
  const unstored = parsed?.success === false || typing?.state === 'failed';
  useEffect(() => (unstored ? holdScreen() : undefined), [unstored, holdScreen]);

  return {
    setValue: (value) => {
      // Shown at once, so that the next tap counts from it.
      const shown = { text: toText(value), before: value, own: value, state: 'typing' } as const;
      setTyping(shown);
      void save(value).then(() => setTyping((latest) => (latest === shown ? null : latest)));
    },
    field: {
      value: typing?.text ?? toText(stored),
      error: typing?.state === 'typing' ? undefined : parsed?.error?.issues[0]?.message,
      onChange: (text) => {
        // Bad text is still shown after another device's change, and its correction starts afresh.
        const isAfresh = !typing || (typing.state === 'paused' && typing.own !== stored);
        const { before, own } = isAfresh ? { before: stored, own: stored } : typing;
        setTyping({ text, before, own, state: 'typing' });
      },
      onBlur: () => void store(true),
      onSubmit: () => void store(true),
    },
  };
}
