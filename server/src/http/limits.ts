/** Room for a batch of 500 ops. */
export const BODY_BYTES = 2 * 1024 * 1024;

/** An op in a batch nests five deep. */
export const JSON_DEPTH = 16;

/** A full batch of the largest board ops holds about 7,000. */
export const JSON_VALUES = 50_000;

/** The request line and all headers. */
export const HEADER_BYTES = 16 * 1024;

/** For a whole request to arrive: the largest upload, at a quarter of a megabit a second. */
export const REQUEST_MS = 30 * 60_000;

/** Clients send nothing over their socket but control frames. */
export const SOCKET_MESSAGE_BYTES = 1024;

/** Calls a minute to one route, by one account or, on a public route, by one address. */
export const CALLS_PER_MINUTE = 30_000;

/** Calls a minute to a route that checks a password or a code: a hundred people on one Wi-Fi, six tries each. */
export const SIGN_INS_PER_MINUTE = 600;

export const UPLOADS_PER_MINUTE = 120;
