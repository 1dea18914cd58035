import type { PreviewHandle } from '../../previewHandle';
import { CountdownPreviews } from './CountdownPreviews';
import { SystemLinks } from './SystemLinks';
import { WidgetPreviews } from './WidgetPreviews';
import './surfaces.css';

/** Draws the data that the native surfaces receive. Their real layouts are native code. */
export function SurfaceControls(preview: PreviewHandle) {
  return (
    <section className="surfaces" aria-label="System surfaces">
      <h2>Widgets, watch, countdown and search</h2>
      <WidgetPreviews {...preview} />
      <CountdownPreviews {...preview} />
      <SystemLinks {...preview} />
    </section>
  );
}
