import { findCardByTender } from '@tender-finder/domain/funnel';
import { type Decimal, formatMoney } from '@tender-finder/domain/numbers';
import type { Tender } from '@tender-finder/domain/tenders';
import Big from 'big.js';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button, Sheet, Text, useActionRunner, useToast } from '../../ui';
import { useCompany } from '../companies';
import { useFunnel } from '../funnel';

interface SaveBidButtonProps {
  controlNumber: string;
  /** Undefined until it loads. A tracked tender's card is enough to save. */
  tender: Tender | undefined;
  bidValue: Decimal;
}

export const SaveBidButton = observer(function SaveBidButton({
  controlNumber,
  tender,
  bidValue,
}: SaveBidButtonProps) {
  const { replica } = useCompany();
  const funnel = useFunnel();
  const runAction = useActionRunner();
  const showToast = useToast();
  const [isChoiceOpen, setIsChoiceOpen] = useState(false);
  const card = findCardByTender(funnel.cards, controlNumber);

  function announceSave(cardId: string, value: Decimal): void {
    if (!replica.isParked(cardId))
      showToast(`Proposta de ${formatMoney(value)} salva no funil`);
  }

  if (!card) {
    return (
      tender && (
        <Button
          label="Acompanhar e salvar a proposta"
          onPress={() =>
            runAction(() =>
              announceSave(funnel.trackTender(tender, { bidValue }), bidValue),
            )
          }
        />
      )
    );
  }

  const savedValue = new Big(card.bidValue ?? 0);
  const sum = savedValue.plus(bidValue).toFixed(2);
  const saveBid = (value: Decimal): void =>
    runAction(() => {
      setIsChoiceOpen(false);
      funnel.updateCard(card.id, { bidValue: value });
      announceSave(card.id, value);
    });

  return (
    <>
      <Button
        label="Salvar a proposta no funil"
        onPress={() =>
          savedValue.gt(0) ? setIsChoiceOpen(true) : saveBid(bidValue)
        }
      />
      {isChoiceOpen && (
        <Sheet
          title="Já existe uma proposta"
          onClose={() => setIsChoiceOpen(false)}
        >
          <Text>
            O cartão tem {formatMoney(savedValue)}. Se este cálculo é de outro
            item da mesma licitação, some os dois.
          </Text>
          <Button
            label={`Substituir por ${formatMoney(bidValue)}`}
            onPress={() => saveBid(bidValue)}
          />
          <Button
            variant="secondary"
            label={`Somar: ${formatMoney(sum)}`}
            onPress={() => saveBid(sum)}
          />
        </Sheet>
      )}
    </>
  );
});
