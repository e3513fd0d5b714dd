import { defineMessages } from '../defineMessages';

export const calendar = defineMessages({}, {});
