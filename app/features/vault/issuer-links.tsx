import {
  type DocumentType,
  listIssuerLinks,
} from '@tender-finder/domain/vault';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Icon, ListCard, ListRow, Section, useOpenUrl } from '../../ui';
import { useCompany } from '../companies';

export function IssuerLinks({
  type,
}: {
  type: DocumentType;
}): ReactElement | null {
  const openUrl = useOpenUrl();
  const links = listIssuerLinks(type, useCompany().company);
  if (links.length === 0) return null;
  return (
    <Section title="Precisa de uma via nova?">
      <ListCard>
        {links.map(({ label, url }) => (
          <ListRow
            key={url}
            title={label}
            description={new URL(url).hostname}
            color="primary"
            trailing={<Icon source={ExternalLink} size={18} />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
