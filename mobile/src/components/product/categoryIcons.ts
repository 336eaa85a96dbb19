import type { IconName } from '../ui/Icon';

const ICONS_BY_ROOT_CATEGORY_ID: Record<string, IconName> = {
  fashion: 'tshirt-crew-outline',
  accessories: 'purse-outline',
  electronics: 'headphones',
  home: 'sofa-outline',
  beauty: 'lipstick',
  lifestyle: 'bike',
};

export function getCategoryIcon(categoryId: string): IconName {
  return ICONS_BY_ROOT_CATEGORY_ID[categoryId] ?? 'shape-outline';
}
