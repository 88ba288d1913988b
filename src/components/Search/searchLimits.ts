/** The server's limit on the text of a place or city search. */
export const MAX_SEARCH_LENGTH = 200;
