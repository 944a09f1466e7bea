import '@fontsource-variable/inter/index.css';
import './styles/tokens.css';
import './styles/global.css';
import {QueryClientProvider} from '@tanstack/react-query';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {IconContext} from 'react-icons';
import {createBrowserRouter} from 'react-router';
import {RouterProvider} from 'react-router/dom';
import {queryClient} from '@/api';
import {ToastProvider} from '@/ui';
import {ROUTES} from './app/routes';

/** Every icon sits beside text or inside a labelled control. */
const ICON_DEFAULTS = {attr: {'aria-hidden': true}};

const router = createBrowserRouter(ROUTES, {basename: import.meta.env.BASE_URL});

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <IconContext value={ICON_DEFAULTS}>
        <ToastProvider>
          <RouterProvider router={router} />
        </ToastProvider>
      </IconContext>
    </QueryClientProvider>
  </StrictMode>,
);
