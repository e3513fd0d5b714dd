import { defineMessages } from '../defineMessages';

export const schedule = defineMessages({}, {});
