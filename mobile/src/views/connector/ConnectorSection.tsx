import {
  createClientConfiguration,
  createPairingCommand,
} from '@glowsmith/engine/connector/clientConfiguration';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Switch } from '~/atoms/Switch';
import { CodeSample } from '~/components/CodeSample';
import { ListRow } from '~/components/ListRow';
import { Section } from '~/components/Section';
import type { ConnectorStatus } from '~/contexts/ConnectorContext';
import { useConnector } from '~/contexts/ConnectorContext';
import { useTranslator } from '~/hooks/useTranslator';
import { connectorMessages } from '~/locales/connector';

export function ConnectorSection(): ReactElement {
  const translate = useTranslator(connectorMessages);
  const { status, setEnabled } = useConnector();
  return (
    <Section title={translate('connector')}>
      <Card isFlush>
        <ListRow
          icon="plug"
          title={translate('enable')}
          subtitle={translate('enableHint')}
          trailing={
            <Switch
              accessibilityLabel={translate('enable')}
              value={!!status}
              onChange={setEnabled}
            />
          }
        />
        {status && <PairingDetails {...status} />}
      </Card>
    </Section>
  );
}

function PairingDetails({ origin, code, token }: ConnectorStatus): ReactElement {
  const translate = useTranslator(connectorMessages);
  const pairingCommand = createPairingCommand(origin, code);
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <View style={styles.facts}>
          <AppText variant="caption" color="mutedText">
            {translate('address')}
          </AppText>
          <AppText variant="mono" selectable>
            {origin}/mcp
          </AppText>
          {!token && (
            <AppText variant="caption" color="mutedText">
              {translate('pairingCode')}
            </AppText>
          )}
          {!token && (
            <AppText variant="mono" color="accent" selectable style={styles.code}>
              {code}
            </AppText>
          )}
        </View>
        {!token && <QRCode value={pairingCommand} size={112} quietZone={8} />}
      </View>
      <AppText variant="caption" color={token ? 'success' : 'mutedText'}>
        {translate(token ? 'paired' : 'pairingHint')}
      </AppText>
      <CodeSample
        code={
          token ? JSON.stringify(createClientConfiguration(origin, token), null, 2) : pairingCommand
        }
      />
      <AppText variant="caption" color="mutedText">
        {translate('idleHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 10, padding: 14, paddingTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  facts: { flex: 1, gap: 2 },
  code: { fontSize: 28, lineHeight: 36, letterSpacing: 3 },
});
