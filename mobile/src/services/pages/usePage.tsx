import { readPageHtml } from '@glowsmith/engine/channel/pageArchive';
import type { EndpointHandlers, PageProtocol } from '@glowsmith/engine/channel/protocol';
import { AppError } from '@glowsmith/engine/errors/AppError';
import type { ReactElement } from 'react';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';

import { useServices } from '~/contexts/ServicesContext';

import type { PageState } from './PageConnection';
import { PageConnection } from './PageConnection';

interface PageOptions<Protocol extends PageProtocol> {
  /** The name in the page's `page.config.ts`. It and `protocol` must not change. */
  name: string;
  protocol: Protocol;
  /** The latest handlers are called, so they need no memoization. */
  handlers: EndpointHandlers<Protocol['app']>;
  accessibilityLabel?: string;
  /** By default the view fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export interface HostedPage<Protocol extends PageProtocol> extends Omit<
  PageState<Protocol>,
  'loadCount'
> {
  /** Render it for as long as the page is needed. */
  pageView: ReactElement | null;
  reloadPage(): void;
}

/** Hosts a bundled page, and loads it again after a crash. Requests that a crash interrupts reject with `page.crashed`. */
export function usePage<Protocol extends PageProtocol>({
  name,
  protocol,
  handlers,
  accessibilityLabel,
  style = styles.page,
}: PageOptions<Protocol>): HostedPage<Protocol> {
  const { WebPage, loadBundledFile } = useServices();
  const [connection] = useState(() => new PageConnection(protocol));
  const { attachView, receiveText, handleCrash, reloadPage } = connection;
  const { channel, error, loadCount } = useSyncExternalStore(
    connection.subscribe,
    connection.getState,
  );
  const [html, setHtml] = useState<string | null>(null);

  useLayoutEffect(() => connection.setHandlers(handlers));
  useEffect(() => () => connection.close(new AppError('cancelled')), [connection]);
  useEffect(() => {
    if (html !== null) connection.beginLoading();
    else loadBundledFile(`${name}.zip`).then(readPageHtml).then(setHtml, connection.failLoading);
  }, [connection, html, loadBundledFile, loadCount, name]);

  const pageView =
    html === null || error ? null : (
      <WebPage
        key={loadCount}
        ref={attachView}
        html={html}
        accessibilityLabel={accessibilityLabel}
        style={style}
        onMessage={receiveText}
        onCrash={handleCrash}
      />
    );
  return { channel, error, pageView, reloadPage };
}

const styles = StyleSheet.create({ page: { flex: 1 } });
