import {createRoot} from 'react-dom/client';

import {App} from '../../App';
import {createPreviewServices} from './services';

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}

// A phone has its fonts offline too.
document.fonts.forEach(font => font.load());

const services = createPreviewServices(import.meta.env.VITE_SERVER_URL);
createRoot(container).render(<App services={services} />);
