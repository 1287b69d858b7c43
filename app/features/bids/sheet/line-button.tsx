import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { IconButton } from '../../../ui';

interface LineButtonProps {
  itemNumber: number;
  onOpen: (itemNumber: number) => void;
}

export const LineButton = memo(function LineButton({
  itemNumber,
  onOpen,
}: LineButtonProps) {
  return (
    <IconButton
      icon={SlidersHorizontal}
      color="muted"
      label={`Ajustar item ${itemNumber}`}
      onPress={() => onOpen(itemNumber)}
    />
  );
});
