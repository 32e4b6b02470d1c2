export const CONNECTOR_PORT = 8765;

/** The entry that MCP clients take in their configuration file. */
export function createClientConfiguration(origin: string, token: string): object {
  return {
    mcpServers: {
      glowsmith: {
        type: 'http',
        url: `${origin}/mcp`,
        headers: { Authorization: `Bearer ${token}` },
      },
    },
  };
}

/** A command that pairs, and prints the token and the client configuration. */
export function createPairingCommand(origin: string, code: string): string {
  return `curl -s -d code=${code} ${origin}/pair`;
}
