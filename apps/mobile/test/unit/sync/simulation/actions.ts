import { photoPathOf } from '@chagok/contract';
import {
  addDays,
  draftedSchedule,
  type DraftStep,
  OWN_CODE,
  pickedProcess,
} from '@chagok/scheduler';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import {
  detailsCommit,
  discardCommit,
  reviewCommit,
  saveCommit,
  stepCommit,
  storedSchedule,
} from '@/lib/schedule/scheduleCommits';
import type { PlanData } from '@/lib/store/accountData';
import type { Commit, Write } from '@/lib/store/write';
import type { Device } from '../support/Device';
import type { Random } from '../support/Random';
import type { Edit } from './Ledger';

const START = '2027-04-26';
/** Few, so that two devices often pick the same one. */
const TRADES = ['demolition', 'waterproofing', 'tiling', 'wallpaper', 'flooring'];

/** One thing that a user does, with the real functions that the screens call. */
export interface Action {
  commit: Commit;
  edits?: Edit[];
  /** It is meant to take something off the screen. */
  takesAway?: boolean;
  newPhotos?: string[];
  droppedPhoto?: string;
}

export const ACTION_WEIGHTS = {
  createPlan: 5,
  renamePlan: 6,
  deletePlan: 1,
  toggleNotifications: 1,
  addOffDay: 1,
  deleteOffDay: 1,
  pick: 8,
  addOwn: 2,
  pin: 5,
  reshape: 4,
  unpick: 2,
  undoOrRedo: 3,
  save: 7,
  review: 1,
  discardDraft: 1,
  details: 7,
  addExpense: 3,
  editExpense: 4,
  deleteExpense: 1,
  addDefect: 2,
  editDefect: 2,
  changePhotos: 2,
  deleteDefect: 1,
  revokeShare: 1,
};

function editsOf(owner: Pick<Edit, 'id' | 'planId' | 'code'>, fields: object): Edit[] {
  return Object.entries(fields).map(([field, value]) => ({ ...owner, field, value }));
}

/** Each action gives nothing when the screen would not offer it. `serial` is new at each call. */
export function actionsOn(
  { data }: Device,
  random: Random,
  serial: number,
  planData: PlanData | undefined = random.favourite(data.plans),
) {
  const id = random.id();
  const text = `text ${serial}`;
  const writing = (write: Write, edits: Edit[] = []): Action => ({
    commit: { writes: [write] },
    edits,
    takesAway: edits.length === 0,
  });

  const onAccount = {
    createPlan() {
      const body = {
        id,
        name: text,
        startDate: START,
        budgetKrw: serial,
        areaM2: 84,
        moveInDate: null,
      };
      return (
        data.plans.length < 2 &&
        writing({ type: 'createPlan', body }, editsOf({ id }, { name: text }))
      );
    },
    toggleNotifications() {
      const body = { notificationsOn: !data.user.notificationsOn };
      return writing({ type: 'updateUser', body }, editsOf({ id: data.user.id }, body));
    },
    addOffDay() {
      const body = { id, date: addDays(START, random.below(10)), label: text };
      return writing({ type: 'createOffDay', body }, editsOf({ id }, body));
    },
    deleteOffDay: () =>
      data.offDays[0] && writing({ type: 'deleteOffDay', id: data.offDays[0].id }),
  };
  if (!planData) return onAccount;

  const planId = planData.plan.id;
  const calendar = calendarOf(data.offDays);
  const { processes } = draftedSchedule(
    storedSchedule(planData, calendar),
    planData.draft,
    calendar,
  );
  const process = random.favourite(processes);
  const ofProcess = process && { id: process.id, planId, code: process.code };
  const expense = random.favourite(planData.expenses);
  const defect = random.favourite(planData.defects);
  const stepping = (step: DraftStep, edits: Edit[] = []): Action => ({
    commit: stepCommit(planData, step, calendar, random.id()) as Commit,
    edits,
    takesAway: edits.length === 0,
  });
  const withPhotos = ({ commit, edits }: Action, newPhotos: string[]): Action => {
    const uploads = newPhotos.map((photoId): Write => ({
      type: 'uploadPhoto',
      planId,
      id: photoId,
    }));
    return { commit: { writes: [...commit.writes!, ...uploads] }, edits, newPhotos };
  };

  return {
    ...onAccount,
    renamePlan() {
      const body = random.oneOf([{ name: text }, { budgetKrw: serial }])!;
      return writing({ type: 'updatePlan', planId, body }, editsOf({ id: planId }, body));
    },
    deletePlan: () => writing({ type: 'deletePlan', planId }),

    pick() {
      const code = random.oneOf(
        TRADES.filter((trade) => processes.every((it) => it.code !== trade)),
      );
      if (!code) return undefined;
      // Ticking a trade again brings back the stored process.
      const picked = { id: pickedProcess(planData.processes, code)?.id ?? id, planId, code };
      return stepping([{ type: 'pick', id, code }], editsOf(picked, { code }));
    },
    addOwn() {
      const edit = {
        type: 'add',
        id,
        code: OWN_CODE,
        name: text,
        workDays: 2,
        afterId: process?.id ?? null,
      } as const;
      return stepping([edit], editsOf({ id, planId }, { name: text }));
    },
    pin() {
      const date = addDays(START, serial);
      // Started work takes no pin.
      if (process?.status !== 'todo') return undefined;
      return (
        process &&
        stepping(
          [{ type: 'pin', id: process.id, date }],
          editsOf(ofProcess!, { pinnedStart: date }),
        )
      );
    },
    reshape() {
      if (!process || random.below(4) === 0) {
        const areaM2 = 100 + serial;
        return stepping([{ type: 'plan', areaM2 }], editsOf({ id: planId }, { areaM2 }));
      }
      return stepping([
        random.oneOf([
          { type: 'workDays', id: process.id, workDays: 1 + random.below(5) },
          { type: 'move', id: process.id, by: 1 },
          { type: 'pin', id: process.id, date: null },
        ] as const)!,
      ]);
    },
    unpick: () => process && stepping([{ type: 'remove', id: process.id }]),
    undoOrRedo: () => stepping(random.below(3) > 0 ? 'undo' : 'redo'),
    save: (): Action => ({ commit: saveCommit(planData, calendar, random.id()) as Commit }),
    review: (): Action | false =>
      planData.plan.status === 'saved' && { commit: reviewCommit(planData, calendar, START) },
    discardDraft: (): Action => ({ commit: discardCommit(planData), takesAway: true }),
    details(): Action | undefined {
      const status = random.oneOf(['doing', 'done'] as const);
      const body = random.oneOf([
        { notes: text },
        { notes: text },
        { estimateKrw: serial },
        { status },
      ])!;
      const edits = 'status' in body ? [] : editsOf({ ...ofProcess!, code: undefined }, body);
      return process && { commit: detailsCommit(planData, process.id, body), edits };
    },

    addExpense() {
      const body = { id, category: 'food', amountKrw: serial, date: START, memo: text } as const;
      return writing({ type: 'createExpense', planId, body }, editsOf({ id, planId }, body));
    },
    editExpense() {
      const body = random.oneOf([{ memo: text }, { amountKrw: serial }])!;
      return (
        expense &&
        writing(
          { type: 'updateExpense', planId, id: expense.id, body },
          editsOf({ id: expense.id, planId }, body),
        )
      );
    },
    deleteExpense: () => expense && writing({ type: 'deleteExpense', planId, id: expense.id }),

    addDefect() {
      const photos = Array.from({ length: 1 + random.below(2) }, random.id);
      const body = {
        id,
        type: 'crack',
        location: text,
        notes: '',
        status: 'open',
        photoPaths: photos.map(photoPathOf),
      } as const;
      return withPhotos(
        writing({ type: 'createDefect', planId, body }, editsOf({ id, planId }, body)),
        photos,
      );
    },
    editDefect() {
      const body = random.oneOf([{ notes: text }, { location: text }])!;
      return (
        defect &&
        writing(
          { type: 'updateDefect', planId, id: defect.id, body },
          editsOf({ id: defect.id, planId }, body),
        )
      );
    },
    changePhotos(): Action | undefined {
      if (!defect) return undefined;
      const [droppedPhoto, ...kept] = defect.photoPaths;
      const body = { photoPaths: [...kept, photoPathOf(id)] };
      const action = writing(
        { type: 'updateDefect', planId, id: defect.id, body },
        editsOf({ id: defect.id, planId }, body),
      );
      return { ...withPhotos(action, [id]), droppedPhoto };
    },
    deleteDefect: () => defect && writing({ type: 'deleteDefect', planId, id: defect.id }),
    revokeShare: () =>
      planData.shares[0] &&
      writing({ type: 'revokeShare', planId, token: planData.shares[0].token }),
  };
}
