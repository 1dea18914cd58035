import { type ColorScheme, palette } from '@damla/common/palette';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { getCurrentCard, type WidgetSnapshot } from '../../services/widgets';
import { platformStorage } from '../keyValueStorage';
import { AndroidWidgetCard } from './AndroidWidgetCard';

const SNAPSHOT_KEY = 'widgetSnapshot';

/** Keyed by the name of the provider class in Widgets.kt. */
const WIDGETS = {
  EventWidget: { cardsKey: 'eventCards', colorKey: 'header' },
  BloodWidget: { cardsKey: 'bloodCards', colorKey: 'headerDanger' },
} as const;

function buildWidget(
  widgetName: string,
  snapshot: WidgetSnapshot,
): WidgetRepresentation {
  const { cardsKey, colorKey } = WIDGETS[widgetName as keyof typeof WIDGETS];
  const buildVariant = (scheme: ColorScheme) => (
    <AndroidWidgetCard
      card={getCurrentCard(snapshot[cardsKey], Date.now())}
      snapshot={snapshot}
      backgroundColor={palette[scheme].colors[colorKey]}
    />
  );
  return { light: buildVariant('light'), dark: buildVariant('dark') };
}

export async function updateAndroidWidgets(
  snapshot: WidgetSnapshot,
): Promise<void> {
  await platformStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  await Promise.all(
    Object.keys(WIDGETS).map(widgetName =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: () => buildWidget(widgetName, snapshot),
      }),
    ),
  );
}

/**
 * Android runs this task, without an activity, to draw a new, resized or outdated widget.
 * `prepare` must load the app's language, and publish a snapshot if there is none.
 */
export function registerWidgetTask(prepare: () => Promise<void>): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    await prepare();
    const json = await platformStorage.getItem(SNAPSHOT_KEY);
    if (json) {
      renderWidget(buildWidget(widgetInfo.widgetName, JSON.parse(json)));
    }
  });
}
