import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Services } from '../src/services/types';
import { PageDialog } from './PageDialog';
import './page.css';

export function showApp(services: Services): void {
  // A phone has its fonts at hand. A page would fetch each only when text first needs it.
  document.fonts.forEach(font => font.load());
  createRoot(document.getElementById('phone') as HTMLElement).render(
    <App services={services}>
      <PageDialog />
    </App>,
  );
}
