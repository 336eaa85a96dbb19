import type { PolicyName } from 'wislet-client/types';

const BUSINESS_HINT = 'The business details from Settings appear above this text.';

export const POLICY_PAGES: { name: PolicyName; title: string; path: string; hint: string }[] = [
  { name: 'privacy', title: 'Privacy', path: '/privacy', hint: BUSINESS_HINT },
  {
    name: 'terms',
    title: 'Terms',
    path: '/terms',
    hint: 'Shoppers accept the latest version when they sign in or order.',
  },
  {
    name: 'returns',
    title: 'Returns',
    path: '/returns-policy',
    hint: 'The return window and the restricted categories appear above this text.',
  },
  { name: 'contact', title: 'Contact', path: '/contact', hint: BUSINESS_HINT },
];
