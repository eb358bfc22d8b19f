import { createAccount } from '@icm/domain/accounts/commands';
import type { Role } from '@icm/domain/api/access';
import { requestFor, type Endpoint, type InputOf, type OutputOf } from '@icm/domain/api/endpoint';
import { headers } from '@icm/domain/api/protocol';
import { createInvite, redeemInvite } from '@icm/domain/invites/commands';
import { Problem, type ProblemDocument } from '@icm/domain/problems/problem';

export type ApiClient = ReturnType<typeof apiClient>;

/** Calls the public API as an integrator's program would. A refusal throws its `Problem`. */
export function apiClient(address: string, token = '') {
  return {
    address,
    token: () => token,
    async call<E extends Endpoint>(
      endpoint: E,
      input: InputOf<E>,
      file?: Blob,
    ): Promise<OutputOf<E>> {
      const { method, path, body } = requestFor(endpoint, input);
      const response = await fetch(address + path, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': file?.type ?? 'application/json',
        },
        body: file ?? JSON.stringify(body),
      });
      token = response.headers.get(headers.renewedToken) ?? token;
      const answer: unknown = await response.json();
      if (!response.ok) throw new Problem(answer as ProblemDocument);
      return answer as OutputOf<E>;
    },
  };
}

export type Person = ApiClient & { id: string };
type NewAccount = InputOf<typeof createAccount>;

export async function signUp(address: string, account: NewAccount): Promise<Person> {
  const { token, user } = await apiClient(address).call(createAccount, account);
  return { ...apiClient(address, token), id: user.id };
}

export async function invite(admin: ApiClient, role: Role, account: NewAccount): Promise<Person> {
  const person = await signUp(admin.address, account);
  const { code } = await admin.call(createInvite, { role });
  await person.call(redeemInvite, { code });
  return person;
}
