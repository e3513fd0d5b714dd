import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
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
  state: 'typing' | 'paused' | 'failed';
}

/** A field calls this while it holds text that could not be stored, and then what it returns. */
export const HoldScreenContext = createContext<() => () => void>(() => () => undefined);

const PAUSE_MS = 700;

/** A text field with no Save button: it stores itself on a pause, on leaving it and on closing. */
export function useAutoSave<Value>(options: Options<Value>): AutoSaved<Value> {
  const { stored, toText, schema, save } = options;
  const [typing, setTyping] = useState<Typing<Value> | null>(null);
  const parsed = typing && schema.safeParse(typing.text);

  async function store(leaving: boolean): Promise<void> {
    if (!typing || !parsed) return;
    const value = parsed.success ? parsed.data : typing.before;
    const saved = value === stored || (await save(value));
    const done = leaving && saved && parsed.success;
    setTyping((latest) => {
      if (latest?.text !== typing.text) return latest;
      return done ? null : { ...latest, state: saved ? 'paused' : 'failed' };
    });
  }

  const storeLatest = useEffectEvent(store);
  useEffect(() => {
    if (typing?.state !== 'typing') return;
    const timer = setTimeout(() => void storeLatest(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing]);
  useEffect(() => () => void storeLatest(true), []);

  const holdScreen = use(HoldScreenContext);
  const unstored = parsed?.success === false || typing?.state === 'failed';
  useEffect(() => (unstored ? holdScreen() : undefined), [unstored, holdScreen]);

  return {
    setValue: (value) => {
      setTyping(null);
      void save(value);
    },
    field: {
      value: typing?.text ?? toText(stored),
      error: typing?.state === 'typing' ? undefined : parsed?.error?.issues[0]?.message,
      onChange: (text) =>
        setTyping({ text, before: typing ? typing.before : stored, state: 'typing' }),
      onBlur: () => void store(true),
      onSubmit: () => void store(true),
    },
  };
}
