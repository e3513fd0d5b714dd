/** Unlike `display: none`, this keeps the layout. It also takes the content out of the tab order. */
export const coveredStyle = { contentVisibility: 'hidden' };

/** A row that only moves up or down is then not painted again. */
export const selfContainedStyle = { contain: 'content' };

/** Fills its parent, and a change inside it is laid out from here and not from the page's root. */
export const fillingStyle = { position: 'absolute', inset: 0, contain: 'strict' };

/** For boxes that only follow one another. A flex column would lay all of them out for any change. */
export const stackedStyle = { display: 'block' };
