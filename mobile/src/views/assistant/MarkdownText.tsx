import type { MarkedToken, Token } from 'marked';
import { lexer } from 'marked';
import type { ReactElement, ReactNode } from 'react';
import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { CodeSample } from '~/components/CodeSample';

function renderTokens(
  tokens: readonly Token[],
  renderToken: (token: MarkedToken) => ReactNode,
): ReactNode {
  return tokens.map((token, index) => (
    <Fragment key={index}>{renderToken(token as MarkedToken)}</Fragment>
  ));
}

/** Links, images and HTML are shown as their source text, so that a reply cannot load or open anything. */
function renderInlineToken(token: MarkedToken): ReactNode {
  switch (token.type) {
    case 'strong':
    case 'em':
      return <AppText variant="label">{renderTokens(token.tokens, renderInlineToken)}</AppText>;
    case 'codespan':
      return (
        <AppText variant="mono" color="accent">
          {token.text}
        </AppText>
      );
    case 'escape':
      return token.text;
    default:
      return token.raw;
  }
}

function renderBlockToken(token: MarkedToken): ReactNode {
  switch (token.type) {
    case 'space':
      return null;
    case 'code':
      return <CodeSample code={token.text} />;
    case 'table':
      return <CodeSample code={token.raw.trim()} />;
    case 'list':
      return token.items.map((item, index) => (
        <View key={index} style={styles.listItem}>
          <AppText color="mutedText">
            {token.ordered ? `${Number(token.start) + index}.` : '•'}
          </AppText>
          <View style={[styles.blocks, styles.fill]}>
            {renderTokens(item.tokens, renderBlockToken)}
          </View>
        </View>
      ));
    case 'heading':
    case 'paragraph':
    case 'text':
      return (
        <AppText variant={token.type === 'heading' ? 'heading' : 'body'} selectable>
          {renderTokens(token.tokens ?? [], renderInlineToken)}
        </AppText>
      );
    default:
      return <AppText selectable>{token.raw.trim()}</AppText>;
  }
}

export function MarkdownText({ text }: { text: string }): ReactElement {
  const tokens = useMemo(() => lexer(text), [text]);
  return <View style={styles.blocks}>{renderTokens(tokens, renderBlockToken)}</View>;
}

const styles = StyleSheet.create({
  blocks: { gap: 8 },
  listItem: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
});
