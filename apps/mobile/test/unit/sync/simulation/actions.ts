import { costFieldsOf, photoPathOf } from '@chagok/contract';
import { addDays, type DraftStep, OWN_CODE } from '@chagok/scheduler';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import {
  detailsCommit,
  discardCommit,
  type Outcome,
  saveCommit,
  stepCommit,
} from '@/lib/schedule/scheduleCommits';
import type { PlanData } from '@/lib/store/accountData';
import type { Commit, FormWrite } from '@/lib/store/write';
import type { Device } from '../support/Device';
import type { Random } from '../support/Random';
import { shownSchedule } from './Ledger';

const START = '2027-04-26';
/** Few, so that two devices often pick the same one. */
const TRADES = ['demolition', 'waterproofing', 'tiling', 'wallpaper', 'flooring'];

/** One thing that a user does, as the screens commit it. */
export interface Action {
  commit: Commit;
  entered?: object;
  /** It is made in a form, which may stay open for a while before Save. */
  isForm?: boolean;
}

export const ACTION_WEIGHTS = {
  createPlan: 4,
  editPlan: 4,
  deletePlan: 1,
  toggleNotifications: 1,
  addOffDay: 1,
  deleteOffDay: 1,
  pick: 6,
  addOwn: 2,
  pin: 5,
  reshape: 2,
  unpick: 4,
  undoOrRedo: 3,
  save: 7,
  discardDraft: 1,
  details: 7,
  fact: 3,
  addItem: 5,
  editItem: 4,
  deleteItem: 2,
  addExpense: 2,
  editExpense: 4,
  deleteExpense: 2,
  addDefect: 2,
  editDefect: 2,
  changePhotos: 4,
  deleteDefect: 2,
  revokeShare: 1,
};

export type ActionName = keyof typeof ACTION_WEIGHTS;
type Actions = Partial<Record<ActionName, () => Action | false | undefined>>;

function writing(write: FormWrite): Action {
  return { commit: { writes: [write] }, entered: 'body' in write ? write.body : undefined };
}

function inForm(write: FormWrite, seen?: object): Action {
  return { ...writing({ ...write, seen }), isForm: true };
}

function scheduling(outcome: Outcome, entered?: object) {
  return !('refusal' in outcome) && { commit: outcome, entered };
}

/** Each action gives nothing when the screen would not offer it. `serial` is new at each call. */
export function actionsOn(
  device: Device,
  random: Random,
  serial: number,
  planData: PlanData | undefined = random.favourite(device.data.plans),
): Actions {
  const { data } = device;
  const [id, text, krw] = [random.id(), `text ${serial}`, 7_000_000 + serial];
  // Ids are random, so about half of the plans are flexible.
  const arrangement = id < '8' ? 'flexible' : 'inOrder';
  const onAccount: Actions = {
    createPlan: () =>
      data.plans.length < 2 &&
      writing({
        type: 'createPlan',
        body: { id, name: text, startDate: START, budgetKrw: krw, areaM2: 84, arrangement },
      }),
    toggleNotifications: () =>
      writing({ type: 'updateUser', body: { notificationsOn: !data.user.notificationsOn } }),
    addOffDay: () =>
      writing({ type: 'createOffDay', body: { id, date: addDays(START, -serial), label: text } }),
    deleteOffDay: () =>
      data.offDays[0] && writing({ type: 'deleteOffDay', id: data.offDays[0].id }),
  };
  if (!planData) return onAccount;

  const planId = planData.plan.id;
  const calendar = calendarOf(data.offDays);
  const { processes } = shownSchedule(device, planData);
  const process = random.favourite(processes);
  const expense = random.favourite(planData.expenses);
  const defect = random.favourite(planData.defects);
  const kind = random.oneOf(['payment', 'payment', 'quote', 'call', 'tick'] as const)!;
  const item = random.favourite<{ id: string }>(planData[`${kind}s`]);
  const stepping = (step: DraftStep, entered?: object) =>
    scheduling(stepCommit(planData, step, calendar, random.id()), entered);
  const withPhoto = (action: Action, photoId: string): Action => ({
    ...action,
    commit: { writes: [...action.commit.writes!, { type: 'uploadPhoto', planId, id: photoId }] },
  });

  return {
    ...onAccount,
    editPlan() {
      const body = random.oneOf([{ name: text }, { budgetKrw: krw }])!;
      return inForm({ type: 'updatePlan', planId, body }, planData.plan);
    },
    deletePlan: () => writing({ type: 'deletePlan', planId }),

    pick() {
      const code = random.oneOf(TRADES.filter((it) => processes.every(({ code }) => code !== it)));
      return code !== undefined && stepping([{ type: 'pick', id, code }]);
    },
    addOwn() {
      const own = { id, code: OWN_CODE, name: text, workDays: 2, afterId: process?.id ?? null };
      return stepping([{ type: 'add', ...own }], own);
    },
    pin() {
      const date = addDays(START, serial);
      // Started work has no pin field.
      if (process?.status !== 'todo') return undefined;
      return stepping([{ type: 'pin', id: process.id, date }], { pinnedStart: date });
    },
    reshape: () =>
      process &&
      stepping([
        random.oneOf([
          { type: 'plan', areaM2: 100 + serial },
          { type: 'workDays', id: process.id, workDays: 1 + random.below(5) },
          { type: 'move', id: process.id, by: 1 },
          { type: 'pin', id: process.id, date: null },
        ] as const)!,
      ]),
    unpick: () => process && stepping([{ type: 'remove', id: process.id }]),
    undoOrRedo: () => stepping(random.below(3) > 0 ? 'undo' : 'redo'),
    save: () => scheduling(saveCommit(planData, calendar, random.id())),
    discardDraft: () => ({ commit: discardCommit(planData) }),
    details() {
      const entered = random.oneOf([{ notes: text }, { notes: text }, { estimateKrw: krw }])!;
      return process && { commit: detailsCommit(planData, process.id, entered), entered };
    },
    fact() {
      if (!planData.processes.some((it) => it.id === process?.id)) return undefined;
      const actualStart = addDays('2026-01-01', serial);
      const actualEnd = random.below(2) ? actualStart : null;
      const body = { status: actualEnd ? 'done' : 'doing', actualStart, actualEnd } as const;
      return writing({ type: 'updateProcess', planId, id: process!.id, body });
    },

    addItem() {
      if (!process) return undefined;
      // An own process's name is traced on the process alone.
      const { processId, job } = costFieldsOf({ ...process, name: '' });
      const body = {
        payment: { processId, job, label: text, amountKrw: krw, date: START, isPaid: true },
        quote: { processId, job, crewName: text, phone: '', amountKrw: krw, note: '' },
        call: {
          processId,
          ...job,
          contactName: text,
          contactPhone: '',
          toldDates: [],
          toldOn: START,
        },
        tick: { key: text, doneOn: START },
      }[kind];
      return inForm({ type: 'createItem', kind, planId, body: { id, ...body } } as FormWrite);
    },
    editItem() {
      if (!item || kind === 'tick') return undefined;
      const body = kind === 'call' ? { contactName: text } : { amountKrw: krw };
      return inForm({ type: 'updateItem', kind, planId, id: item.id, body } as FormWrite, item);
    },
    deleteItem: () => item && inForm({ type: 'deleteItem', kind, planId, id: item.id }, item),

    addExpense() {
      const body = { id, category: 'food', amountKrw: krw, date: START, memo: text } as const;
      return inForm({ type: 'createExpense', planId, body });
    },
    editExpense() {
      const body = random.oneOf([{ memo: text }, { amountKrw: krw }])!;
      return expense && inForm({ type: 'updateExpense', planId, id: expense.id, body }, expense);
    },
    deleteExpense: () =>
      expense && inForm({ type: 'deleteExpense', planId, id: expense.id }, expense),

    addDefect() {
      const photoId = random.id();
      const fields = { type: 'crack', location: text, notes: '', status: 'open' } as const;
      const body = { id, ...fields, photoPaths: [photoPathOf(photoId)] };
      return withPhoto(inForm({ type: 'createDefect', planId, body }), photoId);
    },
    editDefect() {
      const body = random.oneOf([{ notes: text }, { location: text }])!;
      return defect && inForm({ type: 'updateDefect', planId, id: defect.id, body }, defect);
    },
    changePhotos() {
      if (!defect) return undefined;
      const photoPaths = [...defect.photoPaths.slice(random.below(2)), photoPathOf(id)];
      const action = inForm(
        { type: 'updateDefect', planId, id: defect.id, body: { photoPaths } },
        defect,
      );
      return photoPaths.length < 6 && withPhoto({ ...action, entered: [photoPathOf(id)] }, id);
    },
    deleteDefect: () => defect && inForm({ type: 'deleteDefect', planId, id: defect.id }, defect),
    revokeShare: () =>
      planData.shares[0] &&
      writing({ type: 'revokeShare', planId, token: planData.shares[0].token }),
  };
}
