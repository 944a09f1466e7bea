import {createRoot, type Root} from 'react-dom/client';
import {App} from '../App';
import {PreviewControls} from './controls/PreviewControls';
import {loadFonts} from './loadFonts';
import {previewApi} from './previewApi';
import {createPreviewServices} from './services/createPreviewServices';

const TAB_LOCK_NAME = 'dewmark.tab';
// After a reload, the previous page can hold the lock for a moment.
const SECOND_TAB_NOTICE_DELAY_MS = 1000;

function createRootById(elementId: string): Root {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  return createRoot(element);
}

/** Resolves once this tab has the lock, which it then holds until the page unloads. */
function acquireTabLock(): Promise<void> {
  return new Promise(resolve => {
    void navigator.locks.request(TAB_LOCK_NAME, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

function SecondTabNotice() {
  return (
    <p className="notice" role="alert">
      Dewmark is open in another tab. Close that tab to continue here, or use a private window as a
      second device.
    </p>
  );
}

async function startPreview(): Promise<void> {
  await loadFonts();

  // Only one tab at a time can open the SQLite files.
  const appRoot = createRootById('app');
  const timer = setTimeout(() => appRoot.render(<SecondTabNotice />), SECOND_TAB_NOTICE_DELAY_MS);
  await acquireTabLock();
  clearTimeout(timer);

  if (new URLSearchParams(window.location.search).get('controls') !== 'hidden') {
    createRootById('controls').render(<PreviewControls />);
  }
  appRoot.render(<App services={createPreviewServices()} />);
  await navigator.serviceWorker.register('/serviceWorker.js');
}

Object.assign(window, {dewmarkPreview: previewApi});
void startPreview();
