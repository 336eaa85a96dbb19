export type Role = 'shopper' | 'operator';

export interface AuthenticatedUser {
  id: string;
  role: Role;
  sessionId: string;
  /** The store of which the user is a member. */
  storeId: string | null;
}

export interface Seller extends AuthenticatedUser {
  storeId: string;
}
