import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

type IoniconsProps = ComponentProps<typeof Ionicons>;

/** The Material names that Paper uses inside its own components. */
const IONICONS_FOR: Record<string, IoniconsProps['name']> = {
  'arrow-left': 'arrow-back',
  check: 'checkmark',
  'checkbox-blank-outline': 'square-outline',
  'checkbox-marked': 'checkbox',
  magnify: 'search',
  minus: 'remove',
  'minus-box': 'remove-circle',
};

/** Stands in for Paper's icon set (see metro.config.js), so every icon name is an Ionicons name. */
export default function PaperIcon({ name, ...props }: IoniconsProps): ReactElement {
  return <Ionicons {...props} name={IONICONS_FOR[name] ?? name} />;
}
