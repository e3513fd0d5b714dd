/** The backend serves the web app itself. */
export const API_URL: string = window.location.origin;
