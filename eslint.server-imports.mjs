/** The server's features by domain, both from the bottom up. A feature imports only those listed before it. */
const FEATURES_BY_DOMAIN = {
  trust: ['screening', 'cases', 'policies'],
  accounts: ['settings', 'users', 'second-factors', 'auth', 'body-profiles'],
  platform: ['media', 'notifications', 'audit', 'idempotency'],
  catalog: [
    'search-index',
    'labels',
    'categories',
    'stores',
    'inventory',
    'products',
    'product-images',
    'product-writer',
    'size-guides',
    'supplier-values',
    'store-pricing',
    'operator-products',
    'imports',
    'translation-drafts',
  ],
  discovery: ['search', 'image-search', 'feed', 'assistant', 'wishlist', 'store-follows'],
  sales: [
    'totals',
    'delivery',
    'addresses',
    'cart',
    'coupons',
    'invoices',
    'couriers',
    'payments',
    'returns',
    'orders',
    'invoice-pdfs',
    'sales-entries',
    'return-events',
    'order-status',
    'order-changes',
    'purchasing',
    'phone-history',
    'order-limits',
    'checkout',
    'fulfilment',
    'return-handling',
  ],
  community: [
    'profiles',
    'moderation-notices',
    'posts',
    'comments',
    'reviews',
    'moderation',
    'tickets',
    'product-requests',
  ],
  finance: ['settlements', 'courier-accounts', 'sales-reports'],
  sellers: [
    'submissions',
    'takedowns',
    'seller-products',
    'seller-lines',
    'earnings',
    'seller-accounts',
    'applications',
  ],
  admin: [
    'shopper-accounts',
    'account-deletion',
    'account-contacts',
    'operator-notes',
    'broadcasts',
    'failed-jobs',
    'dashboard',
    'health',
  ],
  site: ['layout', 'pages', 'app-links'],
};

const features = Object.entries(FEATURES_BY_DOMAIN).flatMap(([domain, names]) =>
  names.map((name) => ({ domain, name })),
);

// An import's stages are directories of one feature, and follow the same rule.
const IMPORT_STAGES = ['sheets', 'formats', 'parsing', 'planning'].map((name) => ({
  domain: 'catalog/imports',
  name,
}));
const importsIndex = features.findIndex(({ name }) => name === 'imports');

export const devImportPattern = { regex: '/dev/', message: 'Production code must not import from dev/.' };

/** Matches an import of any feature but allowedFeatures, written `#api/domain/name/` or `../name/`. */
function createFeaturePattern(allowedFeatures) {
  const allowedPrefixes = allowedFeatures.flatMap(({ domain, name }) => [
    `#api/${domain}/${name}/`,
    `\\.\\./${name}/`,
  ]);
  return {
    regex: `^${allowedPrefixes.map((prefix) => `(?!${prefix})`).join('')}(#api|\\.\\./[^/]+)/`,
    message: 'A feature imports only those listed before it in eslint.server-imports.mjs.',
  };
}

function restrictImports(files, pattern) {
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImportPattern, pattern] }] },
  };
}

export const serverImportRules = [
  restrictImports('server/src/{http,merging,database,jobs,workers,text}/**', {
    regex: '(^#|/)api/',
    message: 'Infrastructure imports no feature. Pass the dependency in from app.ts.',
  }),
  // A feature that is not listed can neither import another nor be imported.
  restrictImports('server/src/api/*/*/**', createFeaturePattern([])),
  ...features.map(({ domain, name }, index) =>
    restrictImports(`server/src/api/${domain}/${name}/**`, createFeaturePattern(features.slice(0, index))),
  ),
  ...IMPORT_STAGES.map(({ domain, name }, index) =>
    restrictImports(
      `server/src/api/${domain}/${name}/**`,
      createFeaturePattern([...features.slice(0, importsIndex), ...IMPORT_STAGES.slice(0, index)]),
    ),
  ),
  {
    files: ['server/src/**/*.repository.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^#http/|\\.(service|routes)\\.js$',
              message: 'A repository imports no service, route or http/ module.',
            },
          ],
        },
      ],
    },
  },
];
