import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, MIN_TARGET_SIZE, RADIUS, Text, Touchable } from '../../ui';
import { useCompanies } from './company-context';
import { CompanySheet } from './company-sheet';

/** The `overline` of every tab's header. */
export const CompanySwitcher = observer(function CompanySwitcher() {
  const store = useCompanies();
  const [isOpen, setIsOpen] = useState(false);
  const companyName = store.current?.legalName ?? 'Nenhuma empresa';

  return (
    <>
      <Touchable
        aria-label={`Trocar de empresa: ${companyName}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="caption" color="muted" numberOfLines={1}>
          {companyName}
        </Text>
        <Icon source={ChevronDown} size={14} />
      </Touchable>
      {isOpen && <CompanySheet onClose={() => setIsOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginBottom: -10,
    borderRadius: RADIUS.tag,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    zIndex: 1,
  },
});
