import { socketPath } from '@icm/domain/api/protocol';
import {
  encodeSignal,
  heartbeatEveryMs,
  hello,
  SignalListeners,
  welcome,
  type Signal,
} from '@icm/domain/sync/signals';
import { second } from '@icm/domain/time/durations';
import type { Platform } from '../platform/platform';
import { statusChanged, type Store } from '../store/store';
import type { Link } from './link';

const longestSilenceMs = 2.5 * heartbeatEveryMs;
const reconnectMs = (failures: number) => Math.min(second * 2 ** failures, 10 * second);

/** The WebSocket to the server. It notices a dead connection by its silence, and reconnects. */
export class LiveSocket {
  private readonly listeners = new SignalListeners();
  private socket?: WebSocket;
  private cancelTimer?: () => void;
  private failures = 0;

  constructor(
    private readonly link: Link,
    private readonly store: Store,
    private readonly platform: Platform,
    private readonly onLost: () => void,
  ) {
    this.on(welcome, () => {
      this.failures = 0;
      store.dispatch(statusChanged({ isLive: true }));
    });
  }

  /** Listen to `welcome` to catch up on what was missed while disconnected. */
  on<Data>(kind: Signal<Data>, listener: (data: Data) => void) {
    return this.listeners.on(kind, listener);
  }

  /** Does nothing while disconnected. */
  send<Data>(kind: Signal<Data>, data: Data) {
    if (this.link.status.isLive) this.socket?.send(encodeSignal(kind, data));
  }

  connect() {
    if (this.socket) return;
    const socket = this.platform.openSocket(
      this.link.api.server.replace(/^http/, 'ws') + socketPath,
    );
    this.socket = socket;
    this.setTimer(longestSilenceMs, () => this.reconnectSoon());
    socket.onopen = () => socket.send(encodeSignal(hello, { token: this.link.token }));
    socket.onclose = () => this.reconnectSoon();
    // An error is always followed by a close.
    socket.onerror = () => undefined;
    socket.onmessage = ({ data }) => {
      this.setTimer(longestSilenceMs, () => this.reconnectSoon());
      this.listeners.receive(String(data));
    };
  }

  disconnect() {
    this.cancelTimer?.();
    if (!this.socket) return;
    this.socket.onopen = this.socket.onclose = this.socket.onmessage = null;
    this.socket.close();
    this.socket = undefined;
    this.store.dispatch(statusChanged({ isLive: false }));
  }

  private reconnectSoon() {
    const wasLive = this.link.status.isLive;
    this.disconnect();
    this.setTimer(reconnectMs(this.failures++), () => this.connect());
    if (wasLive) this.onLost();
  }

  private setTimer(delayMs: number, run: () => void) {
    this.cancelTimer?.();
    this.cancelTimer = this.platform.clock.after(delayMs, run);
  }
}
