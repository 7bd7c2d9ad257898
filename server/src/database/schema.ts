/** Timestamps are ISO 8601 strings, and columns are snake_case in SQL. */
export interface Schema {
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
