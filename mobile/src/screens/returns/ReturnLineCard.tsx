import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExchangeOptions, OrderLine, ReturnReason } from 'wislet-client/types';
import { useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { Card, Row } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { QuantityStepper } from '../../components/ui/QuantityStepper';
import { Touchable } from '../../components/ui/Touchable';
import { listOfferedVariants, type LineChoice } from '../../domain/returns';
import { useFormatters } from '../../i18n/useFormatters';

interface ReturnLineCardProps {
  line: OrderLine;
  variants: ExchangeOptions['variants'];
  reason: ReturnReason | null;
  choice: LineChoice;
  onChange: (choice: LineChoice) => void;
}

function RemedyChips({ line, variants, reason, choice, onChange }: ReturnLineCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { joinFacts, listOptionValues } = useFormatters();
  const { quantity, exchangeVariantId } = choice;
  const offeredVariants = listOfferedVariants(line, variants, choice, reason);
  if (offeredVariants.length === 0 && exchangeVariantId === undefined) {
    return null;
  }

  return (
    <>
      <AppText variant="captionStrong" color="textMuted">
        {t('returns.remedy')}
      </AppText>
      <Row gap="sm" isWrapping>
        <Chip
          label={t('returns.refund')}
          icon="cash-refund"
          isSelected={exchangeVariantId === undefined}
          onPress={() => onChange({ quantity })}
        />
        {offeredVariants.map(({ variantId, options }) => (
          <Chip
            key={variantId}
            label={
              variantId === line.variantId ? t('returns.sameItem') : joinFacts(listOptionValues(options))
            }
            isSelected={variantId === exchangeVariantId}
            onPress={() => onChange({ quantity, exchangeVariantId: variantId })}
          />
        ))}
      </Row>
    </>
  );
}

export function ReturnLineCard(props: ReturnLineCardProps): ReactElement {
  const { line, choice, onChange } = props;
  const { t } = useTranslation();
  const { joinFacts, listOptionValues, formatPrice } = useFormatters();
  const { fullName } = useProductNames()(line);
  const isChosen = choice.quantity > 0;
  const facts = joinFacts([...listOptionValues(line.options), formatPrice(line.unitPriceUsd)]);

  return (
    <Card gap="sm">
      <Touchable
        role="checkbox"
        label={fullName}
        accessibilityHint={facts}
        aria-checked={isChosen}
        onPress={() => onChange({ quantity: isChosen ? 0 : 1 })}
      >
        <ListRow
          start={<Thumbnail url={line.imageUrl} />}
          title={fullName}
          subtitle={line.returnsOnlyIfFaulty ? `${facts}\n${t('returnPolicy.onlyIfFaulty')}` : facts}
          end={
            <Icon
              name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isChosen ? 'primary' : 'borderStrong'}
            />
          }
        />
      </Touchable>
      {isChosen && Math.max(line.returnableQty, choice.quantity) > 1 && (
        <Row>
          <AppText color="textMuted" isFlexible>
            {t('returns.howMany', { total: line.returnableQty })}
          </AppText>
          <QuantityStepper
            quantity={choice.quantity}
            maxQuantity={line.returnableQty}
            onChange={(quantity) => onChange({ ...choice, quantity })}
          />
        </Row>
      )}
      {isChosen && <RemedyChips {...props} />}
    </Card>
  );
}
