// The importer and the operator API share these, so the console can save any product that was imported.
export const MAX_TITLE_LENGTH = 500;
export const MAX_DESCRIPTION_LENGTH = 100_000;
export const MAX_LABEL_LENGTH = 255;
export const MAX_ATTRIBUTE_VALUE_LENGTH = 10_000;
export const MAX_IMAGE_COUNT = 250;
export const MAX_VARIANT_COUNT = 2048;
export const MAX_STOCK = 1_000_000_000;
export const MAX_WEIGHT_GRAMS = 10_000_000;
