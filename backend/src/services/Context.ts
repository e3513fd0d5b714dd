import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../clock';
import type { Database } from '../database/openDatabase';
import type { KakaoClient } from '../kakao/kakaoClient';
import type { FileStore } from '../storage/FileStore';

/** Everything outside the process that a service may use. */
export interface Context {
  db: Database;
  files: FileStore;
  kakao: KakaoClient;
  clock: Clock;
  log: FastifyBaseLogger;
}

/** The signed-in sender of a request. */
export interface Caller {
  userId: string;
  /** Set when the request names its write, so that a repeat can be recognised. */
  writeId?: string;
  /** The version of the API that the sender speaks, if it names one. */
  protocol?: number;
  /** How far the sender has seen the account, if it says. */
  seen?: string;
  /** Passes a cursor back to the sender. */
  tell?(cursor: string, isRepeat?: boolean): void;
}
