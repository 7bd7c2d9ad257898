/** Room for a batch of 500 ops. */
export const BODY_BYTES = 2 * 1024 * 1024;

/** Clients send nothing over their socket but control frames. */
export const SOCKET_MESSAGE_BYTES = 1024;

/** Calls a minute to one route, by one account or, on a public route, by one address. */
export const CALLS_PER_MINUTE = 30_000;

/** Calls a minute to a route that checks a password or a code: a hundred people on one Wi-Fi, six tries each. */
export const SIGN_INS_PER_MINUTE = 600;
