import { defineMessages } from '../defineMessages';

export const planForm = defineMessages({}, {});
