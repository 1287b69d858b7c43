import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  createStyles,
  Icon,
  ListCard,
  MIN_TARGET_SIZE,
  PAGE_PADDING,
  Text,
  Touchable,
} from '../../ui';

interface SuggestionPanelProps {
  suggestions: string[];
  /** The suggestion that the arrow keys have reached. */
  activeIndex: number;
  onSelect: (suggestion: string) => void;
  onDismiss: () => void;
}

export function SuggestionPanel({
  suggestions,
  activeIndex,
  onSelect,
  onDismiss,
}: SuggestionPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label="Fechar sugestões"
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <ScrollView keyboardShouldPersistTaps="always" style={styles.panel}>
        <ListCard>
          {suggestions.map((suggestion, index) => (
            <Touchable
              key={suggestion}
              onPress={() => onSelect(suggestion)}
              style={[styles.row, index === activeIndex && styles.activeRow]}
            >
              <Icon source={SearchIcon} size={16} />
              <Text>{suggestion}</Text>
            </Touchable>
          ))}
          <View style={styles.row}>
            <Text variant="caption" color="muted">
              Use aspas para a frase exata (&quot;papel toalha&quot;) e o sinal
              de menos para excluir (cadeira -rodas). Você também pode colar um
              link do PNCP.
            </Text>
          </View>
        </ListCard>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.page, opacity: 0.94 },
  panel: { flexGrow: 0, marginHorizontal: PAGE_PADDING },
  row: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  activeRow: { backgroundColor: colors.primarySoft },
}));
