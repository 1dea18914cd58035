import { createRoot } from 'react-dom/client';
import { loadFonts } from './loadFonts';
import { createPhoneApp } from './phoneApp';
import { Workbench } from './Workbench';

const MIN_WORKBENCH_WIDTH = 800;

loadFonts();

// The workbench loads this same page in a phone-sized iframe.
createRoot(document.getElementById('root')!).render(
  window.innerWidth >= MIN_WORKBENCH_WIDTH ? (
    <Workbench />
  ) : (
    await createPhoneApp()
  ),
);
