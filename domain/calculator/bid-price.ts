import Big, { type BigConstructor, type BigSource } from 'big.js';
import type { Decimal } from '../numbers';
import type { CalculatorInput } from './calculator-input';

const MONEY_PLACES = 2;

/** Portals take unit prices with two or four decimal places. */
export type UnitPricePlaces = 2 | 4;

export interface BidPrice {
  total: Decimal;
  unitPrice: Decimal;
  /** The rounded unit price times the quantity: the amount that a portal registers. */
  bidValue: Decimal;
  /** The lowest unit price that makes no loss. */
  breakEvenUnitPrice: Decimal;
}

/** The parts of a revenue. The five amounts add up to it exactly. */
export interface RevenueSplit {
  productCost: Decimal;
  freight: Decimal;
  overhead: Decimal;
  taxes: Decimal;
  /** Negative for a loss. */
  netProfit: Decimal;
  /** Net profit as a share of the revenue; null when the revenue is zero. */
  netProfitPct: Decimal | null;
}

function toFraction(percent: Decimal): Big {
  return new Big(percent).times('0.01');
}

function roundMoney(amount: Big): Decimal {
  return amount.toFixed(MONEY_PLACES, Big.roundHalfUp);
}

/** A constructor whose quotients are rounded to integers. */
function createIntegerBig(roundingMode: number): BigConstructor {
  return Object.assign(Big(), { DP: 0, RM: roundingMode });
}

// Made once: a constructor for each division doubles the time to price a sheet.
const HalfUpBig = createIntegerBig(Big.roundHalfUp);
const RoundUpBig = createIntegerBig(Big.roundUp);

/** Rounds the exact quotient once. A plain `div` would first round it to 20 places. */
function divideRounded(
  dividend: BigSource,
  divisor: BigSource,
  places: number,
  RoundingBig: BigConstructor = HalfUpBig,
): Decimal {
  const scaledQuotient = new RoundingBig(dividend)
    .times(`1e${places}`)
    .div(divisor);
  return scaledQuotient.times(`1e-${places}`).toFixed(places);
}

export function calculateBidValue(
  unitPrice: Decimal,
  quantity: Decimal,
): Decimal {
  return roundMoney(new Big(unitPrice).times(quantity));
}

/** (unitCost × quantity + freight) × (1 + overhead) × (1 + margin) ÷ (1 − tax) */
export function calculateBidPrice(
  input: CalculatorInput,
  unitPricePlaces: UnitPricePlaces = 2,
): BidPrice {
  const fullCost = new Big(input.unitCost)
    .times(input.quantity)
    .plus(input.freight)
    .times(toFraction(input.overheadPct).plus(1));
  const netRevenue = fullCost.times(toFraction(input.marginPct).plus(1));
  const untaxedShare = new Big(1).minus(toFraction(input.taxPct));
  const unitDivisor = untaxedShare.times(input.quantity);
  const unitPrice = divideRounded(netRevenue, unitDivisor, unitPricePlaces);
  return {
    total: divideRounded(netRevenue, untaxedShare, MONEY_PLACES),
    unitPrice,
    bidValue: calculateBidValue(unitPrice, input.quantity),
    breakEvenUnitPrice: divideRounded(
      fullCost,
      unitDivisor,
      unitPricePlaces,
      RoundUpBig,
    ),
  };
}

export function splitRevenue(
  input: Omit<CalculatorInput, 'marginPct'>,
  revenue: Decimal,
): RevenueSplit {
  const productCost = new Big(input.unitCost).times(input.quantity);
  const expenses = {
    productCost: roundMoney(productCost),
    freight: roundMoney(new Big(input.freight)),
    overhead: roundMoney(
      productCost.plus(input.freight).times(toFraction(input.overheadPct)),
    ),
    taxes: roundMoney(toFraction(input.taxPct).times(revenue)),
  };
  const netProfit = Object.values(expenses).reduce(
    (remainder, expense) => remainder.minus(expense),
    new Big(revenue),
  );
  return {
    ...expenses,
    netProfit: roundMoney(netProfit),
    netProfitPct: new Big(revenue).eq(0)
      ? null
      : divideRounded(netProfit.times(100), revenue, 1),
  };
}
