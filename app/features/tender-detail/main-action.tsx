import type { TenderDetail } from '@tender-finder/domain/tenders';
import type { ReactElement } from 'react';
import { Button } from '../../ui';
import { useOpenUrl } from './use-open-url';

/** The footer of the detail, as a screen and as a pane. */
export function MainAction({ tender }: { tender: TenderDetail }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Button label="Ler o edital" onPress={() => openUrl(tender.sourceUrl)} />
  );
}
