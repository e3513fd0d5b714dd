import type { ReactNode } from 'react';
import { Icon } from './Icon';

/** The box of a `Row` that has `checked`. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  return (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={24}
      ink={checked ? 'text' : 'secondary'}
    />
  );
}
