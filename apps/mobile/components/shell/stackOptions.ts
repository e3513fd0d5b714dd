import { colors } from '@/constants/theme';

/** Each screen draws its own header. */
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
