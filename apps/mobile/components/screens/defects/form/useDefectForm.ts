import type { Defect } from '@chagok/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { type DefectEntry, type DefectForm, entryOf } from '@/lib/defects/defectForm';
import { unfinishedDefectForms } from '@/lib/defects/storedDefectForms';
import { currentAccount } from '@/lib/store/useAccount';

const BLANK: DefectEntry = {
  type: 'crack',
  location: '',
  notes: '',
  photoPaths: [],
  status: 'open',
};

interface OpenForm {
  opened: DefectForm | null;
  add: () => void;
  edit: (defect: Defect) => void;
  close: () => void;
}

/** What the defect form is open on. A form that was cut short opens again by itself. */
export function useDefectForm(planId: string): OpenForm {
  const [opened, setOpened] = useState<DefectForm | null>(null);

  useEffect(() => {
    void unfinishedDefectForms(currentAccount()).then((forms) => {
      const stored = forms.find((form) => form.planId === planId);
      if (stored) setOpened((open) => open ?? stored);
    });
  }, [planId]);

  return {
    opened,
    add: () => setOpened({ planId, id: randomUUID(), isNew: true, initial: BLANK, entry: BLANK }),
    edit: (defect) => {
      const entry = entryOf(defect);
      setOpened({ planId, id: defect.id, isNew: false, initial: entry, entry });
    },
    close: () => setOpened(null),
  };
}
