import type { CalendarDate } from '@tender-finder/domain/time';
import {
  DOCUMENT_TYPE_NAMES,
  listIssuerLinks,
} from '@tender-finder/domain/vault';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import {
  Column,
  createStyles,
  Icon,
  InlineButton,
  RADIUS,
  Row,
  Tag,
  Text,
  Touchable,
  useOpenUrl,
} from '../../ui';
import { useCompany } from '../companies';
import { describeStatus } from './describe-document';
import { getSummaryStatus, type VaultEntry } from './vault-summary';

/** With less room for the title, the tag wraps below it. */
const MIN_TITLE_WIDTH = 110;

interface DocumentRowProps {
  entry: VaultEntry;
  today: CalendarDate;
  /** The rows of a virtualised list draw the card's corners themselves. */
  isFirst: boolean;
  isLast: boolean;
}

export function DocumentRow({
  entry,
  today,
  isFirst,
  isLast,
}: DocumentRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { company } = useCompany();
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  const { document, status } = entry;
  const [issuerLink] =
    getSummaryStatus(entry) === 'valid'
      ? []
      : listIssuerLinks(document.type, company);

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        onPress={() =>
          navigation.navigate('Document', { documentId: document.id })
        }
        style={styles.content}
      >
        <View style={styles.icon}>
          <Icon
            source={document.isPending ? CloudUpload : FileText}
            size={18}
            color="text"
          />
        </View>
        <Row grow wrap>
          <Column gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
            <Text variant="strong" numberOfLines={2}>
              {document.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {document.isPending
                ? 'Aguardando envio'
                : document.issuer || DOCUMENT_TYPE_NAMES[document.type]}
            </Text>
          </Column>
          <Tag {...describeStatus(document, status, today)} />
        </Row>
      </Touchable>
      {issuerLink && (
        <View style={styles.link}>
          <InlineButton
            label="Emitir nova"
            trailingIcon={ExternalLink}
            onPress={() => openUrl(issuerLink.url)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: { padding: 12, flexDirection: 'row', alignItems: 'center', gap: 10 },
  icon: { padding: 9, borderRadius: 10, backgroundColor: colors.inset },
  link: { marginTop: -12, paddingLeft: 58, paddingBottom: 8 },
}));
