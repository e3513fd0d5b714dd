// A browser runs the transition itself, and Reanimated's wrapper would only add to each redraw.
export { View as GlidingView } from '@/components/ui/View';

// React would take each of these through the whole tree, for every bar at every step of a drag.
for (const type of ['transitionrun', 'transitionstart', 'transitioncancel', 'transitionend']) {
  addEventListener(type, (event) => event.stopPropagation(), { capture: true });
}
