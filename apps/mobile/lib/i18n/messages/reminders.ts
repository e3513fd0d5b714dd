import { defineMessages } from '../defineMessages';

export const reminders = defineMessages({}, {});
