import type { IsoDate } from '@chagok/scheduler';
import type { FieldProps } from '../FieldFrame';

export interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Called when what was typed is no date. A form then sets `''`, so that it cannot be saved. */
  onFalseDate?: () => void;
  /** Where the picker opens while there is no value. Today by default. */
  suggested?: IsoDate;
  /** The picker offers nothing earlier. A typed date can be, so the form still checks. */
  min?: IsoDate;
}
