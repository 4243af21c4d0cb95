import { createWidget } from 'expo-widgets';

import { colors } from '../../../constants/theme';
import { WIDGET_NAME, type WidgetService } from '../../widget';
import { IosWidget } from './IosWidget';

/** The iOS service; WidgetKit shows each entry at its time. Android has a file of its own. */
export function createWidgetService(): WidgetService {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  const { surface, text, textMuted, primary, data } = colors;
  const palette = { surface, text, textMuted, primary, data };
  return {
    async updateTimeline(timeline) {
      widget.updateTimeline(
        timeline.map(({ time, content }) => ({
          date: new Date(time),
          props: { content, palette },
        })),
      );
    },
  };
}
