function getListingPath(listingId: string): string {
  return `/assets/${encodeURIComponent(listingId)}`;
}

export const ENDPOINTS = {
  requestCode: '/auth/code',
  verifyCode: '/auth/verify',
  account: '/me',
  ownListings: '/me/assets',
  purchases: '/me/purchases',
  storeSettings: '/store/settings',
  listings: '/assets',
  listing: getListingPath,
  purchase: (listingId: string): string => `${getListingPath(listingId)}/purchase`,
  listingFile: (listingId: string): string => `${getListingPath(listingId)}/file`,
  chat: '/ai/chat',
};
