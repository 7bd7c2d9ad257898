import type { Row, TableName } from '@sro/domain';
import type { Generated } from 'kysely';
import type { Head } from '../store/head';
import type { AuditEntry } from '../store/save';

type InStore<Columns> = Columns & { storeId: string };

/** For reading. A store's rows are written only through `Stores`. */
type StoreTables = { [T in TableName]: InStore<Row<T>> };

/** Timestamps are ISO 8601 strings, and columns are snake_case in SQL. */
export interface Schema extends StoreTables {
  storeClocks: InStore<Head>;
  auditEntries: InStore<AuditEntry> & { id: Generated<number> };
  users: UsersTable;
  tokens: TokensTable;
  resetCodes: ResetCodesTable;
  invites: InvitesTable;
}

interface UsersTable {
  id: string;
  username: string;
  displayName: string;
  passwordHash: string;
  createdAt: string;
}

interface TokensTable {
  id: string;
  userId: string;
  secretHash: string;
  createdAt: string;
}

interface ResetCodesTable {
  userId: string;
  codeHash: string;
  storeId: string;
  issuedBy: string;
  expiresAt: string;
}

interface InvitesTable {
  code: string;
  id: string;
  storeId: string;
  role: 'owner' | 'manager' | 'team_lead' | 'sales' | 'staff';
  staffProfileId: string | null;
  teamId: string | null;
  createdBy: string;
  createdAt: string;
  expiresAt: string;
  usedBy: string | null;
}
