/** Sign in with either address. `npm run dev` prints the code. */
export const TEST_ACCOUNTS = {
  publisher: { email: 'publisher@glowsmith.test', displayName: 'Glowsmith' },
  shopper: { email: 'shopper@glowsmith.test', displayName: 'Sam Shopper' },
} as const;
