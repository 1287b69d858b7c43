import { isLineOffered, renderProposal } from '@tender-finder/domain/bids';
import {
  legalDetailsEntity,
  listMissingDetails,
} from '@tender-finder/domain/declarations';
import { formatCount } from '@tender-finder/domain/numbers';
import { toBrasiliaDate } from '@tender-finder/domain/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Signature from 'lucide-react-native/icons/signature';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../../platform/navigation';
import { useNow } from '../../../platform/use-now';
import { Button, ListCard, ListRow, Screen } from '../../../ui';
import { useCompany } from '../../companies';
import { PrintActions } from '../../declarations';
import { BidGate } from '../bid-gate';
import type { BidStore } from '../bid-store';
import { DocumentSection } from './document-section';
import { ProposalSummary } from './proposal-summary';
import { SpreadsheetSection } from './spreadsheet-section';
import { TermsSheet } from './terms-sheet';

const TITLE = 'Proposta';

const ProposalFooter = observer(function ProposalFooter({
  store: { tender, sheet, lines },
}: {
  store: BidStore;
}) {
  const navigation = useAppNavigation();
  const { company, replica } = useCompany();
  const date = toBrasiliaDate(useNow());
  const details = replica.getSingleton(legalDetailsEntity);

  if (listMissingDetails(details, ['representative']).length > 0)
    return (
      <Button
        label="Preencher dados para imprimir"
        onPress={() => navigation.navigate('LegalDetails')}
      />
    );
  return (
    <PrintActions
      printable={renderProposal(
        { company, details, tender, date },
        sheet,
        lines,
      )}
    />
  );
});

const Proposal = observer(function Proposal({ store }: { store: BidStore }) {
  const navigation = useAppNavigation();
  const { replica } = useCompany();
  const [isTermsOpen, setIsTermsOpen] = useState(false);
  const { representativeName } = replica.getSingleton(legalDetailsEntity);
  const { validityDays, terms } = store.sheet;
  const hasOffer = store.lines.some(isLineOffered);

  return (
    <Screen title={TITLE} footer={hasOffer && <ProposalFooter store={store} />}>
      <ProposalSummary store={store} />
      <ListCard>
        <ListRow
          icon={CalendarClock}
          title={`Validade de ${formatCount(validityDays, 'dia', 'dias')}`}
          description={terms || 'Inclua entrega, garantia e dados bancários'}
          onPress={() => setIsTermsOpen(true)}
        />
        <ListRow
          icon={Signature}
          title="Endereço e assinatura"
          description={representativeName || 'Falta preencher'}
          onPress={() => navigation.navigate('LegalDetails')}
        />
      </ListCard>
      {hasOffer && <SpreadsheetSection store={store} />}
      <DocumentSection tender={store.tender} />
      {isTermsOpen && (
        <TermsSheet store={store} onClose={() => setIsTermsOpen(false)} />
      )}
    </Screen>
  );
});

export function ProposalScreen({
  route,
}: ScreenProps<'Proposal'>): ReactElement {
  return (
    <BidGate title={TITLE} controlNumber={route.params.controlNumber}>
      {(store) => <Proposal store={store} />}
    </BidGate>
  );
}
