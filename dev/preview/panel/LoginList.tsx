import { formatInitials } from '../../../src/domain/formatInitials';
import type { TestLogin } from '../settings';

interface LoginListProps {
  logins: TestLogin[];
  onSelect(email: string): void;
}

export function LoginList({ logins, onSelect }: LoginListProps) {
  return (
    <section>
      <h2>Test logins</h2>
      {logins.map(({ email, displayName, description }) => (
        <button key={email} className="panel-row" onClick={() => onSelect(email)}>
          <span className="initials">{formatInitials(displayName)}</span>
          <span>
            <strong>{email}</strong>
            <small>{description}</small>
          </span>
        </button>
      ))}
    </section>
  );
}
