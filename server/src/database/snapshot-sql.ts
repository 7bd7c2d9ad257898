/**
 * A snapshot taken while a restore is under way would see its new tables as empty. This waits for the
 * restore, and takes no snapshot itself.
 */
export const AWAIT_RESTORE = 'lock table store_clocks in access share mode';

/** Begins a transaction that reads one instant. */
export const BEGIN_SNAPSHOT = `begin isolation level repeatable read read only; ${AWAIT_RESTORE}`;
