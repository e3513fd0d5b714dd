import { DEFAULT_NOW, offsetTo, shiftDate } from '../../../../e2e/support/shiftDate';

// A date is written with its year unless that is this one.
shiftDate(offsetTo(DEFAULT_NOW));
