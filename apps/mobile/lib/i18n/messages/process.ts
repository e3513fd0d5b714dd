import { defineMessages } from '../defineMessages';

export const process = defineMessages({}, {});
