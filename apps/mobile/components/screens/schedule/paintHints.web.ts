/** Unlike `display: none`, this keeps the layout. It also takes the content out of the tab order. */
export const coveredStyle = { contentVisibility: 'hidden' };

/** A row is then not laid out while it is out of sight, nor painted again when it only moves. */
export const selfContainedStyle = { contentVisibility: 'auto', containIntrinsicSize: 'auto 56px' };
