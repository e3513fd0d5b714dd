import { keepFromReact } from '@/lib/feedback/keepFromReact';

// A browser runs the transition itself, and Reanimated's wrapper would only add to each redraw.
export { View as GlidingView } from '@/components/ui/View';

// Every bar sends these at every step of a drag.
keepFromReact(['transitionrun', 'transitionstart', 'transitioncancel', 'transitionend']);
