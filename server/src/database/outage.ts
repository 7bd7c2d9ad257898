import pg from 'pg';

/** Connection failure, deadlock, out of resources, shutdown, and the several ways in which a disk fails. */
const PASSING_STATES = /^(08|40|53|57|58|XX|42501|25P03|25006)/;
const NETWORK_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|ENOSPC)/;
/** pg gives these failures a message and no code. */
const DRIVER_MESSAGES =
  /Connection terminated|not queryable|trying to connect|after calling end|timeout expired/;

/** Whether the database could not do its work just now, so that the same request may succeed later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity !== 'ERROR' || PASSING_STATES.test(error.code ?? '');
  }
  if (!(error instanceof Error)) return false;
  return (
    NETWORK_CODES.test((error as NodeJS.ErrnoException).code ?? '') || DRIVER_MESSAGES.test(error.message)
  );
}

/** Whether the database refused a value, such as a NUL character or a number too large for its column. */
export function isBadValue(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^(22|54)/.test(error.code ?? '');
}
