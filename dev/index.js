import { AppRegistry } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import App from '../App';
import { applyBrowserShims } from './browserShims';
import { emulatePhoneWindow } from './phoneWindow';
import { createScenarioServices } from './scenarios';
import BrowserDateTimePicker from './standIns/BrowserDateTimePicker';
import { browserFileTransfer } from './standIns/browserFileTransfer';
import { createIndexedDbStorage } from './standIns/previewStorage';

const searchParams = new URLSearchParams(location.search);
const phoneElement = document.getElementById('phone');

const services = {
  storage: createIndexedDbStorage(),
  fileTransfer: browserFileTransfer,
  DateTimePicker: BrowserDateTimePicker,
  getCurrentTime: () => new Date().toISOString(),
  generateId: generateUuid,
  ...(searchParams.has('scenario') &&
    createScenarioServices(searchParams.get('scenario'))),
};

applyBrowserShims();
emulatePhoneWindow(phoneElement, Number(searchParams.get('fontScale') ?? 1));
AppRegistry.registerComponent('Rotacell', () => App);

// A phone has its bundled fonts before the first frame.
Promise.all([...document.fonts].map(font => font.load())).then(() =>
  AppRegistry.runApplication('Rotacell', {
    rootTag: phoneElement,
    initialProps: { services },
  }),
);
