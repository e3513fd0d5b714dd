import type { Defect } from '@chagok/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import {
  type DefectDraft,
  type DefectEntry,
  unfinishedDefectDrafts,
} from '@/lib/defects/defectDrafts';
import { currentAccount } from '@/lib/store/useAccount';

const BLANK: DefectEntry = {
  type: 'crack',
  location: '',
  notes: '',
  photoPaths: [],
  status: 'open',
};

interface OpenDraft {
  draft: DefectDraft | null;
  add: () => void;
  edit: (defect: Defect) => void;
  close: () => void;
}

/** What the defect form is open on. A form that was cut short opens again by itself. */
export function useOpenDraft(planId: string): OpenDraft {
  const [draft, setDraft] = useState<DefectDraft | null>(null);

  useEffect(() => {
    void unfinishedDefectDrafts(currentAccount()).then((drafts) => {
      const stored = drafts.find((one) => one.planId === planId);
      if (stored) setDraft((open) => open ?? stored);
    });
  }, [planId]);

  return {
    draft,
    add: () => setDraft({ planId, id: randomUUID(), isNew: true, initial: BLANK, entry: BLANK }),
    edit: ({ id, type, location, notes, photoPaths, status }) => {
      const entry = { type, location, notes, photoPaths, status };
      setDraft({ planId, id, isNew: false, initial: entry, entry });
    },
    close: () => setDraft(null),
  };
}
