import {
  getCurrentContent,
  WIDGET_NAMES,
  type WidgetName,
  type WidgetSnapshot,
} from '@tender-finder/domain/widgets';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import {
  WIDGET_SNAPSHOT_KEY,
  type Widgets,
  type WidgetsDependencies,
} from '../platform/widgets';
import { renderAndroidWidget } from './android-widget-layout';
import { createWidgetStyle } from './widget-style';

/** Android wakes the handler every 30 minutes, which moves each widget along its timeline. */
export function createWidgets({
  storage,
  clock,
}: WidgetsDependencies): Widgets {
  const style = createWidgetStyle();

  function renderSnapshot(
    snapshot: WidgetSnapshot | undefined,
    { widgetName }: WidgetInfo,
  ): WidgetRepresentation {
    return renderAndroidWidget(
      getCurrentContent(snapshot, widgetName as WidgetName, clock.now()),
      style,
    );
  }

  registerWidgetTaskHandler(({ widgetInfo, renderWidget }) => {
    renderWidget(renderSnapshot(storage.get(WIDGET_SNAPSHOT_KEY), widgetInfo));
    return Promise.resolve();
  });

  return {
    show(snapshot) {
      for (const widgetName of WIDGET_NAMES) {
        void requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
        });
      }
    },
  };
}
