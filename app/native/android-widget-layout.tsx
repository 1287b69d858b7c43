import type { WidgetContent } from '@tender-finder/domain/widgets';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { Colors } from '../ui/theme';
import type { WidgetStyle } from './widget-style';

interface LineProps {
  uri: string;
  title: { text: string; color: string; isBold?: boolean };
  detail: { text: string; color: string; isBold?: boolean };
}

function Label({ text, color, isBold }: LineProps['title']): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{
        color: color as HexColor,
        fontSize: 14,
        fontWeight: isBold ? 'bold' : 'normal',
      }}
    />
  );
}

function Line({ uri, title, detail }: LineProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri }}
      accessibilityLabel={`${title.text} ${detail.text}`}
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        paddingVertical: 6,
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0, marginRight: 8 }}>
        <Label {...title} />
      </FlexWidget>
      <Label {...detail} />
    </FlexWidget>
  );
}

function renderLayout(
  content: WidgetContent,
  colors: Colors,
  linkPrefix: string,
): ReactElement {
  const uri = linkPrefix + content.path;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri }}
      accessibilityLabel={
        content.rows.length === 0 ? content.message : content.title
      }
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: 16,
        paddingVertical: 10,
        borderRadius: 16,
        backgroundColor: colors.card as HexColor,
      }}
    >
      <Line
        uri={uri}
        title={{ text: content.title, color: colors.primary, isBold: true }}
        detail={{ text: content.summary, color: colors.muted }}
      />
      {content.rows.length === 0 && (
        <TextWidget
          text={content.message}
          style={{ color: colors.muted as HexColor, fontSize: 14 }}
        />
      )}
      {content.rows.map((row) => (
        <Line
          key={row.path}
          uri={linkPrefix + row.path}
          title={{ text: row.title, color: colors.text }}
          detail={{
            text: row.detail,
            color: row.isUrgent ? colors.danger : colors.muted,
            isBold: true,
          }}
        />
      ))}
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  content: WidgetContent,
  { colorsByScheme, linkPrefix }: WidgetStyle,
): WidgetRepresentation {
  return {
    light: renderLayout(content, colorsByScheme.light, linkPrefix),
    dark: renderLayout(content, colorsByScheme.dark, linkPrefix),
  };
}
