import { defineMessages } from '../defineMessages';

export const sync = defineMessages({}, {});
