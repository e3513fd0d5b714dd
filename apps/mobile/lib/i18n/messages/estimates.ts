import { defineMessages } from '../defineMessages';

export const estimates = defineMessages({}, {});
