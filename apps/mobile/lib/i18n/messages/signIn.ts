import { defineMessages } from '../defineMessages';

export const signIn = defineMessages({}, {});
