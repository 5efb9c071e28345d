import 'virtual:tokens.css';
import './styles/index.css';

import {startRoundPage} from './roundPage';
import {renderTheme} from './theme';

renderTheme();

// Only a round's page embeds a snapshot.
const snapshotJson = document.getElementById('snapshot')?.textContent;
if (snapshotJson) {
  startRoundPage(JSON.parse(snapshotJson));
}
