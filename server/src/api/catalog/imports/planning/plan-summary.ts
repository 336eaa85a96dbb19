import {
  calculatePriceCents,
  type ProductValues,
  type VariantValues,
} from '#api/catalog/supplier-values/supplier-values.js';
import type { ValueChange } from '#api/catalog/supplier-values/supplier-values.schema.js';
import { describeDifferences, formatVariantName } from '#api/catalog/supplier-values/value-differences.js';
import { convertCentsToUsd, formatCents } from '#money.js';
import type { ImportReport } from '../catalog-import.schema.js';
import type { ImportWarnings } from './import-warnings.js';
import { addPlanToChanges, NO_CHANGES, type ProductPlan, type VariantPlan } from './plan.js';

const SAMPLE_PRODUCT_COUNT = 5;
const MAX_LISTED_CHANGE_COUNT = 500;

type Difference = Omit<ValueChange, 'productId' | 'productTitle'>;

function nameVariant({ result }: VariantPlan, differences: Omit<Difference, 'variantName'>[]): Difference[] {
  return differences.map((difference) => ({ ...difference, variantName: formatVariantName(result.options) }));
}

function listVariantChanges(plan: VariantPlan): Difference[] {
  const { stored, result, stock } = plan;
  return nameVariant(
    plan,
    stored === undefined
      ? [{ field: 'active', oldValue: '', newValue: `New, at ${formatCents(result.price.priceCents)}` }]
      : describeDifferences<keyof VariantValues | 'stock'>(
          { ...stored.values, stock: stored.stock },
          { ...result, stock },
        ),
  );
}

function listVariantConflicts(plan: VariantPlan): Difference[] {
  return nameVariant(
    plan,
    describeDifferences(plan.result, plan.supplierVariant?.values ?? plan.result, plan.conflicts),
  );
}

/** Sums up the plans of a preview. */
export class PlanSummary {
  changes = NO_CHANGES;
  private readonly sampleProducts: ImportReport['sampleProducts'] = [];
  // Stock changes every week for most variants, so it is listed after everything else.
  private readonly lists = {
    values: { count: 0, items: [] as ValueChange[] },
    stock: { count: 0, items: [] as ValueChange[] },
    keptEdits: { count: 0, items: [] as ValueChange[] },
  };

  constructor(
    private readonly warnings: ImportWarnings,
    private readonly now: string,
  ) {}

  addPlan(plan: ProductPlan): void {
    const { stored, result, supplierValues = result, conflicts, variants } = plan;
    const productTitle = result.titleEn || result.titleAr;
    this.changes = addPlanToChanges(this.changes, plan);
    this.addSample(productTitle, plan);
    variants.forEach((variant) => this.warnings.checkVariant(productTitle, variant));
    if (stored === undefined) {
      return;
    }
    const subject = { productId: stored.id, productTitle, variantName: '' };
    for (const change of [
      ...describeDifferences<keyof ProductValues>(stored.values, result),
      ...variants.flatMap(listVariantChanges),
    ]) {
      this.addChange(change.field === 'stock' ? 'stock' : 'values', { ...subject, ...change });
    }
    for (const conflict of [
      ...describeDifferences(result, supplierValues, conflicts),
      ...variants.flatMap(listVariantConflicts),
    ]) {
      this.addChange('keptEdits', { ...subject, ...conflict });
    }
  }

  buildReport(): Pick<
    ImportReport,
    'sampleProducts' | 'valueChangeCount' | 'valueChanges' | 'keptEditCount' | 'keptEdits' | 'warnings'
  > {
    const { values, stock, keptEdits } = this.lists;
    return {
      sampleProducts: this.sampleProducts,
      valueChangeCount: values.count + stock.count,
      valueChanges: [...values.items, ...stock.items].slice(0, MAX_LISTED_CHANGE_COUNT),
      keptEditCount: keptEdits.count,
      keptEdits: keptEdits.items,
      warnings: this.warnings.listWarnings(),
    };
  }

  private addChange(listName: keyof PlanSummary['lists'], change: ValueChange): void {
    const list = this.lists[listName];
    if (list.count++ < MAX_LISTED_CHANGE_COUNT) {
      list.items.push(change);
    }
  }

  private addSample(title: string, { result, variants }: ProductPlan): void {
    const activeVariants = variants.map((variant) => variant.result).filter(({ active }) => active);
    if (this.sampleProducts.length < SAMPLE_PRODUCT_COUNT && activeVariants.length > 0) {
      const prices = activeVariants.map((values) => calculatePriceCents(values, this.now));
      this.sampleProducts.push({
        title,
        categoryId: result.categoryId,
        priceUsd: convertCentsToUsd(Math.min(...prices)),
        variantCount: prices.length,
      });
    }
  }
}
