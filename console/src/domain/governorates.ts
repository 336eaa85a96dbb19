import type { Governorate } from 'wislet-client/types';

export const GOVERNORATE_NAMES: Record<Governorate, string> = {
  akkar: 'Akkar',
  baalbek_hermel: 'Baalbek-Hermel',
  beirut: 'Beirut',
  beqaa: 'Beqaa',
  mount_lebanon: 'Mount Lebanon',
  nabatieh: 'Nabatieh',
  north: 'North',
  south: 'South',
};

export const GOVERNORATE_CHOICES = Object.entries(GOVERNORATE_NAMES).map(([id, name]) => ({ id, name }));
