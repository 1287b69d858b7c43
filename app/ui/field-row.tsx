import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './layout';

interface FieldRowProps {
  children: ReactNode;
  minFieldWidth?: number;
}

/** Fields of equal width side by side. They wrap on narrow screens and with large text. */
export function FieldRow({
  children,
  minFieldWidth = 140,
}: FieldRowProps): ReactElement {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <Row gap={12} align="flex-start" wrap>
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>
      ))}
    </Row>
  );
}
