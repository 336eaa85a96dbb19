import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import type { Category } from 'wislet-client/types';
import { useCategoriesQuery } from '../../api/queries';
import { Columns } from '../../components/Columns';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { StatusChip } from '../../components/StatusChip';
import { getListPath } from '../../domain/paths';
import { CategoryDialogButton } from './CategoryDialogButton';

function CategoryRow({ category }: { category: Category }): ReactElement {
  const isRoot = category.parentId === null;

  return (
    <Stack
      direction="row"
      spacing={1.5}
      sx={{
        alignItems: 'center',
        paddingBlock: isRoot ? 1.5 : 0.75,
        borderTop: isRoot ? 0 : 1,
        borderColor: 'divider',
      }}
    >
      <Link
        to={getListPath('products', { categoryId: category.id })}
        variant={isRoot ? 'h2' : 'body1'}
        color="textPrimary"
      >
        {category.name.en}
      </Link>
      <Typography dir="rtl" color="textSecondary">
        {category.name.ar}
      </Typography>
      <Box sx={{ flex: 1 }} />
      {category.returnsOnlyIfFaulty && <StatusChip label="Limited returns" tone="warning" />}
      {category.sizeSupported && <StatusChip label="Find my size" tone="primary" />}
      <CategoryDialogButton category={category} />
    </Stack>
  );
}

export function CategoryListPage(): ReactElement {
  const categoriesQuery = useCategoriesQuery();

  return (
    <Page title="Categories" actions={<CategoryDialogButton />}>
      <QueryBoundary query={categoriesQuery}>
        {(categories) => (
          <Columns>
            {categories
              .filter(({ parentId }) => parentId === null)
              .map((root) => (
                <Card key={root.id} sx={{ padding: '4px 12px 4px 20px' }}>
                  {categories
                    .filter(({ id, parentId }) => (parentId ?? id) === root.id)
                    .map((category) => (
                      <CategoryRow key={category.id} category={category} />
                    ))}
                </Card>
              ))}
          </Columns>
        )}
      </QueryBoundary>
    </Page>
  );
}
