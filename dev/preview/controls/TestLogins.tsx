import type { PreviewHandle } from '../previewHandle';
import { devApi, useDevItems } from './devApi';

export function TestLogins({ runtime }: PreviewHandle) {
  const logins = useDevItems<{ email: string; role: string }>('/dev/logins');

  async function signIn(email: string) {
    const { data } = await devApi.post<{ sessionToken: string }>(
      '/dev/sessions',
      { email },
    );
    await runtime.auth.signIn(data.sessionToken);
  }

  return (
    <section>
      <h2>Test logins</h2>
      {logins.length === 0 && <p>Waiting for the dev server.</p>}
      <div className="button-row">
        {logins.map(({ email, role }) => (
          <button key={email} title={email} onClick={() => signIn(email)}>
            {role}
          </button>
        ))}
      </div>
    </section>
  );
}
