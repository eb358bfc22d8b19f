import type { Roles } from '@icm/domain/api/access';
import type { Endpoint } from '@icm/domain/api/endpoint';
import { headers } from '@icm/domain/api/protocol';
import { noSite, notSignedIn, wrongRole } from '@icm/domain/problems/general';
import type { z } from 'zod';
import { callerFinder, findCallers, isMember, type Caller, type Member } from '../auth/callers';
import { renewSession } from '../auth/renewal';
import type { SiteAccess } from '../db/database';
import type { SiteReader } from '../db/site-reader';
import type { SiteWriter } from '../db/site-writer';
import { commitOnce } from './receipts';
import { bearerToken, type Answer, type Exchange, type Route } from './route';

type Work<Result> = (site: SiteWriter) => Promise<Result>;

export interface AccountCall extends Exchange, Caller {
  /** Writes with an audit record and a receipt. A repeated key gets the first result instead. */
  commitTo: <Result>(siteId: string, work: Work<Result>) => Promise<Result>;
}

export interface MemberCall extends Exchange {
  sessionId: string;
  user: Member;
  site: SiteAccess;
  /** `commitTo` the caller's own site. Call it once. */
  commit: <Result>(work: Work<Result>) => Promise<Result>;
}

async function admitAccount(endpoint: Endpoint, exchange: Exchange): Promise<AccountCall> {
  const { tokens, database } = exchange.services;
  const token = await tokens.verify(bearerToken(exchange.request) ?? '');
  const caller = token && (await callerFinder(exchange.services)(token.sessionId));
  if (!token || !caller) throw notSignedIn();
  if (token.isDueForRenewal) {
    exchange.reply.header(
      headers.renewedToken,
      await renewSession(exchange.services, caller.sessionId),
    );
  }
  const action = { userId: caller.account.id, action: endpoint.name };
  return {
    ...exchange,
    ...caller,
    commitTo: (siteId, work) => commitOnce(exchange, database.site(siteId), action, work),
  };
}

function memberAmong(roles: Roles, caller: Caller | undefined): Member {
  if (!caller) throw notSignedIn();
  if (!isMember(caller.account)) throw noSite();
  if (!roles.includes(caller.account.role)) throw wrongRole();
  return caller.account;
}

async function admitMember(
  endpoint: Endpoint & { access: Roles },
  exchange: Exchange,
): Promise<MemberCall> {
  const call = await admitAccount(endpoint, exchange);
  const { sessionId, commitTo } = call;
  const user = { ...memberAmong(endpoint.access, call) };
  return {
    ...exchange,
    sessionId,
    user,
    site: exchange.services.database.site(user.site_id),
    commit: (work) =>
      commitTo(user.site_id, async (site) => {
        // Access can change while the body arrives, which takes as long as the sender likes.
        const [present] = await findCallers(site, [sessionId]);
        user.role = memberAmong(endpoint.access, present).role;
        return work(site);
      }),
  };
}

/** Makes the function that binds handlers to endpoints of one kind of access, behind its guard. */
export function guardedBy<Who extends Endpoint['access'], Call>(
  guard: (endpoint: Endpoint & { access: Who }, exchange: Exchange) => Promise<Call> | Call,
) {
  return <Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output, Who>,
    handle: (call: Call, input: z.output<Input>) => NoInfer<Answer<Output>>,
  ): Route => ({
    endpoint,
    async admit(exchange) {
      const call = await guard(endpoint, exchange);
      return (input) => handle(call, input);
    },
  });
}

export const onPublicCall = guardedBy<'public', Exchange>((_endpoint, exchange) => exchange);
export const onAccountCall = guardedBy<'account', AccountCall>(admitAccount);

/** For a call with slow work to do outside its transaction, such as hashing or making a file. */
export const onMemberCall = guardedBy<Roles, MemberCall>(admitMember);

export function onQuery<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output, Roles>,
  handle: (site: SiteReader, input: z.output<Input>, user: Member) => NoInfer<Answer<Output>>,
): Route {
  return onMemberCall(endpoint, (call, input) =>
    call.site.read((site) => handle(site, input, call.user)),
  );
}

export function onCommand<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output, Roles>,
  handle: (
    site: SiteWriter,
    input: z.output<Input>,
    user: Member,
  ) => NoInfer<Promise<z.output<Output>>>,
): Route {
  return onMemberCall(endpoint, (call, input) =>
    call.commit((site) => handle(site, input, call.user)),
  );
}
