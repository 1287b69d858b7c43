import type { TenderAttachment } from '@tender-finder/domain/tenders';
import { formatDate, toBrasiliaDate } from '@tender-finder/domain/time';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Icon, ListCard, ListRow, Notice, useOpenUrl } from '../../ui';

function describeAttachment({
  typeName,
  publishedAt,
}: TenderAttachment): string {
  const date = publishedAt && formatDate(toBrasiliaDate(publishedAt));
  return [typeName, date].filter(Boolean).join(' · ');
}

export function AttachmentList({
  attachments,
}: {
  attachments: TenderAttachment[];
}): ReactElement {
  const openUrl = useOpenUrl();
  if (attachments.length === 0)
    return (
      <Notice message="Nenhum anexo por aqui. Confira a página no PNCP." />
    );
  return (
    <ListCard>
      {attachments.map((attachment) => (
        <ListRow
          key={attachment.number}
          icon={FileText}
          title={attachment.title}
          description={describeAttachment(attachment)}
          trailing={<Icon source={Download} size={18} />}
          onPress={() => openUrl(attachment.url)}
        />
      ))}
    </ListCard>
  );
}
