import { registerPushToken } from '@icm/domain/notifications/commands';
import { welcome } from '@icm/domain/sync/signals';
import type { Permission } from '../../platform/notifications';
import { perSession, type Session } from '../../session/session';
import { oneAtATime } from '../../sync/one-at-a-time';
import { watched } from '../../ui/watched';

// It is done again at each connection, and whenever the app comes to the front.
const tryLater = () => undefined;

/** Follows the permission to notify, and keeps the server told of the phone's push token. */
class Registration {
  readonly permission = watched<Permission | null>(null);
  private registered?: string | null;

  constructor(private readonly session: Session) {}

  /** Returns the function that stops following. */
  follow() {
    const { link, sync } = this.session;
    // Someone else may have used this phone meanwhile, and taken its token.
    this.registered = undefined;
    this.begin().catch(tryLater);
    const refresh = () => void this.refresh().catch(tryLater);
    const stops = [link.onWake.add(refresh), sync.socket.on(welcome, refresh)];
    return () => stops.forEach((stop) => stop());
  }

  readonly ask = async () => {
    await this.session.platform.notifications.ask();
    await this.refresh().catch(tryLater);
  };

  /** A phone asks at once. A browser lets a page ask only after a click. */
  private async begin() {
    const { remote, permission } = this.session.platform.notifications;
    await (remote && (await permission()) === 'unasked' ? this.ask() : this.refresh());
  }

  private readonly refresh = oneAtATime(async () => {
    const { api, platform } = this.session;
    const { permission, remote } = platform.notifications;
    this.permission.set(await permission());
    if (!remote) return;

    const push_token = this.permission.get() === 'granted' ? await remote.token() : null;
    if (push_token !== this.registered) await api.call(registerPushToken, { push_token });
    this.registered = push_token;
  });
}

export const registrationOf = perSession((session) => new Registration(session));
