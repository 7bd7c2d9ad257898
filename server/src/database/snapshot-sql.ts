/**
 * Begins a transaction that reads one instant. A snapshot taken while a restore is under way would see its
 * new tables as empty, so this waits for the restore first, by a statement that takes no snapshot.
 */
export const BEGIN_SNAPSHOT =
  'begin isolation level repeatable read read only; lock table store_clocks in access share mode';
