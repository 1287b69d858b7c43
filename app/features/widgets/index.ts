export { updateWidgets, WidgetStore } from './widget-store';
