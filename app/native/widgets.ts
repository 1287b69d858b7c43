import { WIDGET_NAMES } from '@tender-finder/domain/widgets';
import { createWidget } from 'expo-widgets';
import type { Widgets, WidgetsDependencies } from '../platform/widgets';
import { IosWidgetLayout } from './ios-widget-layout';
import { createWidgetStyle } from './widget-style';

/** iOS. The extension cannot read MMKV, so each timeline is copied to the app group's store. */
export function createWidgets(_dependencies: WidgetsDependencies): Widgets {
  const style = createWidgetStyle();
  const widgets = WIDGET_NAMES.map((name) => ({
    name,
    widget: createWidget(name, IosWidgetLayout),
  }));
  return {
    show(snapshot) {
      for (const { name, widget } of widgets) {
        widget.updateTimeline(
          snapshot[name].map(({ startsAtMs, content }) => ({
            date: new Date(startsAtMs),
            props: { ...style, content },
          })),
        );
      }
    },
  };
}
