import { arrange, workCalendar } from '../../src';
import { offDaysOf } from './referee';

const SIZE = 100;

/**
 * A case's trades in as many rooms as make 100 processes, one after another. Rooms have no rules
 * between them but the one crew a day, which leaves the search as many orders as there can be.
 */
function largeCase(small, goal) {
  const all = Array.from({ length: SIZE }, (_, rank) => {
    const process = small.processes[rank % small.processes.length];
    const inRoom = (id) => `${id} ${Math.floor(rank / small.processes.length)}`;
    const { id, mustFollow, staysAfter, sharesDayWith, waitKeepsOut } = process;
    return {
      ...process,
      rank,
      id: inRoom(id),
      mustFollow: mustFollow.map(inRoom),
      staysAfter: staysAfter.map(inRoom),
      sharesDayWith: sharesDayWith.map(inRoom),
      waitKeepsOut: waitKeepsOut.map(inRoom),
      fixed: false,
      pinnedStart: null,
      notBefore: null,
      worksSaturdays: false,
      unavailable: [],
    };
  });
  const processes = arrange({ ...small, processes: all }, workCalendar(offDaysOf(small)));
  if (goal === 'fewestMoves') processes[0] = { ...processes[0], fixed: true, workDays: 9 };
  return { ...small, goal, processes, best: undefined };
}

export function largeCases(cases, goals = ['soonest', 'fewestMoves']) {
  const sources = cases.filter(({ processes }) => processes.length > 12).slice(0, 4);
  return sources.flatMap((small) => goals.map((goal) => largeCase(small, goal)));
}
