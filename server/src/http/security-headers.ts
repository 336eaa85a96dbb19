import helmet from 'helmet';

/** Every response carries these over mobile data, so headers that current browsers ignore or assume are off. */
export const setSecurityHeaders = helmet({
  // The share page is the API's only document. It has images and an inline style sheet, but no script.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      baseUri: "'none'",
      formAction: "'none'",
      frameAncestors: "'none'",
      imgSrc: "'self'",
      styleSrc: "'unsafe-inline'",
    },
  },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});
