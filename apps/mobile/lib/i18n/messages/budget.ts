import { defineMessages } from '../defineMessages';

export const budget = defineMessages({}, {});
