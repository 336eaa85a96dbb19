import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CartLine } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

interface ReturnPolicyRowProps {
  windowDays: number;
  items: Pick<CartLine, 'title' | 'returnsOnlyIfFaulty'>[];
}

export function ReturnPolicyRow({ windowDays, items }: ReturnPolicyRowProps): ReactElement {
  const { t } = useTranslation();
  const { localizeText, joinFacts } = useFormatters();
  const icon = <IconCircle icon="keyboard-return" />;
  const restrictedItems = items.filter(({ returnsOnlyIfFaulty }) => returnsOnlyIfFaulty);
  const window = t('returnPolicy.window', { count: windowDays });

  if (windowDays === 0) {
    return <ListRow start={icon} title={t('returnPolicy.none')} />;
  }
  if (restrictedItems.length === items.length) {
    return <ListRow start={icon} title={t('returnPolicy.onlyIfFaulty')} subtitle={window} />;
  }
  const names = joinFacts([...new Set(restrictedItems.map(({ title }) => localizeText(title)))]);
  return (
    <ListRow
      start={icon}
      title={t('returnPolicy.anyReason')}
      subtitle={
        restrictedItems.length === 0 ? window : `${window}\n${t('returnPolicy.exceptions', { names })}`
      }
    />
  );
}
