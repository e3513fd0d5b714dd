import { defineMessages } from '../defineMessages';

export const picker = defineMessages({}, {});
