/** Joins the conditions that apply. Each is SQL source with named parameters, never a value. */
export function joinConditions(conditions: (string | false)[]): string {
  return conditions.filter((condition) => condition !== false).join(' AND ') || 'TRUE';
}

/** Converts a nullable INTEGER key to the API's string form. */
export function formatNullableId(id: number | null): string | null {
  return id === null ? null : String(id);
}

/** Binds an absent flag as NULL, for `coalesce(@flag, flag)`. */
export function encodeOptionalBoolean(value: boolean | undefined): number | null {
  return value === undefined ? null : Number(value);
}
