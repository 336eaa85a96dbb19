export type Role = 'shopper' | 'operator';

export interface AuthenticatedUser {
  id: string;
  role: Role;
  sessionId: string;
}
