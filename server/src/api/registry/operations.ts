import type { Route } from '../../http/route.js';
import type { JobDefinition } from '../../jobs/job.js';
import { cleanUpCatalogImportJob, runCatalogImportJob } from '../catalog-import/catalog-import.jobs.js';
import { catalogImportRoutes } from '../catalog-import/catalog-import.routes.js';
import { republishCategoryProductsJob } from '../categories/categories.jobs.js';
import { operatorCategoryRoutes } from '../categories/operator-categories.routes.js';
import { dashboardRoutes } from '../dashboard/dashboard.routes.js';
import { invoiceRoutes } from '../invoices/invoices.routes.js';
import { operatorProductRoutes } from '../products/operator-products.routes.js';
import { downloadProductImageJob } from '../products/product-images.jobs.js';
import { operatorStoreRoutes } from '../stores/operator-stores.routes.js';

export const operationsRoutes: Route[] = [
  ...invoiceRoutes,
  ...dashboardRoutes,
  ...operatorProductRoutes,
  ...operatorStoreRoutes,
  ...operatorCategoryRoutes,
  ...catalogImportRoutes,
];

export const operationsJobs: JobDefinition[] = [
  runCatalogImportJob,
  cleanUpCatalogImportJob,
  downloadProductImageJob,
  republishCategoryProductsJob,
];
