import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  layoutPriority,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetContent } from '@tender-finder/domain/widgets';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetStyle } from './widget-style';

export type IosWidgetProps = WidgetStyle & { content?: WidgetContent };

/**
 * The directive compiles this function to text that the widget extension runs,
 * so it can use only its arguments and the SwiftUI names above.
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { content, linkPrefix } = props;
  // WidgetKit draws its placeholder without props.
  if (!content)
    return (
      <Text modifiers={[containerBackground('clear', 'widget')]}>
        Carregando
      </Text>
    );

  const colors = props.colorsByScheme[environment.colorScheme ?? 'light'];
  const renderText = (
    text: string,
    color: string,
    size: number,
    weight: 'regular' | 'bold',
    priority = 0,
  ): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(1),
        layoutPriority(priority),
      ]}
    >
      {text}
    </Text>
  );

  return (
    <VStack
      alignment="leading"
      spacing={12}
      modifiers={[
        containerBackground(colors.card, 'widget'),
        widgetURL(linkPrefix + content.path),
      ]}
    >
      <HStack>
        {renderText(content.title, colors.primary, 15, 'bold')}
        <Spacer />
        {renderText(content.summary, colors.muted, 13, 'regular')}
      </HStack>
      {content.rows.length === 0 && (
        <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.muted)]}>
          {content.message}
        </Text>
      )}
      {content.rows.map((row) => (
        <Link key={row.path} destination={linkPrefix + row.path}>
          <HStack>
            {renderText(row.title, colors.text, 14, 'regular')}
            <Spacer />
            {renderText(
              row.detail,
              row.isUrgent ? colors.danger : colors.muted,
              13,
              'bold',
              1,
            )}
          </HStack>
        </Link>
      ))}
      <Spacer minLength={0} />
    </VStack>
  );
}
