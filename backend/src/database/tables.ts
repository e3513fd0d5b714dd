import type {
  Defect,
  Expense,
  ItemKind,
  OffDayCreate,
  Plan,
  PlanProcess,
  RecordKind,
} from '@chagok/contract';

/** SQLite binds no booleans, so both databases hold 0 or 1. */
export type Flag = 0 | 1;

/** What every synced record carries: its owner, and the account version that last changed it. */
export interface Synced {
  userId: string;
  version: number;
}

/** A point in an account's history. */
export interface Moment {
  /** Counts the account's writes. */
  version: number;
  /** Random, and new with each write. */
  epoch: string;
}

export interface UserRow extends Moment {
  id: string;
  kakaoId: string;
  nickname: string;
  notificationsOn: Flag;
  createdAt: string;
}

export interface ProcessRow extends Pick<PlanProcess, 'id' | 'planId' | 'rank'> {
  /**
   * The whole `PlanProcess`. No query looks inside one, and fetching its fields as columns took
   * longer than all the rest of a request.
   */
  json: string;
}

export const PLAN_FLAGS = ['sharesDays', 'remindersOn'] as const;
type PlanFlag = (typeof PLAN_FLAGS)[number];

export type PlanRow = Omit<Plan, PlanFlag> & Record<PlanFlag, Flag> & { slot: number };

export interface PlanItemRow {
  id: string;
  planId: string;
  kind: ItemKind;
  processId: string | null;
  createdAt: string;
  /** The whole record. */
  json: string;
}

export interface ShareRow {
  /** The link's token. */
  id: string;
  planId: string;
  /** A JSON array. */
  defectIds: string;
  /** The write that made it, so that a repeat of that write gets the same link. */
  writeId: string | null;
  createdAt: string;
  expiresAt: string;
}

export interface PhotoRow {
  id: string;
  userId: string;
  fileKey: string;
  bytes: number;
  /** When it was uploaded or last taken off a defect. */
  touchedAt: string;
  /** The defect that it was last taken off, which it must not outlive. */
  takenOffId: string | null;
}

export interface SignInRow {
  /** Hash of the state sent to Kakao, and after the callback, of the app's one-time code. */
  secretHash: string;
  kakaoCode: string | null;
  appState: string;
  codeChallenge: string;
  redirectUri: string;
  returnTo: string;
  expiresAt: string;
}

/** Dates and instants are ISO text, which sorts the same on both databases. */
export interface Tables {
  users: UserRow;
  /** The moments that an account has left behind. */
  history: Moment & { userId: string; endedAt: string };
  /** Lets a device learn that its account is gone. The hash is of a random id. */
  deletedAccounts: { idHash: string };
  sessions: { tokenHash: string; userId: string; usedAt: string };
  signIns: SignInRow;
  writes: { userId: string; id: string; createdAt: string };
  tombstones: Synced & { kind: RecordKind; id: string };
  offDays: Synced & OffDayCreate;
  plans: Synced & PlanRow;
  processes: Synced & ProcessRow;
  planItems: Synced & PlanItemRow;
  expenses: Synced & Expense;
  defects: Synced & Omit<Defect, 'photoPaths'>;
  defectPhotos: { defectId: string; position: number; photoId: string; userId: string };
  shares: Synced & ShareRow;
  photos: PhotoRow;
  /** Files to erase. A row outlives a crash, so no file is left behind. */
  photoTrash: { fileKey: string; dueAt: string };
  /** One row, naming the file by which instances know that they share a photo store. */
  photoStore: { id: 1; marker: string };
  /** Deleted accounts that Kakao has not yet confirmed as unlinked. */
  kakaoUnlinks: { kakaoId: string; dueAt: string };
}
