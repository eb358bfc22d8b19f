export interface InviteLink {
  server: string;
  code: string;
}

/** Opens the web app, and tells the phone app where the server is. */
export const inviteLink = ({ server, code }: InviteLink) => `${server}/#invite=${code}`;

export function readInviteLink(text: string): InviteLink | undefined {
  const [, server, code] = /^(https?:\/\/[^#]+)\/#invite=(\w+)$/.exec(text.trim()) ?? [];
  return server && code ? { server, code } : undefined;
}
