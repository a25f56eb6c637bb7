/** On every answer of the API: the build of the web app that the server now serves. */
export const buildHeader = 'web-build';

/** From a page's text, or its scripts' addresses. The main script's name changes with any of the app's code. */
export const buildIn = (page: string): string | undefined => /\/index-([0-9a-f]{32})\.js/.exec(page)?.[1];
