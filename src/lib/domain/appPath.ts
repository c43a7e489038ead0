/** Where the server serves the web app. */
export const APP_PATH = '/app/';
