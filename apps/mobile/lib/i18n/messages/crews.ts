import { defineMessages } from '../defineMessages';

export const crews = defineMessages({}, {});
