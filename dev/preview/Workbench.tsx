import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { DevControls } from './controls/DevControls';
import type { PreviewHandle } from './previewHandle';
import './workbench.css';

const queryClient = new QueryClient();

/** The app in a phone frame, beside the dev controls. */
export function Workbench() {
  const [preview, setPreview] = useState<PreviewHandle>();

  useEffect(() => {
    function handleMessage({ data, source }: MessageEvent) {
      if (data === 'preview-ready') {
        setPreview((source as Window).preview);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <main className="workbench">
      <div className="phone-frame">
        <iframe title="Damla" src={location.href} />
      </div>
      <aside aria-label="Dev controls">
        <QueryClientProvider client={queryClient}>
          {preview && <DevControls {...preview} />}
        </QueryClientProvider>
      </aside>
    </main>
  );
}
