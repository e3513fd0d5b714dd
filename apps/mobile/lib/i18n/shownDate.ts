/** A date with its weekday as `format.date` writes it, without the year. */
export const SHOWN_DATE =
  /((?:Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d\d? [A-Z][a-z]{2}\b|\d\d?월 \d\d?일\([월화수목금토일]\))/;
