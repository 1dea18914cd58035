import type { UserResponse } from '../api/generated';
import { NameCell } from './NameCell';

type Account = Pick<UserResponse, 'displayName' | 'email'>;

/** A user who has only used the panel may have no name yet. */
export function getAccountName({ displayName, email }: Account): string {
  return displayName || (email ?? '');
}

export function AccountCell({ account }: { account: Account }) {
  return (
    <NameCell
      name={getAccountName(account)}
      caption={account.displayName && account.email}
    />
  );
}
