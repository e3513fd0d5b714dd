import type {
  DefectCreate,
  DefectPatch,
  ExpenseCreate,
  ExpensePatch,
  ItemCreate,
  ItemKind,
  ItemPatch,
  OffDayCreate,
  PlanCreate,
  PlanPatch,
  ProcessPatch,
  RecordKind,
  ScheduleSave,
  UserPatch,
} from '@chagok/contract';
import type { ScheduleChange, ScheduleDraft } from '@chagok/scheduler';

type ItemWrite = {
  [Kind in ItemKind]: { planId: string; kind: Kind } & (
    | { type: 'createItem'; body: ItemCreate<Kind> }
    | { type: 'updateItem'; id: string; body: ItemPatch<Kind> }
    | { type: 'deleteItem'; id: string }
  );
}[ItemKind];

/** One request that waits in the queue. A patch holds only the fields that changed. */
export type Write =
  | { type: 'updateUser'; body: UserPatch }
  | { type: 'createOffDay'; body: OffDayCreate }
  | { type: 'deleteOffDay'; id: string }
  | { type: 'createPlan'; body: PlanCreate }
  | {
      type: 'updatePlan';
      planId: string;
      body: Omit<PlanPatch, 'startDate' | 'areaM2' | 'arrangement'>;
    }
  | { type: 'deletePlan'; planId: string }
  /** `change` is not sent. It goes back into the draft if another device saved first. */
  | { type: 'saveSchedule'; planId: string; body: ScheduleSave; change: ScheduleChange }
  | { type: 'updateProcess'; planId: string; id: string; body: ProcessPatch }
  | ItemWrite
  | { type: 'createExpense'; planId: string; body: ExpenseCreate }
  | { type: 'updateExpense'; planId: string; id: string; body: ExpensePatch }
  | { type: 'deleteExpense'; planId: string; id: string }
  | { type: 'createDefect'; planId: string; body: DefectCreate }
  | { type: 'updateDefect'; planId: string; id: string; body: DefectPatch }
  | { type: 'deleteDefect'; planId: string; id: string }
  /** The file waits in the app's own folder under this id. */
  | { type: 'uploadPhoto'; planId: string; id: string }
  | { type: 'revokeShare'; planId: string; token: string };

export interface WriteClass {
  action: 'create' | 'update' | 'delete' | 'save' | 'upload';
  /** The records in which it shows. A write to an item names its own kind. */
  kinds: readonly RecordKind[];
}

const CLASSES: Record<Write['type'], WriteClass> = {
  updateUser: { action: 'update', kinds: [] },
  createOffDay: { action: 'create', kinds: ['offDay'] },
  deleteOffDay: { action: 'delete', kinds: ['offDay'] },
  createPlan: { action: 'create', kinds: ['plan'] },
  updatePlan: { action: 'update', kinds: ['plan'] },
  deletePlan: { action: 'delete', kinds: ['plan'] },
  saveSchedule: { action: 'save', kinds: ['plan', 'process'] },
  updateProcess: { action: 'update', kinds: ['process'] },
  createItem: { action: 'create', kinds: [] },
  updateItem: { action: 'update', kinds: [] },
  deleteItem: { action: 'delete', kinds: [] },
  createExpense: { action: 'create', kinds: ['expense'] },
  updateExpense: { action: 'update', kinds: ['expense'] },
  deleteExpense: { action: 'delete', kinds: ['expense'] },
  createDefect: { action: 'create', kinds: ['defect'] },
  updateDefect: { action: 'update', kinds: ['defect'] },
  deleteDefect: { action: 'delete', kinds: ['defect'] },
  uploadPhoto: { action: 'upload', kinds: [] },
  revokeShare: { action: 'delete', kinds: ['share'] },
};

export function actionOf({ type }: Write): WriteClass['action'] {
  return CLASSES[type].action;
}

export function kindOf(write: Write): RecordKind | 'user' | undefined {
  if (write.type === 'updateUser') return 'user';
  return 'kind' in write ? write.kind : CLASSES[write.type].kinds[0];
}

export function showsIn(write: Write, kind: RecordKind): boolean {
  return 'kind' in write ? write.kind === kind : CLASSES[write.type].kinds.includes(kind);
}

/** A defect's new list of photos becomes additions and removals, which merge with another device's. */
export function withPhotoChanges(write: Write, seen: { photoPaths?: unknown } = {}): Write {
  if (write.type !== 'updateDefect' || !write.body.photoPaths) return write;
  const { photoPaths, ...fields } = write.body;
  const before = (seen.photoPaths ?? []) as string[];
  const addedPhotos = photoPaths.filter((path) => !before.includes(path));
  const removedPhotos = before.filter((path) => !photoPaths.includes(path));
  const body = {
    ...fields,
    ...(addedPhotos.length > 0 && { addedPhotos }),
    ...(removedPhotos.length > 0 && { removedPhotos }),
  };
  return { ...write, body };
}

/** A write from a form, which may have been open while another device changed its record. */
export type FormWrite = Write & {
  /** The fields as the form showed them before the user's edit. By default, as they are now. */
  seen?: object;
};

/** What one user action stores, in one transaction. */
export interface Commit {
  writes?: FormWrite[];
  /** New drafts by plan id. */
  drafts?: Record<string, ScheduleDraft>;
}
