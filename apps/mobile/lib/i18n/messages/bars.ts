import { defineMessages } from '../defineMessages';

export const bars = defineMessages({}, {});
