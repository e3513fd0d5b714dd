/** Unlike `display: none`, this keeps the layout. It also takes the content out of the tab order. */
export const coveredStyle = { contentVisibility: 'hidden' };

/** A row that only moves up or down is then not painted again. */
export const selfContainedStyle = { contain: 'content' };
