import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/ui/Icon';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useSuggestionsQuery } from '../../queries/search';

export function SuggestionList({
  text,
  onSelect,
}: {
  text: string;
  onSelect: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const suggestions = useSuggestionsQuery(text).data?.filter((suggestion) => suggestion !== text) ?? [];

  return (
    <ScrollContent>
      <Card gap="xs">
        <LinkRow
          title={t('search.searchFor', { text })}
          titleColor="primary"
          start={<Icon name="magnify" color="primary" />}
          onPress={() => onSelect(text)}
        />
        {suggestions.map((suggestion) => (
          <LinkRow
            key={suggestion}
            title={suggestion}
            start={<Icon name="magnify" color="textMuted" />}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </Card>
    </ScrollContent>
  );
}
