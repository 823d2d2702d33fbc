import { AlertOverlay } from './AlertOverlay';
import { ShareOverlay } from './ShareOverlay';
import { App } from '../src/App';

/** The app, with the stand-ins for the system views that iOS presents above it. */
export function PreviewApp({ services }) {
  return (
    <>
      <App services={services} />
      <ShareOverlay services={services} />
      <AlertOverlay services={services} />
    </>
  );
}
