import helmet from 'helmet';

/** Every response carries these over mobile data, so headers that current browsers ignore or assume are off. */
export const setSecurityHeaders = helmet({
  // The site's pages replace this policy with their own.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});
