/** The colours that the model maker and the sprite editor offer first. */
export const DEFAULT_PALETTE = [
  '#7C5CFF',
  '#4D9BFF',
  '#5FE3F0',
  '#6FCF6B',
  '#FFC83D',
  '#FF8A3D',
  '#F2495C',
  '#FF8FB8',
  '#FFFFFF',
  '#A9B7C6',
  '#566478',
  '#1B2233',
  '#FFD9B0',
  '#A9714B',
  '#5E3B2A',
  '#2E7D5B',
];
