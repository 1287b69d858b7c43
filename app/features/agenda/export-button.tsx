import { buildCalendarFile, listDeadlines } from '@tender-finder/domain/agenda';
import { buildFileName } from '@tender-finder/domain/text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { usePlatform } from '../../platform/platform';
import { IconButton, useActionRunner, useToast } from '../../ui';
import { useCompany } from '../companies';
import { readAgendaSources } from './agenda-sources';

export function ExportButton(): ReactElement {
  const { clock, fileSharer } = usePlatform();
  const { company, replica } = useCompany();
  const runAction = useActionRunner();
  const showToast = useToast();

  async function exportCalendar(): Promise<void> {
    const now = clock.now();
    const content = buildCalendarFile(
      listDeadlines(readAgendaSources(replica), now),
      now,
    );
    if (!content) return showToast('Não há prazos futuros para exportar');
    const fileName = buildFileName(`Agenda ${company.legalName}`, 'ics');
    await fileSharer.shareBytes(
      { fileName, contentType: 'text/calendar' },
      content,
    );
  }

  return (
    <IconButton
      icon={Share}
      label="Exportar para o calendário"
      onPress={() => runAction(exportCalendar)}
    />
  );
}
