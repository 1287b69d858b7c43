import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Icon, TextField } from '../../../ui';

interface ItemSearchFieldProps {
  value: string;
  onChange: (text: string) => void;
}

export function ItemSearchField({
  value,
  onChange,
}: ItemSearchFieldProps): ReactElement {
  return (
    <TextField
      label="Buscar item"
      isLabelHidden
      placeholder="Buscar item"
      autoCorrect={false}
      leading={<Icon source={Search} size={18} />}
      value={value}
      onChangeText={onChange}
    />
  );
}
