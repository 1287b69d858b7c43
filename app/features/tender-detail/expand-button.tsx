import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { InlineButton } from '../../ui';

interface ExpandButtonProps {
  /** Shown while collapsed. */
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function ExpandButton({
  label,
  isExpanded,
  onChange,
}: ExpandButtonProps): ReactElement {
  return (
    <InlineButton
      label={isExpanded ? 'Ver menos' : label}
      trailingIcon={isExpanded ? ChevronUp : ChevronDown}
      isExpanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
