import { defineMessages } from '../defineMessages';

export const defects = defineMessages({}, {});
