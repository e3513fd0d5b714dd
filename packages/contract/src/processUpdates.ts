import {
  DETAIL_FIELDS,
  FACT_FIELDS,
  PROCESS_DEFAULTS,
  type ProcessFacts,
  type ProcessPatch,
  type ScheduledProcess,
  type SentProcess,
} from './process';

// What a write makes of a process. The backend and the device's queue both go by these.

export function pickFields<Item, Field extends keyof Item>(
  item: Item,
  fields: readonly Field[],
): Pick<Item, Field> {
  return Object.fromEntries(fields.map((field) => [field, item[field]])) as Pick<Item, Field>;
}

/** A status that comes without its real dates means "as planned". */
function wholeFacts({ status = 'todo', start, end, ...known }: SentProcess): ProcessFacts {
  const actualEnd = status === 'done' ? (known.actualEnd ?? null) : null;
  const plannedStart = actualEnd && actualEnd < start ? actualEnd : start;
  const actualStart = status === 'todo' ? null : (known.actualStart ?? plannedStart);
  const plannedEnd = actualStart && actualStart > end ? actualStart : end;
  return { status, actualStart, actualEnd: status === 'done' ? (actualEnd ?? plannedEnd) : null };
}

/** A process from any release, with every field of this one. Doing it twice changes nothing. */
export function upgradeProcess<Process extends SentProcess>(
  process: Process,
): Process & ScheduledProcess {
  return { ...PROCESS_DEFAULTS, ...process, ...wholeFacts(process) };
}

export function patchedProcess<Process extends ScheduledProcess>(
  process: Process,
  patch: ProcessPatch,
): Process {
  return upgradeProcess({ ...process, ...patch });
}

/** A caller that knows no real dates corrects started work by saving other `start` and `end`. */
function factsAfterSave(stored: ScheduledProcess, sent: SentProcess): ProcessFacts {
  const facts = pickFields(stored, FACT_FIELDS);
  if ('actualStart' in sent || sent.status !== stored.status) return facts;
  return wholeFacts({
    ...sent,
    actualStart: sent.start === stored.start ? stored.actualStart : null,
    actualEnd: sent.end === stored.end ? stored.actualEnd : null,
  });
}

/** A save leaves details and facts alone, and so any choice that it does not name. */
export function savedProcess(
  stored: ScheduledProcess | undefined,
  sent: SentProcess,
): ScheduledProcess {
  if (!stored) return upgradeProcess(sent);
  return {
    ...stored,
    ...sent,
    ...pickFields(stored, DETAIL_FIELDS),
    ...factsAfterSave(stored, sent),
  };
}
