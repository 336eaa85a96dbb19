import type { Store } from '#api/catalog/stores/stores.schema.js';
import { calculatePriceCents } from '#api/catalog/supplier-values/supplier-values.js';
import { formatVariantName } from '#api/catalog/supplier-values/value-differences.js';
import { formatCents } from '#money.js';
import type { ImportWarning } from '../catalog-import.schema.js';
import type { Table } from '../parsing/locate-table.js';
import type { PlanSettings, VariantPlan } from './plan.js';

const MAX_PRICE_CHANGE_PERCENT = 30;
const USUAL_PRICE_CENTS = { min: 25, max: 1_000_000 };
const MAX_WEIGHT_KG = 30;
const MAX_EXAMPLE_COUNT = 20;

type WarningKind = ImportWarning['kind'];

/** Collects what an operator should check before starting the import. */
export class ImportWarnings {
  private readonly warningsByKind = new Map<WarningKind, ImportWarning>();

  constructor(private readonly settings: PlanSettings) {}

  listWarnings(): ImportWarning[] {
    return [...this.warningsByKind.values()];
  }

  checkStore(store: Store | undefined): void {
    const { priceMultiplier, storePricing } = this.settings.options;
    if ((storePricing?.priceMultiplier ?? priceMultiplier) !== priceMultiplier) {
      this.addWarning(
        'multiplier_change',
        `The store's multiplier changes from ${String(storePricing?.priceMultiplier)} to ${priceMultiplier}. Products that the file lacks keep their prices.`,
      );
    }
    if ((store?.maxLeadTimeDays ?? null) === null) {
      this.addWarning('no_lead_time', 'The store has no lead time, so shoppers get no arrival date.');
    }
  }

  checkTable({ header, format, ignoredSheetNames }: Table): void {
    const { currency = 'USD' } = header.numberStyle;
    if (currency !== 'USD' && this.settings.options.priceMultiplier === 1) {
      this.addWarning(
        'currency',
        `Prices are in ${currency}, and a multiplier of 1 charges them as US dollars.`,
      );
    }
    const readIndexes = new Set(
      format.sheetColumns
        ? Object.values(format.sheetColumns).map((column) => header.findIndex(column))
        : header.names.keys(),
    );
    for (const name of header.names.filter((name, index) => name.trim() !== '' && !readIndexes.has(index))) {
      this.addWarning('ignored_column', 'These columns are not imported.', name);
    }
    for (const name of ignoredSheetNames) {
      this.addWarning('ignored_sheet', 'These worksheets are not imported.', name);
    }
  }

  checkVariant(productTitle: string, { stored, result, isAssumed }: VariantPlan): void {
    const { options, now } = this.settings;
    const name = [productTitle, formatVariantName(result.options)].filter(Boolean).join(', ');
    const oldCents = stored && calculatePriceCents(stored.values, now);
    const newCents = calculatePriceCents(result, now);
    if (oldCents !== undefined && 100 * Math.abs(newCents - oldCents) > MAX_PRICE_CHANGE_PERCENT * oldCents) {
      this.addWarning(
        'price_change',
        `The price moves by more than ${MAX_PRICE_CHANGE_PERCENT}%.`,
        `${name}: ${formatCents(oldCents)} → ${formatCents(newCents)}`,
      );
    }
    if (oldCents === undefined && (newCents < USUAL_PRICE_CENTS.min || newCents > USUAL_PRICE_CENTS.max)) {
      this.addWarning(
        'unusual_price',
        'The price is unusually low or high. Check its currency.',
        `${name}: ${formatCents(newCents)}`,
      );
    }
    const weightKg = (result.weightGrams ?? 0) / 1000;
    if (result.active && weightKg > MAX_WEIGHT_KG) {
      this.addWarning(
        'heavy_weight',
        `The weight is over ${MAX_WEIGHT_KG} kg, and delivery is charged by it.`,
        `${name}: ${weightKg} kg`,
      );
    }
    if (isAssumed) {
      this.addWarning(
        'assumed_stock',
        `The file gives no stock quantity, so ${options.defaultStock} is assumed.`,
        name,
      );
    }
  }

  private addWarning(kind: WarningKind, message: string, example?: string): void {
    const warning = this.warningsByKind.get(kind) ?? { kind, message, count: 0, examples: [] };
    this.warningsByKind.set(kind, warning);
    warning.count++;
    if (example !== undefined && warning.examples.length < MAX_EXAMPLE_COUNT) {
      warning.examples.push(example);
    }
  }
}
