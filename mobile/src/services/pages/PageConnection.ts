import type { AppChannel } from '@glowsmith/engine/channel/Channel';
import { Channel } from '@glowsmith/engine/channel/Channel';
import { READY_MESSAGE } from '@glowsmith/engine/channel/messages';
import type { EndpointHandlers, PageProtocol } from '@glowsmith/engine/channel/protocol';
import { AppError } from '@glowsmith/engine/errors/AppError';

import type { WebPageHandle } from '~/services/WebPage';

export const LOAD_TIMEOUT_MILLISECONDS = 30_000;
/** A page that crashes more often than this before it is ready is left unloaded. */
export const MAX_RELOAD_COUNT = 3;

export interface PageState<Protocol extends PageProtocol> {
  /** Null until the page is ready. Each load has a new channel, and the page starts with no state. */
  channel: AppChannel<Protocol> | null;
  /** Set when the page could not be loaded. */
  error: AppError | null;
  /** The `key` of the web view. */
  loadCount: number;
}

/** Follows one hosted page through loads and crashes. */
export class PageConnection<Protocol extends PageProtocol> {
  private state: PageState<Protocol> = { channel: null, error: null, loadCount: 0 };
  private readonly listeners = new Set<() => void>();
  private view: WebPageHandle | null = null;
  private loadTimer: ReturnType<typeof setTimeout> | undefined;
  private crashCount = 0;
  private handlers = {} as EndpointHandlers<Protocol['app']>;

  constructor(private readonly protocol: Protocol) {}

  getState = (): PageState<Protocol> => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Replaces the handlers, also for the channel that is open. */
  setHandlers(handlers: EndpointHandlers<Protocol['app']>): void {
    Object.assign(this.handlers, handlers);
  }

  /** The web view's `ref`. */
  attachView = (view: WebPageHandle | null): void => {
    this.view = view;
  };

  /** Starts the load timeout. Call it when the web view has mounted. */
  beginLoading(): void {
    clearTimeout(this.loadTimer);
    if (!this.state.channel)
      this.loadTimer = setTimeout(this.failLoading, LOAD_TIMEOUT_MILLISECONDS);
  }

  failLoading = (): void => this.setState({ error: new AppError('page.loadFailed') });

  receiveText = (text: string): void => {
    if (text !== READY_MESSAGE) return this.state.channel?.receiveText(text);
    this.close(new AppError('page.crashed'));
    this.crashCount = 0;
    const channel = new Channel<Protocol['app'], Protocol['page']>({
      local: this.protocol.app,
      remote: this.protocol.page,
      handlers: this.handlers,
      postText: (message) => this.view?.postMessage(message),
    });
    this.setState({ channel, error: null });
  };

  handleCrash = (): void => {
    const error = new AppError('page.crashed');
    this.close(error);
    const shouldReload = ++this.crashCount <= MAX_RELOAD_COUNT;
    this.setState(
      shouldReload
        ? { channel: null, loadCount: this.state.loadCount + 1 }
        : { channel: null, error },
    );
  };

  reloadPage = (): void => {
    this.close(new AppError('cancelled'));
    this.crashCount = 0;
    this.setState({ channel: null, error: null, loadCount: this.state.loadCount + 1 });
  };

  /** Rejects the pending requests with `reason`. */
  close(reason: AppError): void {
    clearTimeout(this.loadTimer);
    this.state.channel?.close(reason);
  }

  private setState(changes: Partial<PageState<Protocol>>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of [...this.listeners]) listener();
  }
}
