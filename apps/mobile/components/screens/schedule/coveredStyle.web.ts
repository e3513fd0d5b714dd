/** Unlike `display: none`, this keeps the layout. It also takes the content out of the tab order. */
export const coveredStyle = { contentVisibility: 'hidden' };
