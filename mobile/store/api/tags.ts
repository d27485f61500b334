/** What a write can make stale. Declared in one place, since a write in one area changes another's figures. */
export const tagTypes = [
  'Account',
  'Addresses',
  'Sessions',
  'Deletion',
  'Gifts',
  'Gift',
  'Municipalities',
  'Donations',
  'Deliveries',
  'Dashboard',
  'Deduction',
  'Simulation',
  'OutsideDonations',
  'Notifications',
  'NotificationSettings',
  'Campaigns',
  'Points',
  'Reviews',
  'Favourites',
] as const;

export type TagType = (typeof tagTypes)[number];
export type Tag = TagType | { type: TagType; id: string | number };

/** Every view of the year's total, limit and balance. */
export const balanceTags: readonly Tag[] = ['Dashboard', 'Deduction', 'Simulation'];

/** All that making, paying or cancelling a donation changes. */
export const donationTags: readonly Tag[] = [
  ...balanceTags,
  'Donations',
  'Deliveries',
  'Deletion',
  'Gift',
  'Campaigns',
  'Points',
  'Notifications',
];
