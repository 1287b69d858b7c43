import {
  formatPlanPeriod,
  getSavingsPercent,
  type Plan,
  PLAN_NAMES,
  planSchema,
} from '@tender-finder/domain/billing';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import type { PlanOffer } from '../../platform/purchases/billing';
import {
  Column,
  createStyles,
  Icon,
  RADIUS,
  Row,
  Text,
  Touchable,
} from '../../ui';

interface PlanPickerProps {
  offers: PlanOffer[];
  selectedPlan: Plan | undefined;
  currentPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({
  offers,
  selectedPlan,
  currentPlan,
  onSelect,
}: PlanPickerProps): ReactElement {
  const styles = useStyles();
  const monthlyPrice = offers.find(({ plan }) => plan === 'm1')?.price;
  const sortedOffers = planSchema.options.flatMap((plan) =>
    offers.filter((offer) => offer.plan === plan),
  );

  function getTagLabel({ plan, price }: PlanOffer): string | undefined {
    if (plan === currentPlan) return 'Plano atual';
    const savingsPercent =
      price && monthlyPrice ? getSavingsPercent(plan, price, monthlyPrice) : 0;
    return savingsPercent > 0 ? `Economize ${savingsPercent}%` : undefined;
  }

  return (
    <Column gap={8} role="radiogroup" aria-label="Planos">
      {sortedOffers.map((offer) => {
        const { plan, displayPrice } = offer;
        const isSelected = plan === selectedPlan;
        const tagLabel = getTagLabel(offer);
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              source={isSelected ? CircleDot : Circle}
              size={22}
              color={isSelected ? 'primary' : 'inputBorder'}
            />
            <Column gap={0} grow>
              <Row justify="space-between" wrap>
                <Text variant="strong">{PLAN_NAMES[plan]}</Text>
                <Text variant="title">{displayPrice}</Text>
              </Row>
              <Row justify="space-between" wrap>
                <Text variant="caption" color="muted">
                  Cobrado a cada {formatPlanPeriod(plan)}
                </Text>
                {tagLabel && (
                  <Text variant="label" color="success">
                    {tagLabel}
                  </Text>
                )}
              </Row>
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
}));
