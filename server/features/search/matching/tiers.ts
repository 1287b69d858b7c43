/** Relevance, best first. */
export const TIERS = {
  objectNamed: 0,
  objectDescribed: 1,
  itemNamed: 2,
  itemDescribed: 3,
  mention: 4,
} as const;
