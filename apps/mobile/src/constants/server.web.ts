/** The server that serves the web app is also its API. */
export const SERVER_URL: string = window.location.origin
