/** Every route that needs an account. On the web these form one file: see SignedInRoute.tsx. */
export const signedInRoutes = require.context('../app/(app)', true, /\.tsx$/);
