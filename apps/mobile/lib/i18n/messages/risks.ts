import { defineMessages } from '../defineMessages';

export const risks = defineMessages({}, {});
